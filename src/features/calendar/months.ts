import { addDays, daysBetween, monthStart, type Day } from '../time';
import { hijriMonthLength, hijriOf } from './hijri';

export const RECKONINGS = ['hijri', 'gregorian'] as const;

export type Reckoning = (typeof RECKONINGS)[number];

export type MonthSpan = { first: Day; last: Day; length: number };

const spanOf = (first: Day, length: number) => ({
  first,
  length,
  last: addDays(first, length - 1),
});

/** The Hijri or the Gregorian month that holds `day`. */
export function monthAround(day: Day, reckoning: Reckoning, offset: number): MonthSpan {
  if (reckoning === 'gregorian')
    return spanOf(monthStart(day), daysBetween(monthStart(day), monthStart(day, 1)));
  const date = hijriOf(day, offset);
  return spanOf(addDays(day, 1 - date.day), hijriMonthLength(date.year, date.month));
}
