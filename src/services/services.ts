import type { TrueSheet } from '@lodev09/react-native-true-sheet';
import type { AudioFiles } from './audio/audioFiles';
import type { AudioPlayer } from './audio/audioPlayer';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { Compass } from './compass';
import type { ContentSource } from './content/contentSource';
import type { UserDatabase } from './database/userDatabase';
import type { Device, Haptics } from './device';
import type { Files } from './files';
import type { Locator } from './locator';
import type { Pictures } from './pictures';
import type { PrayerTimesSource } from './prayerTimes/prayerTimesSource';
import type { Scheduler } from './scheduler';
import type { KeyValueStore } from './settingsStorage';
import type { Shortcuts } from './shortcuts';

/** Everything outside the app. An entry builds one of these and starts the app with it. */
export type Services = {
  clock: Clock;
  database: UserDatabase;
  keyValue: KeyValueStore;
  content: ContentSource;
  device: Device;
  haptics: Haptics;
  files: Files;
  NativeSheet: typeof TrueSheet;
  scheduler: Scheduler;
  player: AudioPlayer;
  audioFiles: AudioFiles;
  cipher: Cipher;
  pictures: Pictures;
  locator: Locator;
  compass: Compass;
  prayerTimes: PrayerTimesSource;
  /** Null in a browser, which takes its shortcuts from the web manifest. */
  shortcuts: Shortcuts | null;
};
