import * as v from 'valibot';
import { onlineDaySchema } from '../../features/prayer/refinement';
import { daySchema } from '../../features/values';
import type { KeyValueStore } from '../settingsStorage';

const KEY = 'munis.cache.refinedDays';

const cacheSchema = v.object({
  /** The address and calculation that the days answer, so that no other is refined by them. */
  question: v.string(),
  askedOn: daySchema,
  days: v.array(onlineDaySchema),
});

export type RefinedCache = v.InferOutput<typeof cacheSchema>;

/** Null if there is none or it is unreadable: the days can be asked for again. */
export const readRefinedCache = (store: KeyValueStore): Promise<RefinedCache | null> =>
  store
    .getItem(KEY)
    .then(text => (text ? v.parse(cacheSchema, JSON.parse(text)) : null))
    .catch(() => null);

/** A failed write loses nothing that the user made, so it is not reported. */
export const writeRefinedCache = (store: KeyValueStore, cache: RefinedCache | null) =>
  (cache ? store.setItem(KEY, JSON.stringify(cache)) : store.removeItem(KEY)).catch(() => {});
