import { range } from '../../utils/numbers';
import { PAGES, verseIndex, wordsOf, type VerseRange } from '../quran';

/** A range cut at the page breaks. In this print no verse runs over one. */
export function byPage({ from, to }: VerseRange): VerseRange[] {
  const [first, last] = [PAGES.of(from), PAGES.of(to)];
  return range(first, last).map(page => ({
    from: page === first ? from : PAGES.range(page).from,
    to: page === last ? to : PAGES.range(page).to,
  }));
}

/** A `verseIndex`, and a word of that verse counted from 1. */
export type WordPlace = { verse: number; word: number };

export const wordPlaces = ({ from, to }: VerseRange, text: string[]): WordPlace[] =>
  range(verseIndex(from), verseIndex(to)).flatMap(verse =>
    wordsOf(text[verse]!).map((_, at) => ({ verse, word: at + 1 })),
  );

/** Whether a word is one of `words`, past the first `shown` of them. */
export function isStillHidden(
  words: WordPlace[],
  shown: number,
  { verse, word }: WordPlace,
): boolean {
  const next = words[shown];
  if (!next || word < 1 || verse > words.at(-1)!.verse) return false;
  return verse > next.verse || (verse === next.verse && word >= next.word);
}

/** How many are shown once the next hidden word's verse is. */
export function shownAfterVerse(words: WordPlace[], shown: number): number {
  const verse = words[shown]?.verse ?? Infinity;
  return words.filter(place => place.verse <= verse).length;
}
