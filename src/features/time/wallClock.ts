import { DAY_MS, dayNumber, dayOfNumber, MINUTE_MS, type Day, type Instant } from './days';
import type { Zone } from './zones';

/** A time of day as `HH:mm`. */
export type ClockTime = string;

const onWall = (instant: Instant, zone: Zone) => instant + zone.offsetAt(instant) * MINUTE_MS;

export const twoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

export const dayAt = (instant: Instant, zone: Zone): Day =>
  dayOfNumber(Math.floor(onWall(instant, zone) / DAY_MS));

/** What the zone's clocks read at an instant, in whole minutes after midnight. */
export const minutesAt = (instant: Instant, zone: Zone): number =>
  Math.floor((((onWall(instant, zone) % DAY_MS) + DAY_MS) % DAY_MS) / MINUTE_MS);

/** When the clocks read `minutes` on `day`. A repeated time is its first; a skipped one moves on. */
export function instantAt(day: Day, minutes: number, zone: Zone): Instant {
  const wall = dayNumber(day) * DAY_MS + minutes * MINUTE_MS;
  const byOldOffset = wall - zone.offsetAt(wall - DAY_MS) * MINUTE_MS;
  const byNewOffset = wall - zone.offsetAt(wall + DAY_MS) * MINUTE_MS;
  const hasChanged = onWall(byOldOffset, zone) !== wall && onWall(byNewOffset, zone) === wall;
  return hasChanged ? byNewOffset : byOldOffset;
}

export const minutesOfClock = (time: ClockTime): number => +time.slice(0, 2) * 60 + +time.slice(3);

export const clockOfMinutes = (minutes: number): ClockTime =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
