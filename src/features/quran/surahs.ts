import divisions from '../../generated/tables/divisions.json';
import { parseWhole } from '../../utils/digits';
import { lastAtOrBelow } from '../../utils/numbers';
import type { Bilingual } from '../values';
import { SURAH_TITLES } from './surahTitles';

export type VerseRef = { surah: number; ayah: number };

/** From one verse to another, both included. */
export type VerseRange = { from: VerseRef; to: VerseRef };

export type Surah = {
  number: number;
  name: Bilingual;
  meaning: string;
  verses: number;
  meccan: boolean;
};

export const VERSE_COUNT = 6236;

/** The first verse, whose words open the other surahs too. */
export const BASMALA: VerseRef = { surah: 1, ayah: 1 };

export const SURAHS: Surah[] = divisions.surahs.map(({ arabic, verses, meccan }, index) => {
  const [latin, meaning] = SURAH_TITLES[index]!;
  return { number: index + 1, name: { en: latin, ar: arabic }, meaning, verses, meccan };
});

const FIRST_VERSES = [0];
for (const { verses } of SURAHS.slice(0, -1)) FIRST_VERSES.push(FIRST_VERSES.at(-1)! + verses);

export const surahOf = (number: number): Surah => SURAHS[number - 1]!;

export const isVerse = ({ surah, ayah }: VerseRef): boolean =>
  Number.isInteger(ayah) && ayah >= 1 && ayah <= (SURAHS[surah - 1]?.verses ?? 0);

/** A verse's place in the whole Quran, from 0. Every text pack is indexed by it. */
export const verseIndex = ({ surah, ayah }: VerseRef): number =>
  FIRST_VERSES[surah - 1]! + ayah - 1;

export function verseAt(index: number): VerseRef {
  const surah = lastAtOrBelow(FIRST_VERSES, index);
  return { surah: surah + 1, ayah: index - FIRST_VERSES[surah]! + 1 };
}

export const verseKey = ({ surah, ayah }: VerseRef): string => `${surah}:${ayah}`;

export const surahRange = (surah: number): VerseRange => ({
  from: { surah, ayah: 1 },
  to: { surah, ayah: surahOf(surah).verses },
});

/** Al-Fatihah's basmala is its first verse, and At-Tawbah has none. */
export const opensWithBasmala = (surah: number): boolean => surah !== 1 && surah !== 9;

/** The verse that a link names, such as `2:282`, or null. */
export function verseOfKey(key = ''): VerseRef | null {
  const [surah, ayah, ...rest] = key.split(':').map(parseWhole);
  return surah && ayah && rest.length === 0 && isVerse({ surah, ayah }) ? { surah, ayah } : null;
}

export const runsForward = ({ from, to }: VerseRange): boolean =>
  isVerse(from) && isVerse(to) && verseIndex(from) <= verseIndex(to);
