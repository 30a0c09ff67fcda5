import { AlertsScreen } from '../../screens/alerts/AlertsScreen';
import { SalawatScreen } from '../../screens/alerts/SalawatScreen';
import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { PrayerLogScreen } from '../../screens/tracker/PrayerLogScreen';
import type { ScreenMap } from '../screenMap';

export const ALERTS_SCREENS: ScreenMap = {
  '/settings/alerts': { tab: 'settings', screen: () => AlertsScreen },
  '/salawat': { tab: 'worship', screen: () => SalawatScreen },
  '/prayer/tracker': { tab: 'today', screen: () => PrayerLogScreen },
  '/calendar': { tab: 'today', screen: () => CalendarScreen },
};
