import { builtContent } from '../../content/build/generated';
import { recordingHaptics } from '../../dev/standIns/haptics';
import { createUserDatabase } from '../../src/services/database/userDatabase';
import { fixedClock } from '../fakes/fixedClock';
import { memoryKeyValue } from '../fakes/memoryKeyValue';
import { alertsServices } from '../fakes/alertsServices';
import { audioServices } from '../fakes/audioServices';
import { backupServices } from '../fakes/backupServices';
import { cardsServices } from '../fakes/cardsServices';
import { placeServices } from '../fakes/placeServices';
import { prayerServices } from '../fakes/prayerServices';
import { shellServices } from '../fakes/shellServices';
import { nodeSqlite } from './nodeSqlite';

const content = builtContent();

/** Real SQLite and the built content, with a fake for everything else. */
export const testServices = (given = {}) => ({
  clock: fixedClock(),
  database: createUserDatabase(async () => nodeSqlite()),
  keyValue: memoryKeyValue(),
  content,
  haptics: recordingHaptics(),
  files: { pick: jest.fn(async () => null), save: jest.fn(async () => true) },
  device: {
    preferences: () => ({ language: 'en', hourCycle: 24 }),
    follow: jest.fn(),
    copy: jest.fn(async () => {}),
    keepAwake: jest.fn(() => () => {}),
    hideSplash: jest.fn(),
    restart: jest.fn(),
  },
  ...alertsServices(),
  ...audioServices(),
  ...backupServices(),
  ...cardsServices(),
  ...placeServices(),
  ...prayerServices(),
  ...shellServices(),
  ...given,
});
