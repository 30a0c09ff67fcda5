import type { Dua } from '../texts';
import { dayNumber, type Day } from '../time/days';

const GOLDEN_SECTION = 0.382;

const commonDivisor = (a: number, b: number): number => (b === 0 ? a : commonDivisor(b, a % b));

/**
 * Each day strides a good way on through the deck, so that topics vary. The stride shares no factor
 * with the deck's size, so every card comes up before any comes again.
 */
export function duaOfDay(deck: Dua[], day: Day): Dua {
  let stride = Math.ceil(deck.length * GOLDEN_SECTION);
  while (commonDivisor(stride, deck.length) > 1) stride++;
  return deck.at((dayNumber(day) * stride) % deck.length)!;
}
