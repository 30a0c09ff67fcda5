import * as v from 'valibot';
import { setting, wholeNumber } from '../values';
import { ASR_SCHOOLS, CUSTOM_ANGLE_RANGE, METHOD_NAMES } from './methods';
import { mosqueTableSchema } from './mosque/mosqueTable';
import { PRAYERS } from './prayers';
import { readServiceAddress } from './serviceAddress';

export const NIGHT_RULES = ['angle', 'seventh', 'middle'] as const;

export type NightRule = (typeof NIGHT_RULES)[number];

export const LARGEST_OFFSET = 60;

const angleSchema = v.pipe(
  v.number(),
  v.minValue(CUSTOM_ANGLE_RANGE.min),
  v.maxValue(CUSTOM_ANGLE_RANGE.max),
);

const addressSchema = v.pipe(
  v.string(),
  v.check(text => readServiceAddress(text).address === text),
);

export const PRAYER_SETTINGS = {
  method: setting(wholeNumber(0, METHOD_NAMES.length - 1), 0),
  asrSchool: setting(v.picklist(ASR_SCHOOLS), 'shafi'),
  customAngles: setting(v.object({ fajr: angleSchema, isha: angleSchema }), { fajr: 18, isha: 17 }),
  nightRule: setting(v.picklist(NIGHT_RULES), 'angle'),
  /** Minutes. */
  prayerOffsets: setting(
    v.object(v.entriesFromList(PRAYERS, wholeNumber(-LARGEST_OFFSET, LARGEST_OFFSET))),
    { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
  ),
  mosqueTable: setting(v.nullable(mosqueTableSchema), null),
  timesService: setting(v.nullable(addressSchema), null),
};
