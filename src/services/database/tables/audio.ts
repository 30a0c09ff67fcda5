import * as v from 'valibot';
import { idSchema, momentSchema, wholeNumber } from '../../../features/values';
import { defineTable, type Table } from '../table';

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

export const AUDIO_TABLES: Table[] = [RADIO_FAVOURITES, TALK_POSITIONS];
