import { HifzScreen } from '../../screens/hifz/HifzScreen';
import { NewPortionScreen } from '../../screens/hifz/NewPortionScreen';
import { ReviewScreen } from '../../screens/hifz/ReviewScreen';
import { KhatmaScreen } from '../../screens/khatma/KhatmaScreen';
import { NewKhatmaScreen } from '../../screens/khatma/NewKhatmaScreen';
import { ReflectionsScreen } from '../../screens/reflections/ReflectionsScreen';
import { WriteReflectionScreen } from '../../screens/reflections/WriteReflectionScreen';
import { QuranSearchScreen } from '../../screens/search/QuranSearchScreen';
import type { ScreenMap } from '../screenMap';

export const STUDY_SCREENS: ScreenMap = {
  '/quran/search': { tab: 'quran', screen: () => QuranSearchScreen },
  '/khatma': { tab: 'quran', screen: () => KhatmaScreen },
  '/khatma/new': { tab: 'quran', screen: () => NewKhatmaScreen },
  '/reflections': { tab: 'quran', screen: () => ReflectionsScreen },
  '/reflections/write': { tab: 'quran', screen: () => WriteReflectionScreen },
  '/hifz': { tab: 'quran', screen: () => HifzScreen },
  '/hifz/new': { tab: 'quran', screen: () => NewPortionScreen },
  '/hifz/review/:id': { tab: 'quran', screen: () => ReviewScreen, fullScreen: true },
};
