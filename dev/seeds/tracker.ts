import { PRAYERS } from '../../src/features/prayer/prayers';
import { addDays } from '../../src/features/time';
import type { Outcome } from '../../src/features/tracker/prayerLog';
import { EXCUSED_DAYS, PRAYER_LOG } from '../../src/services/database/tables';
import { range } from '../../src/utils/numbers';
import type { Seeder } from './seeder';

const outcomeAt = (count: number): Outcome =>
  count % 53 === 10 ? 'missed' : count % 6 === 1 ? 'late' : 'on_time';

export const seedTracker: Seeder = async (records, { today, days }) => {
  const past = range(1, days).map(ago => ({ ago, date: addDays(today, -ago) }));
  const isExcused = ({ ago }: { ago: number }) => ago % 30 === 6;
  await records.put(EXCUSED_DAYS, past.filter(isExcused));
  await records.put(
    PRAYER_LOG,
    past
      .filter(day => !isExcused(day))
      .flatMap(({ ago, date }) =>
        PRAYERS.map((prayer, at) => ({ date, prayer, status: outcomeAt(ago * 5 + at) })),
      ),
  );
};
