import * as v from 'valibot';
import type { KeyValueStore } from './settingsStorage';

/** A value that only this device needs, and can do without. So no fault with it is reported. */
export const deviceCache = <T>(key: string, schema: v.GenericSchema<unknown, T>) => ({
  /** Null if there is none or it is unreadable. */
  read: (store: KeyValueStore): Promise<T | null> =>
    store
      .getItem(key)
      .then(text => (text ? v.parse(schema, JSON.parse(text)) : null))
      .catch(() => null),
  write: (store: KeyValueStore, value: T | null): Promise<void> =>
    (value ? store.setItem(key, JSON.stringify(value)) : store.removeItem(key)).catch(() => {}),
});
