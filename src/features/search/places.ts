import { folded } from '../../utils/text';
import { isVerse, JUZ, PAGES, QUARTERS, surahOf, SURAHS, type VerseRef } from '../quran';
import { placesNamed, type MushafPlace, type Unit } from './namedPlaces';

/** A number that the mushaf does not have: `last` is the highest that it does. */
type Miss = { kind: Unit; last: number } | { kind: 'verse'; last: number; surah: number };

const LAST = { surah: SURAHS.length, page: PAGES.count, juz: JUZ.count, hizb: QUARTERS.count / 4 };

/** Folded, as the query is. */
const UNIT_WORDS: Record<Unit, RegExp> = {
  surah: /^(?:s(?:u|oo|ou)ra[ht]?(?:u[lnrs]?)?|chapter|q|quran|(?:ال)?سور[هت])$/,
  page: /^(?:page|pg?|(?:ال)?صفحه|ص)$/,
  juz: /^(?:juzz?u?|(?:si)?parah?|(?:ال)?جزء?|پاره)$/,
  hizb: /^(?:hizb|(?:ال)?حزب)$/,
};
const UNITS = Object.keys(UNIT_WORDS) as Unit[];
const VERSE_WORD = /^(?:verses?|v|aa?ya[ht]?|no|(?:ال)?اي[هت]|رقم|من|of)$/;

export function firstVerseOf(place: MushafPlace): VerseRef {
  if (place.kind === 'verse') return place.verse;
  if (place.kind === 'surah') return { surah: place.number, ayah: 1 };
  if (place.kind === 'hizb') return QUARTERS.range(place.number * 4 - 3).from;
  return (place.kind === 'page' ? PAGES : JUZ).range(place.number).from;
}

const part = (kind: Unit, number: number): MushafPlace | Miss =>
  number >= 1 && number <= LAST[kind] ? { kind, number } : { kind, last: LAST[kind] };

function verse(surah: number, ayah: number): MushafPlace | Miss {
  if (isVerse({ surah, ayah })) return { kind: 'verse', verse: { surah, ayah } };
  if (!isVerse({ surah, ayah: 1 })) return part('surah', surah);
  return { kind: 'verse', surah, last: surahOf(surah).verses };
}

function readingsOf(query: string): (MushafPlace | Miss)[] {
  const text = folded(query);
  const [first, second] = (text.match(/\d+/g) ?? []).map(Number);
  const words: string[] = text.match(/[^ \d]+/g) ?? [];
  const unit = UNITS.find(kind => words.some(word => UNIT_WORDS[kind].test(word)));
  const fullName = words.filter(word => !UNIT_WORDS.surah.test(word) && !UNIT_WORDS.juz.test(word));
  const name = fullName.filter(word => !VERSE_WORD.test(word)).join(' ');

  if (first === undefined) {
    if (!name) return [];
    const inFull = placesNamed(fullName.join(' '));
    const found = inFull.length > 0 || name === fullName.join(' ') ? inFull : placesNamed(name);
    return unit === 'juz' ? found.filter(place => place.kind === unit) : found;
  }
  const inNamedSurahs = (name ? placesNamed(name) : []).flatMap(place =>
    place.kind === 'surah'
      ? [verse(place.number, first === place.number ? (second ?? first) : first)]
      : [],
  );
  // ص is short for "page", and is also the name of a surah.
  if (unit && unit !== 'surah') return [part(unit, first), ...(name === 'ص' ? inNamedSurahs : [])];
  if (name) return inNamedSurahs;
  if (second !== undefined) return [verse(first, second)];
  return (unit ? [unit] : (['surah', 'juz', 'page'] as const)).map(kind => part(kind, first));
}

/** What a query names by number or by name. If its number is out of range, `miss` says so. */
export function findPlaces(query: string): { places: MushafPlace[]; miss?: Miss } {
  const readings = readingsOf(query);
  const places = readings.filter((reading): reading is MushafPlace => !('last' in reading));
  return places.length > 0 ? { places } : { places, miss: readings.at(-1) as Miss | undefined };
}
