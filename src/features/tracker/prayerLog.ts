import type { Prayer, Timetable } from '../prayer';
import { addDays, dayAt, weekdayOf, type Day, type Instant } from '../time';

/** In the order that taps go through them, after which the prayer is unset again. */
export const OUTCOMES = ['on_time', 'late', 'missed'] as const;

export type Outcome = (typeof OUTCOMES)[number];

export type Slot = { date: Day; prayer: Prayer };

export type WeekLog = { entries: (Slot & { status: Outcome })[]; excused: Day[] };

export const outcomeAfter = (outcome: Outcome | undefined): Outcome | undefined =>
  OUTCOMES[outcome ? OUTCOMES.indexOf(outcome) + 1 : 0];

export const outcomeOf = ({ entries }: WeekLog, { date, prayer }: Slot) =>
  entries.find(entry => entry.date === date && entry.prayer === prayer)?.status;

export const hasBegun = (timetable: Timetable, { date, prayer }: Slot, now: Instant) =>
  timetable.on(date)[prayer] <= now;

/** The day of the prayer that began last. Until Fajr, that is yesterday. */
export function latestPrayerDay(timetable: Timetable, now: Instant): Day {
  const today = dayAt(now, timetable.zone);
  return hasBegun(timetable, { date: today, prayer: 'fajr' }, now) ? today : addDays(today, -1);
}

export const weekStartOf = (day: Day, firstWeekday: number): Day =>
  addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));

/** Only what the user logged counts, and nothing on an excused day. */
export function countOutcomes({ entries, excused }: WeekLog): Record<Outcome, number> {
  const counts = { on_time: 0, late: 0, missed: 0 };
  for (const { date, status } of entries) if (!excused.includes(date)) counts[status]++;
  return counts;
}
