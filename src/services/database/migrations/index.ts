import { AUDIO_SQL } from './initial/audio';
import { DHIKR_SQL } from './initial/dhikr';
import { LEARN_SQL } from './initial/learn';
import { PRAYER_SQL } from './initial/prayer';
import { READER_SQL } from './initial/reader';
import { STUDY_SQL } from './initial/study';
import { TRACKER_SQL } from './initial/tracker';
import { BACKUP_SQL } from './initial/backup';

export const MIGRATIONS = [
  [
    AUDIO_SQL,
    DHIKR_SQL,
    LEARN_SQL,
    PRAYER_SQL,
    READER_SQL,
    STUDY_SQL,
    TRACKER_SQL,
    BACKUP_SQL,
  ].join(''),
];
