import { AboutScreen } from '../../screens/settings/AboutScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { ScreenMap } from '../screenMap';

export const SETTINGS_SCREENS: ScreenMap = {
  '/settings': { tab: 'settings', screen: () => SettingsScreen },
  '/settings/about': { tab: 'settings', screen: () => AboutScreen },
};
