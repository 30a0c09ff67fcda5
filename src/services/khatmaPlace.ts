import * as v from 'valibot';
import { PAGES } from '../features/quran';
import { idSchema, wholeNumber } from '../features/values';
import { deviceCache } from './deviceCache';

const pageSchema = wholeNumber(1, PAGES.count);

const placeSchema = v.object({
  khatmaId: idSchema,
  page: pageSchema,
  /** The khatma's first unmarked page at the time. */
  nextPage: pageSchema,
});

/** Where the reader was left in a khatma's reading, which may not have been marked yet. */
export const KHATMA_PLACE = deviceCache('munis.cache.khatmaPlace', placeSchema);
