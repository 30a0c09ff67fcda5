/** The signs of a necessary, a permitted and a preferred stop. */
const STOP = /[\u06d6-\u06d8\u06da]/;

/**
 * How many of a verse's words stand for it when it is folded: those up to its last stop within
 * `most`, or else its first. Cut anywhere else, a verse can say what it does not mean.
 */
export function openingLength(words: string[], most: number): number {
  const stops = words.flatMap((word, at) => (STOP.test(word) ? at + 1 : []));
  return stops.findLast(stop => stop <= most) ?? stops[0] ?? words.length;
}
