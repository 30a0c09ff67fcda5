import * as crypto from 'node:crypto';
import { builtContent } from '../../content/build/generated';
import { recordingHaptics } from '../../dev/standIns/haptics';
import { fixedTimesSource } from '../../dev/standIns/prayerTimes';
import { pretendAudioFiles } from '../../dev/standIns/pretendAudioFiles';
import { likelyLength, silentPlayer } from '../../dev/standIns/silentPlayer';
import { createUserDatabase } from '../../src/services/database/userDatabase';
import { phoneCipher } from '../../src/services/phone/phoneCipher';
import { fixedClock } from '../fakes/fixedClock';
import { memoryKeyValue } from '../fakes/memoryKeyValue';
import { recordingScheduler } from '../fakes/recordingScheduler';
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
    announce: jest.fn(),
    copy: jest.fn(async () => {}),
    keepAwake: jest.fn(() => () => {}),
    hideSplash: jest.fn(),
    restart: jest.fn(),
  },
  scheduler: recordingScheduler(),
  player: silentPlayer(likelyLength),
  audioFiles: pretendAudioFiles(),
  cipher: phoneCipher({ ...crypto, Buffer }),
  pictures: { savesTo: 'photos', save: jest.fn(async () => true), share: jest.fn(async () => {}) },
  locator: { locate: jest.fn(async () => 'denied') },
  compass: {
    watch(listener) {
      listener('missing');
      return () => {};
    },
  },
  prayerTimes: fixedTimesSource(() => 'fixed times'),
  ...given,
});
