import { dayAt } from '../../src/features/time';
import { USER_TABLES } from '../../src/services/database/tables';
import type { Services } from '../../src/services/services';
import { writeSettings } from '../../src/services/settingsStorage';
import type { LaunchOptions } from '../launchOptions';
import { seedAudio } from './audio';
import { seedDhikr } from './dhikr';
import { seedLearn } from './learn';
import { ONBOARDED_IN_LONDON } from './london';
import { seedReader } from './reader';
import { seedStudy } from './study';
import { seedTracker } from './tracker';

const SEEDERS = [seedTracker, seedReader, seedStudy, seedDhikr, seedAudio, seedLearn];
const DAYS_OF_RECORDS = { fresh: 0, london: 0, week: 7, decade: 3653 };

export async function plantSeed(
  { database, keyValue, clock }: Pick<Services, 'database' | 'keyValue' | 'clock'>,
  seed: NonNullable<LaunchOptions['seed']>,
) {
  const span = { today: dayAt(clock.now(), clock.zone()), days: DAYS_OF_RECORDS[seed] };
  await database.write(async records => {
    for (const table of USER_TABLES) await records.remove(table, '');
    if (span.days > 0) for (const seeder of SEEDERS) await seeder(records, span);
  });
  if (seed !== 'fresh') await writeSettings(keyValue, ONBOARDED_IN_LONDON);
}
