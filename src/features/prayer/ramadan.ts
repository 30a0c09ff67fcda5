import { range } from '../../utils/numbers';
import { dayOfHijri, hijriMonthLength, hijriOf, RAMADAN } from '../calendar/hijri';
import type { Day, Instant } from '../time';
import { nightOf, type Period } from './period';
import type { Timetable } from './timetable';

/** The days of the Ramadan that is under way, or else of the next. */
export function comingRamadan(today: Day, hijriOffset: number): { year: number; days: Day[] } {
  const now = hijriOf(today, hijriOffset);
  const year = now.month > RAMADAN ? now.year + 1 : now.year;
  const days = range(1, hijriMonthLength(year, RAMADAN)).map(day =>
    dayOfHijri({ year, month: RAMADAN, day }, hijriOffset),
  );
  return { year, days };
}

export type RamadanFast = {
  number: number;
  awaits: 'suhoor' | 'iftar';
  suhoor: Instant;
  iftar: Instant;
};

/** The Ramadan fast that is being kept or, from Maghrib on, the next morning's. */
export function fastIn(
  period: Period,
  timetable: Timetable,
  hijriOffset: number,
): RamadanFast | null {
  const night = nightOf(period);
  const day = night ?? period.last.day;
  const hijri = hijriOf(day, hijriOffset);
  if (hijri.month !== RAMADAN) return null;
  const { fajr, maghrib } = timetable.on(day);
  return { number: hijri.day, awaits: night ? 'suhoor' : 'iftar', suhoor: fajr, iftar: maghrib };
}
