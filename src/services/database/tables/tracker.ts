import * as v from 'valibot';
import { PRAYERS } from '../../../features/prayer/prayers';
import { OUTCOMES } from '../../../features/tracker/prayerLog';
import { daySchema } from '../../../features/values';
import { defineTable, type Table } from '../table';

export const PRAYER_LOG = defineTable(
  'prayer_log',
  ['date', 'prayer'],
  v.object({ date: daySchema, prayer: v.picklist(PRAYERS), status: v.picklist(OUTCOMES) }),
);

export const EXCUSED_DAYS = defineTable('excused_days', ['date'], v.object({ date: daySchema }));

export const TRACKER_TABLES: Table[] = [PRAYER_LOG, EXCUSED_DAYS];
