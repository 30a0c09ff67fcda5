import { weekdayOf, type Day } from '../time';
import { hijriOf, RAMADAN, type HijriDate } from './hijri';

export const FASTS = ['mon', 'thu', 'whiteDays'] as const;

export type Fast = (typeof FASTS)[number];

export const WHITE_DAYS = { first: 13, last: 15 };

/** Ramadan's fast is not voluntary, and the two Eids and the days of Tashriq may not be fasted. */
const isOpenToFasting = ({ month, day }: HijriDate) =>
  month !== RAMADAN && !(month === 10 && day === 1) && !(month === 12 && day >= 10 && day <= 13);

/** The voluntary fasts that fall on a day, the rarer first. */
export function fastsOn(day: Day, offset: number): Fast[] {
  const date = hijriOf(day, offset);
  if (!isOpenToFasting(date)) return [];
  const fasts: Fast[] =
    date.day >= WHITE_DAYS.first && date.day <= WHITE_DAYS.last ? ['whiteDays'] : [];
  const weekday = weekdayOf(day);
  if (weekday === 1) fasts.push('mon');
  if (weekday === 4) fasts.push('thu');
  return fasts;
}
