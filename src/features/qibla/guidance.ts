import { turnBetween } from '../../utils/angles';

export type Guidance = 'aligned' | 'slightlyLeft' | 'slightlyRight' | 'left' | 'right' | 'behind';

/** Alignment is lost later than it is won, so that a trembling hand does not buzz. */
const ALIGNED_WITHIN = { entering: 3, leaving: 6 };
const SLIGHT_TURN = 25;
const ABOUT_TURN = 150;
const SMOOTHING = 0.3;
const SETTLED_WITHIN = 0.2;

/**
 * One step of the shown heading towards the measured one. It goes the short way and is not brought
 * back under 360, so a dial that follows it passes north without spinning.
 */
export function easedHeading(shown: number, measured: number): number {
  const turn = turnBetween(shown, measured);
  return Math.abs(turn) < SETTLED_WITHIN ? shown : shown + turn * SMOOTHING;
}

/** What to tell someone who must still turn `turn` degrees clockwise. */
export function guidanceFor(turn: number, before?: Guidance): Guidance {
  const size = Math.abs(turn);
  if (size <= ALIGNED_WITHIN[before === 'aligned' ? 'leaving' : 'entering']) return 'aligned';
  if (size <= SLIGHT_TURN) return turn > 0 ? 'slightlyRight' : 'slightlyLeft';
  if (size >= ABOUT_TURN) return 'behind';
  return turn > 0 ? 'right' : 'left';
}
