import { groupedBy } from '../../utils/lists';
import { folded, scriptOf } from '../../utils/text';
import { SURAHS, type VerseRef } from '../quran';
import { JUZ_NAMES, OTHER_SURAH_NAMES, PASSAGES, type PassageName } from './knownNames';
import { isOneSlipApart, LEAST_LETTERS_FOR_A_SLIP } from './nearSpelling';

export type Unit = 'surah' | 'page' | 'juz' | 'hizb';

/** Somewhere in the mushaf that a query names. */
export type MushafPlace =
  { kind: Unit; number: number } | { kind: 'verse'; verse: VerseRef; passage?: PassageName };

const MOST_OFFERED = 5;
const LEAST_LETTERS_FOR_A_START = 3;
const ARTICLE = /^(?:(?:the|[aeu]l|a[dnrstz]h?) |ال(?=..))/;

/** The same for the ways that one name is put into Latin letters: Yaseen and Ya-Sin, Tauba and Tawbah. */
const soundOf = (name: string) =>
  name
    .replace(/ /g, '')
    .replace(/[ey]/g, 'i')
    .replace(/[ow]/g, 'u')
    .replace(/q/g, 'k')
    .replace(/dh/g, 'z')
    .replace(/th/g, 's')
    .replace(/([a-z])\1+/g, '$1')
    .replace(/ah$/, 'a');

/** A folded name, with its article and without. */
const soundsOf = (name: string) => [...new Set([name, name.replace(ARTICLE, '')])].map(soundOf);

const named = (place: MushafPlace, names: string) =>
  names
    .split('|')
    .filter(Boolean)
    .map(folded)
    .flatMap(soundsOf)
    .map(sound => ({ place, sound }));

const listNames = () => [
  ...SURAHS.flatMap(({ number, name, meaning }) =>
    named(
      { kind: 'surah', number },
      [name.en, name.ar, meaning, OTHER_SURAH_NAMES[number]].join('|'),
    ),
  ),
  ...Object.entries(PASSAGES).flatMap(([passage, { verse, names }]) =>
    named({ kind: 'verse', verse, passage: passage as PassageName }, names),
  ),
  ...Object.entries(JUZ_NAMES).flatMap(([juz, names]) =>
    named({ kind: 'juz', number: +juz }, names),
  ),
];

let byFirstLetter: Map<string, ReturnType<typeof listNames>> | undefined;

/** The places with this folded name; or else those that start with it; or else nearly have it. */
export function placesNamed(name: string): MushafPlace[] {
  const names = (byFirstLetter ??= groupedBy(listNames(), ({ sound }) => sound[0]!));
  const typed = soundsOf(name);
  const bare = typed.at(-1)!;
  const known = typed.flatMap(sound => names.get(sound[0]!) ?? []);

  let found = known.filter(({ sound }) => typed.includes(sound));
  if (found.length === 0 && bare.length >= LEAST_LETTERS_FOR_A_START) {
    found = known.filter(({ sound }) => sound.startsWith(bare));
  }
  if (found.length === 0 && bare.length >= LEAST_LETTERS_FOR_A_SLIP && scriptOf(bare) === 'en') {
    found = known.filter(({ sound }) => isOneSlipApart(bare, sound));
  }
  return [...new Set(found.map(({ place }) => place))].slice(0, MOST_OFFERED);
}
