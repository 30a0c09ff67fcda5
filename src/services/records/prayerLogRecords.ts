import type { Timetable } from '../../features/prayer';
import { addDays, type Day, type Instant } from '../../features/time';
import { hasBegun, outcomeAfter, type Slot, type WeekLog } from '../../features/tracker/prayerLog';
import type { RecordReader, RecordWriter } from '../database/records';
import { EXCUSED_DAYS, PRAYER_LOG } from '../database/tables';

const IN_WEEK = 'WHERE date BETWEEN ? AND ?';
const IN_SLOT = 'WHERE date = ? AND prayer = ?';

export async function readWeekLog(records: RecordReader, first: Day): Promise<WeekLog> {
  const ends = [first, addDays(first, 6)];
  return {
    entries: await records.all(PRAYER_LOG, IN_WEEK, ends),
    excused: (await records.all(EXCUSED_DAYS, IN_WEEK, ends)).map(({ date }) => date),
  };
}

/** Steps on from what is stored, so each of several quick taps counts. The future is left alone. */
export async function stepOutcome(
  records: RecordWriter,
  slot: Slot,
  { timetable, now }: { timetable: Timetable; now: Instant },
): Promise<void> {
  if (!hasBegun(timetable, slot, now)) return;
  const key = [slot.date, slot.prayer];
  const [stored] = await records.all(PRAYER_LOG, IN_SLOT, key);
  const status = outcomeAfter(stored?.status);
  if (status) await records.put(PRAYER_LOG, { ...slot, status });
  else await records.remove(PRAYER_LOG, IN_SLOT, key);
}

export const setExcused = (records: RecordWriter, date: Day, isExcused: boolean) =>
  isExcused
    ? records.put(EXCUSED_DAYS, { date })
    : records.remove(EXCUSED_DAYS, 'WHERE date = ?', [date]);
