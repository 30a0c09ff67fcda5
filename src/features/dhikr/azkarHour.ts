import type { Period, TimeName } from '../prayer';
import type { AzkarSetId } from '../texts';
import { MINUTE_MS, type Instant } from '../time';

const SET_FROM: Record<TimeName, AzkarSetId> = {
  fajr: 'morning',
  sunrise: 'morning',
  dhuhr: 'after-prayer',
  asr: 'evening',
  maghrib: 'evening',
  isha: 'sleep',
};

const AFTER_PRAYER_MS = 30 * MINUTE_MS;
const WAKING_MS = 60 * MINUTE_MS;

/** The set that fits a moment. Those after a prayer come first, until they have been said. */
export function setForPeriod(
  { last, next }: Period,
  now: Instant,
  isAfterPrayerSaid: boolean,
): AzkarSetId {
  const hasJustPrayed = last.name !== 'sunrise' && now - last.at < AFTER_PRAYER_MS;
  if (hasJustPrayed && !isAfterPrayerSaid) return 'after-prayer';
  return next.name === 'fajr' && next.at - now <= WAKING_MS ? 'waking' : SET_FROM[last.name];
}

/** Serves until a place is chosen. `minutes` are counted from midnight. */
export function setForClock(minutes: number): AzkarSetId {
  const hour = minutes / 60;
  if (hour < 4 || hour >= 21) return 'sleep';
  if (hour < 12) return 'morning';
  return hour < 15 ? 'after-prayer' : 'evening';
}
