import type { Table } from '../table';
import { AUDIO_TABLES } from './audio';
import { DHIKR_TABLES } from './dhikr';
import { LEARN_TABLES } from './learn';
import { READER_TABLES } from './reader';
import { STUDY_TABLES } from './study';
import { TRACKER_TABLES } from './tracker';

/** Every kind of user record. Backup and restore follow this list. */
export const USER_TABLES: Table[] = [
  ...AUDIO_TABLES,
  ...DHIKR_TABLES,
  ...LEARN_TABLES,
  ...READER_TABLES,
  ...STUDY_TABLES,
  ...TRACKER_TABLES,
];
