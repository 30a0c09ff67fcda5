import { create } from 'zustand';
import { INITIAL_SETTINGS, type SettingName, type Settings } from '../features/settings';
import { localeFor } from '../i18n/locale';
import type { Services } from '../services/services';
import {
  readSettings,
  setDamagedAside,
  writeSettings,
  type KeyValueStore,
} from '../services/settingsStorage';
import { createQueue } from '../utils/async';
import { inform } from './dialogStore';
import { showToast } from './toastStore';

export const useSettings = create<Settings>(() => INITIAL_SETTINGS);

export const useSetting = <Name extends SettingName>(name: Name): Settings[Name] =>
  useSettings(settings => settings[name]);

/** Strings and formats for code that runs outside React. */
export const currentLocale = () => localeFor(useSettings.getState());

const inTurn = createQueue();
let storage: KeyValueStore;
let lastStored = INITIAL_SETTINGS;

function report(problem: 'saveFailed' | 'settingsDamaged') {
  const { t } = currentLocale();
  return inform({
    tone: 'danger',
    title: t(`common.${problem}.title`),
    message: t(`common.${problem}.message`),
  });
}

export const reportFailedSave = () => void report('saveFailed');

/** Fills the store from storage: at start-up, and after a restore. */
export async function loadSettings({ keyValue, device }: Pick<Services, 'keyValue' | 'device'>) {
  const { stored, damaged } = await inTurn(() => readSettings(keyValue));
  storage = keyValue;
  lastStored = { ...INITIAL_SETTINGS, ...device.preferences(), ...stored };
  useSettings.setState(lastStored, true);
  if (damaged.length === 0) return;
  // They stay where they are until the user has seen the message, and if moving them fails.
  report('settingsDamaged')
    .then(() => inTurn(() => setDamagedAside(keyValue, damaged)))
    .catch(() => {});
}

const namesIn = (changes: Partial<Settings>) => Object.keys(changes) as SettingName[];

/** Shows the change at once. If it cannot be stored, takes it back and gives false. */
export async function saveQuietly(changes: Partial<Settings>): Promise<boolean> {
  useSettings.setState(changes);
  try {
    await inTurn(() => writeSettings(storage, changes));
    lastStored = { ...lastStored, ...changes };
    return true;
  } catch {
    const shown = useSettings.getState();
    const unsaved = namesIn(changes).filter(name => shown[name] === changes[name]);
    useSettings.setState(Object.fromEntries(unsaved.map(name => [name, lastStored[name]])));
    return false;
  }
}

/** As `saveQuietly`, for a change that the user made: they are told if it was taken back. */
export async function saveSettings(changes: Partial<Settings>): Promise<boolean> {
  const isSaved = await saveQuietly(changes);
  if (!isSaved) reportFailedSave();
  return isSaved;
}

/** As `saveSettings`, and then shows `message` with an offer to undo the change. */
export async function saveWithUndo(changes: Partial<Settings>, message: string): Promise<boolean> {
  const shown = useSettings.getState();
  const before = Object.fromEntries(namesIn(changes).map(name => [name, shown[name]]));
  const isSaved = await saveSettings(changes);
  if (isSaved) showToast(message, () => void saveSettings(before));
  return isSaved;
}
