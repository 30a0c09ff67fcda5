import { hijriOf, RAMADAN } from '../calendar/hijri';
import {
  bundledZone,
  DAY_MS,
  dayNumber,
  MINUTE_MS,
  MINUTES_A_DAY,
  type Day,
  type Instant,
} from '../time';
import { LEVEL_HORIZON, methodOf, type AsrSchool, type CustomAngles } from './methods';
import { areInOrder, TIME_NAMES, type SixTimes } from './prayers';
import { publisher } from './publishing';
import type { NightRule } from './settings';
import { sunDeclinationAt, HALF_DAY_MS } from './solarGeometry';
import { polarSun, sunAlong, type SunDay } from './sun';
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
type Estimate = { rule: NightRule | 'nearestLatitude'; trueTime: Instant | null };

export type Estimates = Partial<SixTimes<Estimate>>;

type CalculatedDay = { times: SixTimes; estimates: Estimates };

const LATITUDE_STEP = 0.5;
/** Degrees from the edge of polar day or night, which leave room for six distinct times. */
const POLAR_CLEARANCE = 1.5;

function movedFrom(truly: SixTimes, times: SixTimes, rule: Estimate['rule']): CalculatedDay {
  const estimates: Estimates = {};
  TIME_NAMES.forEach(name => {
    if (times[name] !== truly[name]) estimates[name] = { rule, trueTime: truly[name] || null };
  });
  return { times, estimates };
}

/** Gives the times of any day at one place. */
export function calculator(calculation: Calculation): (day: Day) => CalculatedDay {
  const { lat, lng, nightRule } = calculation;
  const method = methodOf(calculation.method, calculation.customAngles);
  const zone = bundledZone(calculation.timezone);
  const sunAt = sunAlong(calculation, method);
  const publish = publisher(method);
  const rule = nightRuleAt(lat, method, nightRule);
  // adhan applies the Moonsighting Committee's seventh itself, which hides the true twilight.
  const trueSunAt =
    rule && method.isSeasonal ? sunAlong(calculation, { ...method, isSeasonal: false }) : null;

  /** Beside the date line, a zone's calendar can be a day ahead of its meridian's. */
  function solarDayOf(day: Day): number {
    const count = dayNumber(day);
    const offset = zone.offsetAt(count * DAY_MS + HALF_DAY_MS);
    return count - Math.floor(0.5 - lng / 360 + offset / MINUTES_A_DAY);
  }

  function timesBy(sun: SunDay, isRamadan: boolean): SixTimes {
    const signs = trueTimes(sun, method, isRamadan);
    const exact = rule && !method.isSeasonal ? boundedTimes(signs, sun, method, rule) : signs;
    const times = publish(exact);
    // Each day keeps to its own side of solar midnight, so Isha precedes the next Fajr.
    const noon = Math.round(sun.noon / MINUTE_MS) * MINUTE_MS;
    times.fajr = Math.max(times.fajr, noon - HALF_DAY_MS + MINUTE_MS);
    times.isha = Math.min(times.isha, noon + HALF_DAY_MS - MINUTE_MS);
    return times;
  }

  function atNearestLatitude(solarDay: number, edge: number, isRamadan: boolean): CalculatedDay {
    const first = Math.min(edge - POLAR_CLEARANCE, Math.abs(lat) - LATITUDE_STEP);
    for (let degrees = first; degrees > 0; degrees -= LATITUDE_STEP) {
      const sun = sunAt(Math.sign(lat) * degrees, solarDay);
      const times = timesBy(sun, isRamadan);
      if (!areInOrder(times)) continue;
      const truly = publish(trueTimes(polarSun(calculation, method, sun.noon), method, isRamadan));
      // Shadows still lengthen under the midnight sun, and a borrowed Asr would be early.
      if (truly.asr > times.dhuhr && truly.asr < times.maghrib) times.asr = truly.asr;
      return movedFrom(truly, times, 'nearestLatitude');
    }
    throw new RangeError(`No prayer times at latitude ${lat}, longitude ${lng}`);
  }

  return day => {
    const solarDay = solarDayOf(day);
    // Umm al-Qura lengthens the interval on its own dates, whatever the user's Hijri offset.
    const isRamadan = 'inRamadan' in method.isha && hijriOf(day, 0).month === RAMADAN;
    const declination = sunDeclinationAt(solarDay * DAY_MS + HALF_DAY_MS * (1 - lng / 180));
    const risesAndSets =
      Math.abs(lat - declination) < 90 && Math.abs(lat + declination) < 90 - LEVEL_HORIZON;
    const sun = risesAndSets && sunAt(lat, solarDay);
    const times = sun && timesBy(sun, isRamadan);
    if (!times || !areInOrder(times)) {
      return atNearestLatitude(solarDay, 90 - Math.abs(declination), isRamadan);
    }
    if (!rule) return { times, estimates: {} };
    const signs = trueTimes(trueSunAt?.(lat, solarDay) ?? sun, method, isRamadan);
    return movedFrom(publish(signs), times, rule);
  };
}
