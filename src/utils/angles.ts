export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The same direction, from 0 up to 360. */
export const withinCircle = (degrees: number) => ((degrees % 360) + 360) % 360;

/** Degrees clockwise from north, of a direction with these eastward and northward parts. */
export const azimuthOf = (east: number, north: number) =>
  withinCircle((Math.atan2(east, north) * 180) / Math.PI);

/** The shorter way from one direction to another: positive is clockwise. */
export const turnBetween = (from: number, to: number) => withinCircle(to - from + 180) - 180;
