import { starPath } from './shapes';

/** The mark of Munis in a square of 100: a star that hangs like a lamp in a prayer niche. */
export const MARK = {
  niche: 'M22 88V50C22 31 37 22 50 10C63 22 78 31 78 50V88ZM50 12V42',
  nicheStroke: 5.5,
  lamp: starPath(50, 57, 17),
};
