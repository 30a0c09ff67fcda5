import { BadLink } from '../../components/organisms/BadLink';
import type { ScreenMap } from '../screenMap';

export const PLACE_SCREENS: ScreenMap = { '/qibla': { tab: 'qibla', screen: () => BadLink } };
