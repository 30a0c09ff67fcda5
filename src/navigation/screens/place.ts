import { PlaceScreen } from '../../screens/place/PlaceScreen';
import { QiblaScreen } from '../../screens/qibla/QiblaScreen';
import type { ScreenMap } from '../screenMap';

export const PLACE_SCREENS: ScreenMap = {
  '/place': { tab: 'today', screen: () => PlaceScreen },
  '/qibla': { tab: 'qibla', screen: () => QiblaScreen },
};
