import { ROUTE_PATTERNS, type RoutePattern } from '../src/features/links';

/** The ids are those that the `week` and `decade` seeds give their first records. */
const FILLED: Partial<Record<RoutePattern, string>> = {
  '/quran/search': '/quran/search?q=mercy',
  '/quran/page/:page': '/quran/page/3',
  '/quran/verse/:surah/:ayah': '/quran/verse/2/255',
  '/reflections/write': '/reflections/write?surah=2&ayah=255',
  '/hifz/review/:id': '/hifz/review/sample-0',
  '/azkar/:category': '/azkar/morning',
  '/learn/:course': '/learn/prayer',
  '/learn/:course/:lesson': '/learn/prayer/1',
};

/** One path for each route. */
export const SAMPLE_PATHS = ROUTE_PATTERNS.map(pattern => FILLED[pattern] ?? pattern);
