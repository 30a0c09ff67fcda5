import * as v from 'valibot';
import { PRAYER_SETTINGS } from '../features/prayer/settings';
import { deviceCache } from './deviceCache';

/** By country, the calculation method that was in use when the user left it. */
export const METHODS_LEFT = deviceCache(
  'munis.cache.methodsLeft',
  v.record(v.string(), PRAYER_SETTINGS.method.schema),
);
