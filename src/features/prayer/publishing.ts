import { MINUTE_MS } from '../time';
import type { Method } from './methods';
import { sixTimes, type SixTimes } from './prayers';

/** Gives a function that adds the authority's margins to exact times, and rounds as it does. */
export function publisher({ margins, rounding }: Method): (exact: SixTimes) => SixTimes {
  const { fajr, sunrise, dhuhr, asr, maghrib, isha } = sixTimes(name => margins?.[name] ?? 0);
  const round = rounding ? Math.ceil : Math.round;
  const roundSunrise = rounding === 'safe' ? Math.floor : round;
  return exact => ({
    fajr: round(exact.fajr / MINUTE_MS + fajr) * MINUTE_MS,
    sunrise: roundSunrise(exact.sunrise / MINUTE_MS + sunrise) * MINUTE_MS,
    dhuhr: round(exact.dhuhr / MINUTE_MS + dhuhr) * MINUTE_MS,
    asr: round(exact.asr / MINUTE_MS + asr) * MINUTE_MS,
    maghrib: round(exact.maghrib / MINUTE_MS + maghrib) * MINUTE_MS,
    isha: round(exact.isha / MINUTE_MS + isha) * MINUTE_MS,
  });
}
