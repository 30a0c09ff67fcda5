import { PrintedScreen } from '../../screens/quran/PrintedScreen';
import { QuranIndexScreen } from '../../screens/quran/QuranIndexScreen';
import { VersesScreen } from '../../screens/quran/VersesScreen';
import type { ScreenMap } from '../screenMap';

export const READER_SCREENS: ScreenMap = {
  '/quran': { tab: 'quran', screen: () => QuranIndexScreen },
  '/quran/page/:page': {
    tab: 'quran',
    screen: () => PrintedScreen,
    fullScreen: true,
    onPaper: true,
  },
  '/quran/verse/:surah/:ayah': { tab: 'quran', screen: () => VersesScreen, onPaper: true },
};
