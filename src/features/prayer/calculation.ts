import { hijriOf, RAMADAN } from '../calendar/hijri';
import { bundledZone, DAY_MS, dayNumber, MINUTE_MS, type Day, type Instant } from '../time';
import { methodOf, type AsrSchool, type CustomAngles, type Method } from './methods';
import { areInOrder, sixTimes, TIME_NAMES, type SixTimes, type TimeName } from './prayers';
import type { NightRule } from './settings';
import { declinationOn, HALF_DAY_MS, sunAlong, type SunDay } from './sun';
import { boundedTimes, nightRuleAt, trueTimes } from './twilight';

/** All that the calculated times depend on. */
export type Calculation = {
  lat: number;
  lng: number;
  elevation: number;
  timezone: string;
  method: number;
  asrSchool: AsrSchool;
  nightRule: NightRule;
  customAngles: CustomAngles;
};

/** Which rule has moved a time, and when its sign truly appears, if it does. */
export type Estimate = { rule: NightRule | 'nearestLatitude'; trueTime: Instant | null };

export type Estimates = Partial<SixTimes<Estimate>>;

type CalculatedDay = { times: SixTimes; estimates: Estimates };

const LATITUDE_STEP = 0.5;
/** Degrees from the edge of polar day or night, which leave room for six distinct times. */
const POLAR_CLEARANCE = 1.5;

function published(time: number, name: TimeName, { margins, rounding }: Method): Instant {
  const minutes = time / MINUTE_MS + (margins?.[name] ?? 0);
  if (!rounding) return Math.round(minutes) * MINUTE_MS;
  const isDown = rounding === 'safe' && name === 'sunrise';
  return (isDown ? Math.floor(minutes) : Math.ceil(minutes)) * MINUTE_MS;
}

/** Gives the times of any day at one place. */
export function calculator(calculation: Calculation): (day: Day) => CalculatedDay {
  const { lat, lng, nightRule } = calculation;
  const method = methodOf(calculation.method, calculation.customAngles);
  const zone = bundledZone(calculation.timezone);
  const sunAt = sunAlong(calculation, method);
  const rule = nightRuleAt(lat, method, nightRule);
  // adhan applies the Moonsighting Committee's seventh itself, which hides the true twilight.
  const trueSunAt =
    rule && method.isSeasonal ? sunAlong(calculation, { ...method, isSeasonal: false }) : null;

  /** Beside the date line, a zone's calendar can be a day ahead of its meridian's. */
  function solarDayOf(day: Day): number {
    const count = dayNumber(day);
    const offset = zone.offsetAt(count * DAY_MS + HALF_DAY_MS);
    return count - Math.floor(0.5 - lng / 360 + offset / 1440);
  }

  function timesBy(sun: SunDay, isRamadan: boolean): SixTimes {
    const signs = trueTimes(sun, method, isRamadan);
    const exact = rule && !method.isSeasonal ? boundedTimes(signs, sun, method, rule) : signs;
    const times = sixTimes(name => published(exact[name], name, method));
    // Each day keeps to its own side of solar midnight, so Isha precedes the next Fajr.
    const noon = Math.round(sun.noon / MINUTE_MS) * MINUTE_MS;
    times.fajr = Math.max(times.fajr, noon - HALF_DAY_MS + MINUTE_MS);
    times.isha = Math.min(times.isha, noon + HALF_DAY_MS - MINUTE_MS);
    return times;
  }

  function atNearestLatitude(solarDay: number, trueAsr: number, isRamadan: boolean): SixTimes {
    const edge = 90 - Math.abs(declinationOn(solarDay)) - POLAR_CLEARANCE;
    const first = Math.min(edge, Math.abs(lat) - LATITUDE_STEP);
    for (let degrees = first; degrees > 0; degrees -= LATITUDE_STEP) {
      const times = timesBy(sunAt(Math.sign(lat) * degrees, solarDay), isRamadan);
      const withTrueAsr = { ...times, asr: trueAsr };
      if (areInOrder(withTrueAsr)) return withTrueAsr;
      if (areInOrder(times)) return times;
    }
    throw new RangeError(`No prayer times at latitude ${lat}, longitude ${lng}`);
  }

  return day => {
    const solarDay = solarDayOf(day);
    // Umm al-Qura lengthens the interval on its own dates, whatever the user's Hijri offset.
    const isRamadan = 'inRamadan' in method.isha && hijriOf(day, 0).month === RAMADAN;
    const sun = sunAt(lat, solarDay);
    const here = timesBy(sun, isRamadan);
    const movedBy = areInOrder(here) ? rule : 'nearestLatitude';
    if (!movedBy) return { times: here, estimates: {} };

    const signs = trueTimes(trueSunAt?.(lat, solarDay) ?? sun, method, isRamadan);
    const truly = sixTimes(name => published(signs[name], name, method));
    const castsNoShadow = Math.abs(lat - declinationOn(solarDay)) >= 90;
    const isPolar = movedBy === 'nearestLatitude';
    if (isPolar && castsNoShadow) truly.asr = NaN;
    const times = isPolar ? atNearestLatitude(solarDay, truly.asr, isRamadan) : here;
    const estimates: Estimates = {};
    for (const name of TIME_NAMES) {
      if (times[name] === truly[name]) continue;
      estimates[name] = { rule: movedBy, trueTime: truly[name] || null };
    }
    return { times, estimates };
  };
}
