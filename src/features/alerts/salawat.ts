import { range } from '../../utils/numbers';
import { minutesOfClock, type ClockTime } from '../time';

export const MOST_SALAWAT = 20;

type Spread = { count: number; windowStart: ClockTime; windowEnd: ClockTime };

const lengthOf = ({ windowStart, windowEnd }: Spread) =>
  minutesOfClock(windowEnd) - minutesOfClock(windowStart);

/** Why the reminders cannot be spread over the window, or null if they can. */
export function salawatFault(spread: Spread): 'backwards' | 'crowded' | null {
  if (lengthOf(spread) <= 0) return 'backwards';
  return lengthOf(spread) < spread.count - 1 ? 'crowded' : null;
}

/** Minutes after midnight, at even steps from the window's start to its end. One falls midway. */
export function salawatMinutes(spread: Spread): number[] {
  const steps = spread.count - 1;
  const start = minutesOfClock(spread.windowStart);
  return range(0, steps).map(
    at => start + Math.round(lengthOf(spread) * (steps ? at / steps : 0.5)),
  );
}
