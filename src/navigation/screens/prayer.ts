import { BadLink } from '../../components/organisms/BadLink';
import type { ScreenMap } from '../screenMap';

export const PRAYER_SCREENS: ScreenMap = { '/': { tab: 'today', screen: () => BadLink } };
