import * as v from 'valibot';
import { personalDuaSchema } from '../../features/dhikr/personalDua';
import { ownProgramSchema } from '../../features/dhikr/tasbih';
import { portionSchema } from '../../features/hifz/portion';
import { khatmaSchema } from '../../features/khatma/khatma';
import { lessonProgressSchema } from '../../features/learn';
import { PRAYERS } from '../../features/prayer';
import { bookmarkSchema } from '../../features/reader/bookmark';
import { reflectionSchema } from '../../features/reflections/reflection';
import { OUTCOMES } from '../../features/tracker/prayerLog';
import { daySchema, idSchema, momentSchema, wholeNumber } from '../../features/values';
import { wirdDaySchema } from '../../features/wird/streak';
import { wirdItemSchema } from '../../features/wird/wird';
import { defineTable, type Table } from './table';

const seconds = wholeNumber(0, 1_000_000);

export const RADIO_FAVOURITES = defineTable(
  'radio_favourites',
  ['stationId'],
  v.strictObject({ stationId: idSchema, pinnedAt: momentSchema }),
);

export const TALK_POSITIONS = defineTable(
  'talk_positions',
  ['talkId'],
  v.strictObject({ talkId: idSchema, position: seconds, duration: seconds, heardAt: momentSchema }),
);

export const WIRD_ITEMS = defineTable('wird_items', ['id'], wirdItemSchema);
export const WIRD_DAYS = defineTable('wird_days', ['date'], wirdDaySchema);
export const TASBIH_PROGRAMS = defineTable('tasbih_programs', ['id'], ownProgramSchema);
export const PERSONAL_DUAS = defineTable('personal_duas', ['id'], personalDuaSchema);
export const DUA_FAVOURITES = defineTable(
  'dua_favourites',
  ['duaId'],
  v.object({ duaId: idSchema }),
);

export const LESSON_PROGRESS = defineTable('lesson_progress', ['lessonId'], lessonProgressSchema);

export const BOOKMARKS = defineTable('bookmarks', ['id'], bookmarkSchema);

export const KHATMAS = defineTable('khatmas', ['id'], khatmaSchema);
export const REFLECTIONS = defineTable('reflections', ['id'], reflectionSchema);
export const HIFZ_PORTIONS = defineTable('hifz_portions', ['id'], portionSchema);

export const PRAYER_LOG = defineTable(
  'prayer_log',
  ['date', 'prayer'],
  v.object({ date: daySchema, prayer: v.picklist(PRAYERS), status: v.picklist(OUTCOMES) }),
);

export const EXCUSED_DAYS = defineTable('excused_days', ['date'], v.object({ date: daySchema }));

/** Every kind of user record. Backup and restore follow this list. */
export const USER_TABLES: Table[] = [
  RADIO_FAVOURITES,
  TALK_POSITIONS,
  WIRD_ITEMS,
  WIRD_DAYS,
  TASBIH_PROGRAMS,
  PERSONAL_DUAS,
  DUA_FAVOURITES,
  LESSON_PROGRESS,
  BOOKMARKS,
  KHATMAS,
  REFLECTIONS,
  HIFZ_PORTIONS,
  PRAYER_LOG,
  EXCUSED_DAYS,
];
