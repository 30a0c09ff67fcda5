import { clamp } from '../../utils/numbers';

const FIRST_GUESS_MS = 80;
const MOST_MS = 300;
/** An element's clock is unsteady at first. */
const STEADY_AFTER_MS = 200;

/**
 * How long before one file ends the next must be started, for the two to meet. That depends on the
 * machine and its speakers, so it is learnt from each join.
 */
export function createHeadStart() {
  let ms = FIRST_GUESS_MS;
  let dueAt: number | null = null;
  return {
    ms: () => ms,
    /** The next file has been started, and the last one will end at `moment`. */
    expectAt: (moment: number) => void (dueAt = moment),
    /** By `moment`, the next file had been sounding for `playedMs`. */
    observe(moment: number, playedMs: number) {
      if (dueAt === null || playedMs < STEADY_AFTER_MS) return;
      const lateBy = moment - playedMs - dueAt;
      dueAt = null;
      // Any more than this was a pause or a seek.
      if (Math.abs(lateBy) < MOST_MS) ms = clamp(ms + lateBy / 2, 0, MOST_MS);
    },
  };
}
