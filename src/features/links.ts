/** Every screen's path. The browser, `munis://` links, notifications and shortcuts share them. */
export const ROUTE_PATTERNS = [
  '/',
  '/onboarding',
  '/place',
  '/prayer',
  '/prayer/calculation',
  '/prayer/mosque',
  '/prayer/online',
  '/prayer/ramadan',
  '/prayer/tracker',
  '/calendar',
  '/qibla',
  '/quran',
  '/quran/search',
  '/quran/page/:page',
  '/quran/verse/:surah/:ayah',
  '/khatma',
  '/khatma/new',
  '/reflections',
  '/reflections/write',
  '/hifz',
  '/hifz/new',
  '/hifz/review/:id',
  '/worship',
  '/wird',
  '/wird/add',
  '/azkar',
  '/azkar/:category',
  '/tasbih',
  '/tasbih/programs',
  '/tasbih/builder',
  '/names',
  '/duas',
  '/duas/mine',
  '/duas/write',
  '/salawat',
  '/audio',
  '/audio/downloads',
  '/audio/player',
  '/audio/reciters',
  '/radio',
  '/learn',
  '/learn/:course',
  '/learn/:course/:lesson',
  '/cards',
  '/settings',
  '/settings/alerts',
  '/settings/backup',
  '/settings/about',
] as const;

export type RoutePattern = (typeof ROUTE_PATTERNS)[number];

type Filled<Pattern> = Pattern extends `${infer Head}:${string}` ? `${Head}${string}` : Pattern;

/** A path that opens a screen, with or without a query. */
export type AppPath = Filled<RoutePattern> | `${Filled<RoutePattern>}?${string}`;

export function withQuery(
  path: Filled<RoutePattern>,
  query: Record<string, string | number>,
): AppPath {
  const pairs = Object.entries(query).map(([key, value]) => `${key}=${encodeURIComponent(value)}`);
  return `${path}?${pairs.join('&')}`;
}
