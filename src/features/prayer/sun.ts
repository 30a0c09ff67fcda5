import { CalculationParameters, Coordinates, PrayerTimes, Rounding } from 'adhan';
import { toRadians } from '../../utils/angles';
import { clamp } from '../../utils/numbers';
import { DAY_MS } from '../time';
import { ishaAngleOf, LEVEL_HORIZON, type AsrSchool, type Method } from './methods';
import { dailyArc, sunDeclinationAt, HALF_DAY_MS, heightForShadow } from './solarGeometry';

type SunEvent = 'dawn' | 'sunrise' | 'noon' | 'asr' | 'sunset' | 'dusk' | 'nightfall';

/** The unrounded instants of one solar day. What does not happen on that day is NaN. */
export type SunDay = Record<SunEvent, number>;

type Observer = { lat: number; lng: number; elevation: number; asrSchool: AsrSchool };

/** adhan always bounds twilight by a share of the night. A whole night's share bounds nothing. */
class UnboundedTwilight extends CalculationParameters {
  override nightPortions() {
    return { fajr: 1, isha: 1 };
  }
}

const within = (time: number, from: number, to: number) => (time > from && time < to ? time : NaN);

const dipFor = ({ elevation }: Observer, method: Method) => method.horizonDip?.(elevation) ?? 0;

/** When the sun would reach the same height, had its declination stood still since 00:00 UTC. */
function byAlmanac(time: number, noon: number, lat: number, day: number): number {
  const fromNoon = within(time - noon, -HALF_DAY_MS, HALF_DAY_MS);
  const height = dailyArc(lat, sunDeclinationAt(time)).heightAt(fromNoon);
  return noon + Math.sign(fromNoon) * dailyArc(lat, sunDeclinationAt(day * DAY_MS)).timeTo(height);
}

/** Gives the sun's course along the observer's meridian, by latitude and by days since 1970. */
export function sunAlong(observer: Observer, method: Method) {
  const dip = dipFor(observer, method);
  const parameters = new UnboundedTwilight(
    method.isSeasonal ? 'MoonsightingCommittee' : 'Other',
    method.fajrAngle,
    ishaAngleOf(method),
    0,
    method.maghribAngle ?? (dip && LEVEL_HORIZON + dip),
  );
  parameters.madhab = observer.asrSchool;
  parameters.rounding = Rounding.None;
  // On the date line itself, adhan may answer for the day on its other side.
  const meridian = clamp(observer.lng, -179.9999, 179.9999);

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
      dawn: within(timeOf(found.fajr), noon - HALF_DAY_MS, sunrise),
      sunrise,
      noon,
      asr: within(timeOf(found.asr), noon, sunset),
      sunset,
      dusk: method.maghribAngle ? within(dusk, sunset, noon + HALF_DAY_MS) : sunset,
      nightfall: within(timeOf(found.isha), sunset, noon + HALF_DAY_MS),
    };
  };
}

/** What the sun truly does in polar day or night, where adhan's answers can be days out. */
export function polarSun(observer: Observer, method: Method, noon: number): SunDay {
  const { lat, asrSchool } = observer;
  const declination = sunDeclinationAt(noon);
  const { timeTo } = dailyArc(lat, declination);
  const toSunset = timeTo(-LEVEL_HORIZON - dipFor(observer, method));
  return {
    dawn: noon - timeTo(-method.fajrAngle),
    sunrise: noon - toSunset,
    noon,
    asr: noon + timeTo(heightForShadow(asrSchool === 'hanafi' ? 2 : 1, lat, declination)),
    sunset: noon + toSunset,
    dusk: noon + (method.maghribAngle ? timeTo(-method.maghribAngle) : toSunset),
    nightfall: noon + timeTo(-ishaAngleOf(method)),
  };
}

/** About how many whole minutes the method's lower horizon adds to sunset, in any season. */
export function horizonDelay(observer: Observer, method: Method): number {
  const minutesPerDegree = 4.3 / Math.cos(toRadians(clamp(observer.lat, -60, 60)));
  return Math.round(dipFor(observer, method) * minutesPerDegree);
}
