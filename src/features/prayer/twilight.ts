import { DAY_MS, MINUTE_MS } from '../time';
import { ishaAngleOf, type Method } from './methods';
import type { SixTimes } from './prayers';
import type { NightRule } from './settings';
import { AXIAL_TILT } from './solarGeometry';
import type { SunDay } from './sun';

const MOONSIGHTING_SEVENTH_FROM = 55;

/** The rule that bounds Fajr and Isha at a latitude: none where twilight ends on every night. */
export function nightRuleAt(lat: number, method: Method, chosen: NightRule): NightRule | null {
  if (method.isSeasonal) return lat >= MOONSIGHTING_SEVENTH_FROM ? 'seventh' : null;
  const deepest = Math.max(method.fajrAngle, ishaAngleOf(method));
  return Math.abs(lat) > 90 - AXIAL_TILT - deepest ? chosen : null;
}

/** The times by the method's own signs, before any rule, margin or rounding. */
export function trueTimes(sun: SunDay, { isha }: Method, isRamadan: boolean): SixTimes {
  const minutes = 'minutes' in isha && ((isRamadan && isha.inRamadan) || isha.minutes);
  return {
    fajr: sun.dawn,
    sunrise: sun.sunrise,
    dhuhr: sun.noon,
    asr: sun.asr,
    maghrib: sun.dusk,
    isha: minutes ? sun.sunset + minutes * MINUTE_MS : sun.nightfall,
  };
}

const shareOfNight = (rule: NightRule, angle: number) =>
  rule === 'angle' ? angle / 60 : rule === 'seventh' ? 1 / 7 : 1 / 2;

/** Keeps Fajr and Isha within the rule's share of the night, and supplies them where absent. */
export function boundedTimes(
  times: SixTimes,
  { sunrise, sunset }: SunDay,
  method: Method,
  rule: NightRule,
): SixTimes {
  const night = DAY_MS - (sunset - sunrise);
  const ishaAngle = ishaAngleOf(method);
  // A fixed interval needs no twilight, so it gives way only on the very shortest nights.
  const ishaRule = 'angle' in method.isha ? rule : 'angle';
  const earliest = sunrise - night * shareOfNight(rule, method.fajrAngle);
  const latest = sunset + night * shareOfNight(ishaRule, ishaAngle);
  const isha = times.isha <= latest ? times.isha : latest;
  const duskShare = (method.maghribAngle ?? 0) / ishaAngle;
  return {
    fajr: times.fajr >= earliest ? times.fajr : earliest,
    sunrise,
    dhuhr: times.dhuhr,
    asr: times.asr,
    maghrib:
      times.maghrib < isha - 2 * MINUTE_MS ? times.maghrib : sunset + (isha - sunset) * duskShare,
    isha,
  };
}
