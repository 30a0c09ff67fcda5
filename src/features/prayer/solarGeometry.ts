import { toRadians } from '../../utils/angles';
import { DAY_MS } from '../time';

export const HALF_DAY_MS = DAY_MS / 2;
export const AXIAL_TILT = 23.44;

const RADIANS = toRadians(1);
const NOON_OF_2000 = Date.UTC(2000, 0, 1, 12);

/** The sun's declination in degrees. */
export function sunDeclinationAt(instant: number): number {
  const days = (instant - NOON_OF_2000) / DAY_MS;
  const anomaly = (357.53 + 0.9856003 * days) * RADIANS;
  const longitude = (280.46 + 0.9856474 * days + 1.915 * Math.sin(anomaly)) * RADIANS;
  return Math.asin(Math.sin(AXIAL_TILT * RADIANS) * Math.sin(longitude)) / RADIANS;
}

/** Converts between the sun's height in degrees and milliseconds from noon, at one declination. */
export function dailyArc(lat: number, declination: number) {
  const middle = Math.sin(lat * RADIANS) * Math.sin(declination * RADIANS);
  const swing = Math.cos(lat * RADIANS) * Math.cos(declination * RADIANS);
  return {
    heightAt: (fromNoon: number) =>
      Math.asin(middle + swing * Math.cos((fromNoon / HALF_DAY_MS) * Math.PI)) / RADIANS,
    /** NaN for a height that the sun does not pass. */
    timeTo: (height: number) =>
      (Math.acos((Math.sin(height * RADIANS) - middle) / swing) / Math.PI) * HALF_DAY_MS,
  };
}

/** The sun's height once a shadow has grown by so many lengths. NaN if there is none at noon. */
export function heightForShadow(lengths: number, lat: number, declination: number): number {
  const fromZenith = Math.abs(lat - declination);
  return fromZenith < 90
    ? Math.atan(1 / (lengths + Math.tan(fromZenith * RADIANS))) / RADIANS
    : NaN;
}
