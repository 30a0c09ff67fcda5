import * as v from 'valibot';
import { personalDuaSchema } from '../../../features/dhikr/personalDua';
import { ownProgramSchema } from '../../../features/dhikr/tasbih';
import { idSchema } from '../../../features/values';
import { wirdDaySchema } from '../../../features/wird/streak';
import { wirdItemSchema } from '../../../features/wird/wird';
import { defineTable, type Table } from '../table';

export const WIRD_ITEMS = defineTable('wird_items', ['id'], wirdItemSchema);
export const WIRD_DAYS = defineTable('wird_days', ['date'], wirdDaySchema);
export const TASBIH_PROGRAMS = defineTable('tasbih_programs', ['id'], ownProgramSchema);
export const PERSONAL_DUAS = defineTable('personal_duas', ['id'], personalDuaSchema);
export const DUA_FAVOURITES = defineTable('dua_favourites', ['duaId'], v.object({ duaId: idSchema }));

export const DHIKR_TABLES: Table[] = [WIRD_ITEMS, WIRD_DAYS, TASBIH_PROGRAMS, PERSONAL_DUAS, DUA_FAVOURITES];
