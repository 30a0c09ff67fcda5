import { listSearch } from '../../utils/text';
import { surahOf, SURAHS, type Surah } from '../quran';
import { findPlaces } from './places';

const containing = listSearch(SURAHS, ({ number, name, meaning }) => [
  `${number}`,
  name.ar,
  name.en,
  meaning,
]);

/** The surahs that a query names, however it is spelled, and then those that contain it. */
export function findSurahs(query: string): Surah[] {
  const named = findPlaces(query).places.flatMap(place =>
    place.kind === 'surah' ? [surahOf(place.number)] : [],
  );
  return [...new Set([...named, ...containing(query)])];
}
