import divisions from '../../generated/tables/divisions.json';
import { lastAtOrBelow } from '../../utils/numbers';
import { VERSE_COUNT, verseAt, verseIndex, type VerseRange, type VerseRef } from './surahs';

/** One way of dividing the Madinah mushaf into parts, which are numbered from 1. */
const divisionAt = (starts: number[]) => ({
  count: starts.length,
  has: (part: number) => Number.isInteger(part) && part >= 1 && part <= starts.length,
  of: (verse: VerseRef) => lastAtOrBelow(starts, verseIndex(verse)) + 1,
  range: (part: number): VerseRange => ({
    from: verseAt(starts[part - 1]!),
    to: verseAt((starts[part] ?? VERSE_COUNT) - 1),
  }),
});

export const PAGES = divisionAt(divisions.pages);
export const JUZ = divisionAt(divisions.juz);
export const QUARTERS = divisionAt(divisions.quarters);

export const hasSajdah = (verse: VerseRef): boolean =>
  divisions.sajdahs.includes(verseIndex(verse));
