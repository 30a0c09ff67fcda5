import * as v from 'valibot';
import { alertSchema } from '../features/alerts/alert';
import { deviceCache } from './deviceCache';

/** The adhans that this device has set, so that one which has sounded is not set again. */
export const ARMED_ADHANS = deviceCache(
  'munis.alerts.armed',
  v.array(v.pick(alertSchema, ['id', 'at'])),
);
