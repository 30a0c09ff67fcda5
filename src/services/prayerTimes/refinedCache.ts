import * as v from 'valibot';
import { onlineDaySchema } from '../../features/prayer/refinement';
import { daySchema } from '../../features/values';
import { deviceCache } from '../deviceCache';

const cacheSchema = v.object({
  /** The address and calculation that the days answer, so that no other is refined by them. */
  question: v.string(),
  askedOn: daySchema,
  days: v.array(onlineDaySchema),
});

export type RefinedCache = v.InferOutput<typeof cacheSchema>;

export const REFINED_CACHE = deviceCache('munis.cache.refinedDays', cacheSchema);
