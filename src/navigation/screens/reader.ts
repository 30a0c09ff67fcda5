import { BadLink } from '../../components/organisms/BadLink';
import type { ScreenMap } from '../screenMap';

export const READER_SCREENS: ScreenMap = { '/quran': { tab: 'quran', screen: () => BadLink } };
