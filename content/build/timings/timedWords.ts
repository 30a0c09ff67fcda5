import type { Segment } from './readTimingSet';

/** A word of our text, counted from 1, in milliseconds. It recurs if the reciter repeats it. */
export type TimedWord = { word: number; start: number; end: number };

/** In every set, this word and the next are one word of our text. */
const JOINED: Record<string, number> = { '15:7': 1, '27:20': 4, '36:22': 1 };
/** In the `align` sets, this word is two words of our text. */
const WIDE: Record<string, number> = { '2:181': 3, '8:6': 4, '13:37': 8 };

/** A verse's segments as words of our text, in the order heard. What does not fit is left out. */
export function timedWords(
  set: string,
  key: string,
  segments: Segment[],
  wordCount: number,
): TimedWord[] {
  const isAligned = set.startsWith('align/');
  const has = (word: number) => segments.some(({ last }) => last === word);
  const splitsOpeningLetters = isAligned && key.endsWith(':1') && has(wordCount + 1) && has(3);
  const joined = splitsOpeningLetters ? 1 : (JOINED[key] ?? Infinity);
  const wide = (isAligned && WIDE[key]) || Infinity;
  const inText = (word: number) => word - Number(word > joined) + Number(word > wide);

  if (segments.some(({ last }) => inText(last) > wordCount)) return [];
  return segments
    .filter(
      ({ first, last, start, end }) => inText(first) === inText(last) && start >= 0 && end > start,
    )
    .map(({ first, start, end }) => ({ word: inText(first), start, end }))
    .sort((a, b) => a.start - b.start);
}
