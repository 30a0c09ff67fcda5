import { BadLink } from '../../components/organisms/BadLink';
import type { ScreenMap } from '../screenMap';

export const DHIKR_SCREENS: ScreenMap = { '/worship': { tab: 'worship', screen: () => BadLink } };
