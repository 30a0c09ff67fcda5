import type { ComponentType } from 'react';
import type { RoutePattern } from '../features/links';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { SalawatScreen } from '../screens/alerts/SalawatScreen';
import { AudioScreen } from '../screens/audio/AudioScreen';
import { DownloadsScreen } from '../screens/audio/DownloadsScreen';
import { PlayerScreen } from '../screens/audio/PlayerScreen';
import { RadioScreen } from '../screens/audio/RadioScreen';
import { RecitersScreen } from '../screens/audio/RecitersScreen';
import { AzkarScreen } from '../screens/azkar/AzkarScreen';
import { SessionScreen } from '../screens/azkar/SessionScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { CardsScreen } from '../screens/cards/CardsScreen';
import { DuasScreen } from '../screens/duas/DuasScreen';
import { MyDuasScreen } from '../screens/duas/MyDuasScreen';
import { WriteDuaScreen } from '../screens/duas/WriteDuaScreen';
import { HifzScreen } from '../screens/hifz/HifzScreen';
import { NewPortionScreen } from '../screens/hifz/NewPortionScreen';
import { ReviewScreen } from '../screens/hifz/ReviewScreen';
import { KhatmaScreen } from '../screens/khatma/KhatmaScreen';
import { NewKhatmaScreen } from '../screens/khatma/NewKhatmaScreen';
import { CourseScreen } from '../screens/learn/CourseScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { LessonScreen } from '../screens/learn/LessonScreen';
import { NamesScreen } from '../screens/names/NamesScreen';
import { OnboardingFlow } from '../screens/onboarding/OnboardingFlow';
import { PlaceScreen } from '../screens/place/PlaceScreen';
import { CalculationScreen } from '../screens/prayer/CalculationScreen';
import { DailyTimesScreen } from '../screens/prayer/DailyTimesScreen';
import { MosqueScreen } from '../screens/prayer/MosqueScreen';
import { RamadanScreen } from '../screens/prayer/RamadanScreen';
import { RefinementScreen } from '../screens/prayer/RefinementScreen';
import { QiblaScreen } from '../screens/qibla/QiblaScreen';
import { PrintedScreen } from '../screens/quran/PrintedScreen';
import { QuranIndexScreen } from '../screens/quran/QuranIndexScreen';
import { VersesScreen } from '../screens/quran/VersesScreen';
import { ReflectionsScreen } from '../screens/reflections/ReflectionsScreen';
import { WriteReflectionScreen } from '../screens/reflections/WriteReflectionScreen';
import { QuranSearchScreen } from '../screens/search/QuranSearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { BuilderScreen } from '../screens/tasbih/BuilderScreen';
import { ProgramsScreen } from '../screens/tasbih/ProgramsScreen';
import { TasbihScreen } from '../screens/tasbih/TasbihScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { PrayerLogScreen } from '../screens/tracker/PrayerLogScreen';
import { AddToWirdScreen } from '../screens/wird/AddToWirdScreen';
import { WirdScreen } from '../screens/wird/WirdScreen';
import { WorshipScreen } from '../screens/worship/WorshipScreen';

/** Each is in a function, so that its modules run when it first opens. */
export const SCREENS: Record<RoutePattern, () => ComponentType> = {
  '/': () => TodayScreen,
  '/onboarding': () => OnboardingFlow,
  '/place': () => PlaceScreen,
  '/prayer': () => DailyTimesScreen,
  '/prayer/calculation': () => CalculationScreen,
  '/prayer/mosque': () => MosqueScreen,
  '/prayer/online': () => RefinementScreen,
  '/prayer/ramadan': () => RamadanScreen,
  '/prayer/tracker': () => PrayerLogScreen,
  '/calendar': () => CalendarScreen,
  '/qibla': () => QiblaScreen,
  '/quran': () => QuranIndexScreen,
  '/quran/search': () => QuranSearchScreen,
  '/quran/page/:page': () => PrintedScreen,
  '/quran/verse/:surah/:ayah': () => VersesScreen,
  '/khatma': () => KhatmaScreen,
  '/khatma/new': () => NewKhatmaScreen,
  '/reflections': () => ReflectionsScreen,
  '/reflections/write': () => WriteReflectionScreen,
  '/hifz': () => HifzScreen,
  '/hifz/new': () => NewPortionScreen,
  '/hifz/review/:id': () => ReviewScreen,
  '/worship': () => WorshipScreen,
  '/wird': () => WirdScreen,
  '/wird/add': () => AddToWirdScreen,
  '/azkar': () => AzkarScreen,
  '/azkar/:category': () => SessionScreen,
  '/tasbih': () => TasbihScreen,
  '/tasbih/programs': () => ProgramsScreen,
  '/tasbih/builder': () => BuilderScreen,
  '/names': () => NamesScreen,
  '/duas': () => DuasScreen,
  '/duas/mine': () => MyDuasScreen,
  '/duas/write': () => WriteDuaScreen,
  '/salawat': () => SalawatScreen,
  '/audio': () => AudioScreen,
  '/audio/downloads': () => DownloadsScreen,
  '/audio/player': () => PlayerScreen,
  '/audio/reciters': () => RecitersScreen,
  '/radio': () => RadioScreen,
  '/learn': () => LearnScreen,
  '/learn/:course': () => CourseScreen,
  '/learn/:course/:lesson': () => LessonScreen,
  '/cards': () => CardsScreen,
  '/settings': () => SettingsScreen,
  '/settings/alerts': () => AlertsScreen,
  '/settings/backup': () => BackupScreen,
  '/settings/about': () => AboutScreen,
};
