/** Longer than the longest verse with all its marks, in any edition. */
export const LONGEST_QUERY = 2000;

/** The `verseIndex` of each match, best first. */
export type Hits = {
  /** Verses that hold the words as one phrase. */
  together: number[];
  /** Further verses that hold every word, somewhere. */
  apart: number[];
  /** Nothing was spelt as typed, so these are the nearest spellings. */
  isApproximate: boolean;
};

/** From one position in a text up to, but not including, another. */
export type Span = [start: number, end: number];

/** Collects verses under small ranks, and lists them by rank and then in the order given. */
export function createRanking() {
  const byRank: number[][] = [];
  return {
    add: (verse: number, rank: number) => (byRank[rank] ??= []).push(verse),
    list: () => ([] as number[]).concat(...byRank.filter(Boolean)),
  };
}
