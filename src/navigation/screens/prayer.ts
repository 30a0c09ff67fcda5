import { CalculationScreen } from '../../screens/prayer/CalculationScreen';
import { DailyTimesScreen } from '../../screens/prayer/DailyTimesScreen';
import { MosqueScreen } from '../../screens/prayer/MosqueScreen';
import { RamadanScreen } from '../../screens/prayer/RamadanScreen';
import { RefinementScreen } from '../../screens/prayer/RefinementScreen';
import { TodayScreen } from '../../screens/today/TodayScreen';
import type { ScreenMap } from '../screenMap';

export const PRAYER_SCREENS: ScreenMap = {
  '/': { tab: 'today', screen: () => TodayScreen },
  '/prayer': { tab: 'today', screen: () => DailyTimesScreen },
  '/prayer/calculation': { tab: 'today', screen: () => CalculationScreen },
  '/prayer/mosque': { tab: 'today', screen: () => MosqueScreen },
  '/prayer/online': { tab: 'today', screen: () => RefinementScreen },
  '/prayer/ramadan': { tab: 'today', screen: () => RamadanScreen },
};
