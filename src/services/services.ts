import type { TrueSheet } from '@lodev09/react-native-true-sheet';
import type { Clock } from './clock';
import type { ContentSource } from './content/contentSource';
import type { UserDatabase } from './database/userDatabase';
import type { Device, Haptics } from './device';
import type { Files } from './files';
import type { AlertsServices } from './groups/alerts';
import type { AudioServices } from './groups/audio';
import type { BackupServices } from './groups/backup';
import type { CardsServices } from './groups/cards';
import type { PlaceServices } from './groups/place';
import type { PrayerServices } from './groups/prayer';
import type { ShellServices } from './groups/shell';
import type { KeyValueStore } from './settingsStorage';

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
} & AlertsServices &
  AudioServices &
  BackupServices &
  CardsServices &
  PlaceServices &
  PrayerServices &
  ShellServices;
