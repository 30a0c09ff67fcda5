import table from '../../generated/tables/hijri.json';
import { lastAtOrBelow } from '../../utils/numbers';
import { dayNumber, dayOfNumber, type Day } from '../time';

export type HijriDate = { year: number; month: number; day: number };

export const RAMADAN = 9;

const MONTH_STARTS = [table.firstDay];
for (let month = 0; month < table.lengths.length; month++) {
  MONTH_STARTS.push(MONTH_STARTS[month]! + 29 + Number(table.lengths[month]));
}

function inTable(month: number): number {
  if (month >= 0 && month < table.lengths.length) return month;
  throw new RangeError('The Hijri table covers 1900 to 2173');
}

const monthIndex = (year: number, month: number) =>
  inTable((year - table.firstYear) * 12 + month - 1);

/** The Umm al-Qura date of a day, moved by the user's offset in days. */
export function hijriOf(date: Day, offset: number): HijriDate {
  const count = dayNumber(date) + offset;
  const index = inTable(lastAtOrBelow(MONTH_STARTS, count));
  return {
    year: table.firstYear + Math.floor(index / 12),
    month: (index % 12) + 1,
    day: count - MONTH_STARTS[index]! + 1,
  };
}

/** The day on which a Hijri date falls: the reverse of `hijriOf`. */
export const dayOfHijri = ({ year, month, day }: HijriDate, offset: number): Day =>
  dayOfNumber(MONTH_STARTS[monthIndex(year, month)]! + day - 1 - offset);

export const hijriMonthLength = (year: number, month: number): number =>
  29 + Number(table.lengths[monthIndex(year, month)]);
