import { azimuthOf, toRadians } from '../../utils/angles';

/** In the device's axes: x to its right, y to its top, z out of its screen. */
export type Vector = { x: number; y: number; z: number };

/** The world's three directions as the device sees them. */
type Attitude = Record<'east' | 'north' | 'up', Vector>;

/** The sine of the tilt past which a device is being held up, and no longer out. */
const HELD_UP = 0.7;

const dot = (a: Vector, b: Vector) => a.x * b.x + a.y * b.y + a.z * b.z;

const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

const lengthOf = (vector: Vector) => Math.sqrt(dot(vector, vector));

export const scaled = ({ x, y, z }: Vector, by: number) => ({ x: x * by, y: y * by, z: z * by });

/** `share` of the way from one vector to another. */
export const blended = (from: Vector, to: Vector, share: number): Vector => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
  z: from.z + (to.z - from.z) * share,
});

/** A field outside the Earth's range of microtesla has a magnet or iron in it. */
export const isEarthsField = (field: Vector) => lengthOf(field) >= 20 && lengthOf(field) <= 70;

/** Null for samples that show no direction, as a sensor's first ones often do. */
export function attitudeOfField(field: Vector, skyward: Vector): Attitude | null {
  const up = scaled(skyward, 1 / lengthOf(skyward));
  const east = cross(field, up);
  return lengthOf(east) > 0 ? { east, north: cross(up, east), up } : null;
}

/** From a browser's angles: turns about z, then x, then y. */
export function attitudeOfAngles(alpha: number, beta: number, gamma: number): Attitude {
  const sin = (degrees: number) => Math.sin(toRadians(degrees));
  const cos = (degrees: number) => Math.cos(toRadians(degrees));
  const up = { x: -cos(beta) * sin(gamma), y: sin(beta), z: cos(beta) * cos(gamma) };
  const north = {
    x: sin(alpha) * cos(gamma) + cos(alpha) * sin(beta) * sin(gamma),
    y: cos(alpha) * cos(beta),
    z: sin(alpha) * sin(gamma) - cos(alpha) * sin(beta) * cos(gamma),
  };
  return { east: cross(north, up), north, up };
}

/**
 * The way that the user faces: where the screen's top points, or the device's back once it is held
 * up. `screenRotation` is 90 for a device that has been turned to the left into landscape.
 */
export function headingOf({ east, north, up }: Attitude, screenRotation: number): number {
  const turn = toRadians(screenRotation);
  const top = { x: Math.sin(turn), y: Math.cos(turn), z: 0 };
  const ahead = { ...top, z: -Math.max(0, dot(top, up) - HELD_UP) / (1 - HELD_UP) };
  return azimuthOf(dot(ahead, east), dot(ahead, north));
}
