import * as v from 'valibot';
import { SETTING_NAMES, SETTINGS, type SettingName, type Settings } from '../features/settings';
import { StorageError } from './storageError';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
}

const SETTINGS_VERSION = 1;
const VERSION_KEY = 'munis.settings.version';

const keyOf = (name: string) => `munis.setting.${name}`;

function parseStored(name: SettingName, text: string): { value: unknown } | null {
  try {
    return { value: v.parse(SETTINGS[name].schema, JSON.parse(text)) };
  } catch {
    return null;
  }
}

/** Each setting has a key of its own, so one that is damaged costs no other. */
export async function readSettings(store: KeyValueStore) {
  const texts = new Map(await store.multiGet([VERSION_KEY, ...SETTING_NAMES.map(keyOf)]));
  if (Number(texts.get(VERSION_KEY)) > SETTINGS_VERSION) throw new StorageError('storageNewer');

  const stored: Record<string, unknown> = {};
  const damaged: SettingName[] = [];
  for (const name of SETTING_NAMES) {
    const text = texts.get(keyOf(name));
    if (typeof text !== 'string') continue;
    const parsed = parseStored(name, text);
    if (parsed) stored[name] = parsed.value;
    else damaged.push(name);
  }
  return { stored: stored as Partial<Settings>, damaged };
}

export const writeSettings = (store: KeyValueStore, changes: Partial<Settings>) =>
  store.multiSet([
    [VERSION_KEY, String(SETTINGS_VERSION)],
    ...Object.entries(changes).map(([name, value]): [string, string] => [
      keyOf(name),
      JSON.stringify(v.parse(SETTINGS[name as SettingName].schema, value)),
    ]),
  ]);

/** Moves unreadable settings to keys of their own, where nothing reads or overwrites them. */
export async function setDamagedAside(store: KeyValueStore, names: SettingName[]): Promise<void> {
  for (const name of names) {
    const text = await store.getItem(keyOf(name));
    if (text === null || parseStored(name, text)) continue;
    await store.setItem(`munis.damaged.${name}`, text);
    await store.removeItem(keyOf(name));
  }
}
