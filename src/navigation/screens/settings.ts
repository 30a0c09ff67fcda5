import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { ScreenMap } from '../screenMap';

export const SETTINGS_SCREENS: ScreenMap = {
  '/settings': { tab: 'settings', screen: () => SettingsScreen },
};
