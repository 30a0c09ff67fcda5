import type { RoutePattern } from '../features/links';
import type { TabName } from './tabs';

export type Placement = {
  /** The tab that a link from outside opens it in. From inside, it opens in the present tab. */
  tab: TabName;
  /** Hides the dock. */
  fullScreen?: boolean;
  /** The reading paper runs on under the player bar and the home indicator. */
  onPaper?: boolean;
};

/** The routes that open within the tabs. */
export const ROUTES: Partial<Record<string, Placement>> = {
  '/': { tab: 'today' },
  '/place': { tab: 'today' },
  '/prayer': { tab: 'today' },
  '/prayer/calculation': { tab: 'today' },
  '/prayer/mosque': { tab: 'today' },
  '/prayer/online': { tab: 'today' },
  '/prayer/ramadan': { tab: 'today' },
  '/prayer/tracker': { tab: 'today' },
  '/calendar': { tab: 'today' },
  '/qibla': { tab: 'qibla' },
  '/quran': { tab: 'quran' },
  '/quran/search': { tab: 'quran' },
  '/quran/page/:page': { tab: 'quran', fullScreen: true, onPaper: true },
  '/quran/verse/:surah/:ayah': { tab: 'quran', onPaper: true },
  '/khatma': { tab: 'quran' },
  '/khatma/new': { tab: 'quran' },
  '/reflections': { tab: 'quran' },
  '/reflections/write': { tab: 'quran' },
  '/hifz': { tab: 'quran' },
  '/hifz/new': { tab: 'quran' },
  '/hifz/review/:id': { tab: 'quran', fullScreen: true },
  '/worship': { tab: 'worship' },
  '/wird': { tab: 'worship' },
  '/wird/add': { tab: 'worship' },
  '/azkar': { tab: 'worship' },
  '/azkar/:category': { tab: 'worship' },
  '/tasbih': { tab: 'worship' },
  '/tasbih/programs': { tab: 'worship' },
  '/tasbih/builder': { tab: 'worship' },
  '/names': { tab: 'worship' },
  '/duas': { tab: 'worship' },
  '/duas/mine': { tab: 'worship' },
  '/duas/write': { tab: 'worship' },
  '/salawat': { tab: 'worship' },
  '/audio': { tab: 'worship' },
  '/audio/downloads': { tab: 'worship' },
  '/audio/player': { tab: 'worship', fullScreen: true },
  '/audio/reciters': { tab: 'worship' },
  '/radio': { tab: 'worship' },
  '/learn': { tab: 'worship' },
  '/learn/:course': { tab: 'worship' },
  '/learn/:course/:lesson': { tab: 'worship' },
  '/cards': { tab: 'worship' },
  '/settings': { tab: 'settings' },
  '/settings/alerts': { tab: 'settings' },
  '/settings/backup': { tab: 'settings' },
  '/settings/about': { tab: 'settings' },
} satisfies Record<Exclude<RoutePattern, '/onboarding'>, Placement>;
