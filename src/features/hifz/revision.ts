import { clamp } from '../../utils/numbers';
import type { VerseRange } from '../quran';
import { addDays, type Day } from '../time/days';
import { LEAST_EASE, type Portion, type Rating } from './portion';

const FIRST = { intervalDays: 1, ease: 2.5 };

/** In hundredths. Whole numbers keep a product such as 50 × 2.3 from rounding the wrong way. */
const EASE_STEPS: Record<Rating, number> = { 1: 0, 2: -20, 3: 0, 4: 15 };

/** A portion is due on the day that it is added. */
export const newPortion = (id: string, { from, to }: VerseRange, today: Day): Portion => ({
  id,
  fromSurah: from.surah,
  fromAyah: from.ayah,
  toSurah: to.surah,
  toAyah: to.ayah,
  ...FIRST,
  dueDate: today,
  lastRating: null,
  ratedOn: null,
  intervalBefore: FIRST.intervalDays,
  easeBefore: FIRST.ease,
});

/** A second rating on one day starts from where the first one did, and so replaces it. */
export function rated(portion: Portion, rating: Rating, today: Day, ceilingDays: number): Portion {
  const isRepeat = portion.ratedOn === today;
  const intervalBefore = isRepeat ? portion.intervalBefore : portion.intervalDays;
  const easeBefore = isRepeat ? portion.easeBefore : portion.ease;

  const hundredths = Math.round(Math.max(LEAST_EASE * 100, easeBefore * 100 + EASE_STEPS[rating]));
  const grown = Math.round((intervalBefore * hundredths) / 100);
  const intervalDays = rating === 1 ? 1 : clamp(grown, 1, ceilingDays);
  return {
    ...portion,
    intervalDays,
    ease: hundredths / 100,
    dueDate: addDays(today, intervalDays),
    lastRating: rating,
    ratedOn: today,
    intervalBefore,
    easeBefore,
  };
}

/** A ceiling that is lowered after a rating brings the date forward too. */
export function dueOn({ dueDate, ratedOn }: Portion, ceilingDays: number): Day {
  const latest = ratedOn ? addDays(ratedOn, ceilingDays) : dueDate;
  return latest < dueDate ? latest : dueDate;
}
