import * as v from 'valibot';
import { alertSchema } from '../features/alerts/alert';
import type { ArmedAdhan } from '../features/alerts/planAlerts';
import type { KeyValueStore } from './settingsStorage';

const KEY = 'munis.alerts.armed';

const storedSchema = v.pipe(v.string(), v.parseJson(), v.array(v.pick(alertSchema, ['id', 'at'])));

/** This device's note of the adhans that it set. Alerts go on without it, so faults are ignored. */
export const readArmedAdhans = (store: KeyValueStore): Promise<ArmedAdhan[]> =>
  store
    .getItem(KEY)
    .then(text => v.parse(storedSchema, text ?? '[]'))
    .catch(() => []);

export const writeArmedAdhans = (store: KeyValueStore, armed: ArmedAdhan[]) =>
  (armed.length > 0 ? store.setItem(KEY, JSON.stringify(armed)) : store.removeItem(KEY)).catch(
    () => {},
  );
