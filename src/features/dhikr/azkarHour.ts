import { PRAYERS, type Prayer } from '../prayer/prayers';
import type { AzkarSetId } from '../texts';

/** Prayer times, in minutes after midnight, that serve until a place is chosen. */
const USUAL_DAY = { fajr: 300, dhuhr: 750, asr: 930, maghrib: 1110, isha: 1200 };

const SET_FROM: Record<Prayer, AzkarSetId> = {
  fajr: 'morning',
  dhuhr: 'after-prayer',
  asr: 'evening',
  maghrib: 'evening',
  isha: 'sleep',
};

const AFTER_PRAYER_MINUTES = 30;
const WAKING_MINUTES = 60;

const minutesFrom = (from: number, to: number) => (to - from + 1440) % 1440;

/** The set that fits a time of day. It goes round the clock, since Isha can fall after midnight. */
export function setForHour(
  minutes: number,
  minutesOf = (prayer: Prayer) => USUAL_DAY[prayer],
): AzkarSetId {
  const since = (prayer: Prayer) => minutesFrom(minutesOf(prayer), minutes);
  const last = PRAYERS.reduce((latest, next) => (since(next) <= since(latest) ? next : latest));
  if (since(last) < AFTER_PRAYER_MINUTES) return 'after-prayer';
  const isNearDawn = last === 'isha' && minutesFrom(minutes, minutesOf('fajr')) <= WAKING_MINUTES;
  return isNearDawn ? 'waking' : SET_FROM[last];
}
