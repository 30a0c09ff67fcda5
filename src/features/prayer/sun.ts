import { CalculationParameters, Coordinates, PrayerTimes, Rounding } from 'adhan';
import { clamp } from '../../utils/numbers';
import { DAY_MS } from '../time';
import { LEVEL_HORIZON, type AsrSchool, type Method } from './methods';

type SunEvent = 'dawn' | 'sunrise' | 'noon' | 'asr' | 'sunset' | 'dusk' | 'nightfall';

/** The unrounded instants of one solar day. What does not happen on that day is NaN. */
export type SunDay = Record<SunEvent, number>;

export const HALF_DAY_MS = DAY_MS / 2;
export const AXIAL_TILT = 23.44;

const RADIANS = Math.PI / 180;
const DAYS_TO_2000 = 10_957;

/** adhan always bounds twilight by a share of the night. A whole night's share bounds nothing. */
class UnboundedTwilight extends CalculationParameters {
  override nightPortions() {
    return { fajr: 1, isha: 1 };
  }
}

const within = (time: number, from: number, to: number) => (time > from && time < to ? time : NaN);

type Observer = { lng: number; elevation: number; asrSchool: AsrSchool };

/** Gives the sun's course along one meridian, by latitude and by days since 1970. */
export function sunAlong({ lng, elevation, asrSchool }: Observer, method: Method) {
  const dip = method.horizonDip?.(elevation) ?? 0;
  const parameters = new UnboundedTwilight(
    method.isSeasonal ? 'MoonsightingCommittee' : 'Other',
    method.fajrAngle,
    'angle' in method.isha ? method.isha.angle : method.fajrAngle,
    0,
    method.maghribAngle ?? (dip && LEVEL_HORIZON + dip),
  );
  parameters.madhab = asrSchool;
  parameters.rounding = Rounding.None;
  const meridian = clamp(lng, -179.9999, 179.9999);

  return (lat: number, day: number): SunDay => {
    const date = new Date(1970, 0, 1 + day, 12);
    const found = new PrayerTimes(new Coordinates(lat, meridian), date, parameters);
    const noon = found.dhuhr.getTime();
    const timeOf = (event: Date) =>
      method.fixesDeclination ? byAlmanac(event.getTime(), noon, lat, day) : event.getTime();
    const dusk = found.maghrib.getTime();
    // adhan has no height. A lower horizon brings sunrise forward by as much as it delays sunset.
    const delay = dip ? dusk - found.sunset.getTime() : 0;
    const sunrise = within(timeOf(found.sunrise) - delay, noon - HALF_DAY_MS, noon);
    const sunset = within(timeOf(found.sunset) + delay, noon, noon + HALF_DAY_MS);
    return {
      dawn: within(timeOf(found.fajr), noon - HALF_DAY_MS, sunrise || noon),
      sunrise,
      noon,
      asr: within(timeOf(found.asr), noon, noon + HALF_DAY_MS),
      sunset,
      dusk: method.maghribAngle ? within(dusk, sunset, noon + HALF_DAY_MS) : sunset,
      nightfall: within(timeOf(found.isha), sunset || noon, noon + HALF_DAY_MS),
    };
  };
}

/** About how many whole minutes the method's lower horizon adds to sunset, in any season. */
export function horizonDelay(
  { lat, elevation }: { lat: number; elevation: number },
  method: Method,
) {
  const minutesPerDegree = 4.3 / Math.cos(clamp(lat, -60, 60) * RADIANS);
  return Math.round((method.horizonDip?.(elevation) ?? 0) * minutesPerDegree);
}

/** When the sun would reach the same height, had its declination stood still since 00:00 UTC. */
function byAlmanac(time: number, noon: number, lat: number, day: number): number {
  const hourAngle = ((time - noon) / HALF_DAY_MS) * Math.PI;
  const place = lat * RADIANS;
  const moving = declinationOn(time / DAY_MS - 0.5) * RADIANS;
  const fixed = declinationOn(day - 0.5) * RADIANS;
  const height =
    Math.tan(place) * (Math.sin(moving) - Math.sin(fixed)) + Math.cos(moving) * Math.cos(hourAngle);
  return (
    noon + (Math.sign(hourAngle) * Math.acos(height / Math.cos(fixed)) * HALF_DAY_MS) / Math.PI
  );
}

/** The sun's declination in degrees at 12:00 UTC, by days since 1970. */
export function declinationOn(day: number): number {
  const elapsed = day - DAYS_TO_2000;
  const anomaly = (357.53 + 0.9856003 * elapsed) * RADIANS;
  const longitude = (280.46 + 0.9856474 * elapsed + 1.915 * Math.sin(anomaly)) * RADIANS;
  return Math.asin(Math.sin(AXIAL_TILT * RADIANS) * Math.sin(longitude)) / RADIANS;
}
