import { CardsScreen } from '../../screens/cards/CardsScreen';
import type { ScreenMap } from '../screenMap';

export const CARDS_SCREENS: ScreenMap = {
  '/cards': { tab: 'worship', screen: () => CardsScreen },
};
