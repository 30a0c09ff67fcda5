import { azimuthOf, toRadians } from '../../utils/angles';

export type Point = { lat: number; lng: number };

const EARTH_RADIUS_KM = 6371;

export const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);

/** By the haversine formula. */
export function kilometresBetween(from: Point, to: Point): number {
  const haversine = (degrees: number) => Math.sin(toRadians(degrees) / 2) ** 2;
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const sum = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, sum)));
}

/** The direction in which the great circle sets out, in degrees from true north. */
export function bearingBetween(from: Point, to: Point): number {
  const start = toRadians(from.lat);
  const end = toRadians(to.lat);
  const across = toRadians(to.lng - from.lng);
  return azimuthOf(
    Math.sin(across) * Math.cos(end),
    Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(across),
  );
}
