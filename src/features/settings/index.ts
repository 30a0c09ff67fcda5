import { ALERT_SETTINGS } from '../alerts/settings';
import { AUDIO_SETTINGS } from '../audio/settings';
import { BACKUP_SETTINGS } from '../backup/settings';
import { DHIKR_SETTINGS } from '../dhikr/settings';
import { HIFZ_SETTINGS } from '../hifz/settings';
import { PLACE_SETTINGS } from '../place/settings';
import { PRAYER_SETTINGS } from '../prayer/settings';
import { READER_SETTINGS } from '../reader/settings';
import { GENERAL_SETTINGS } from './generalSettings';

/** Every setting, declared once. Storage and backups follow this list. */
export const SETTINGS = {
  ...GENERAL_SETTINGS,
  ...PLACE_SETTINGS,
  ...PRAYER_SETTINGS,
  ...ALERT_SETTINGS,
  ...READER_SETTINGS,
  ...HIFZ_SETTINGS,
  ...AUDIO_SETTINGS,
  ...DHIKR_SETTINGS,
  ...BACKUP_SETTINGS,
};

export type SettingName = keyof typeof SETTINGS;

export type Settings = { [Name in SettingName]: (typeof SETTINGS)[Name]['initial'] };

export const SETTING_NAMES = Object.keys(SETTINGS) as SettingName[];

export const INITIAL_SETTINGS = Object.fromEntries(
  SETTING_NAMES.map(name => [name, SETTINGS[name].initial]),
) as Settings;
