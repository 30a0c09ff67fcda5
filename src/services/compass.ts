import type { Unsubscribe } from '../utils/signal';

/** The way that the user faces, in degrees from magnetic north, whatever the tilt or rotation. */
export type CompassReading = { magneticHeading: number; isReliable: boolean };

export interface Compass {
  /** Runs the sensors until the returned function is called. */
  watch(listener: (reading: CompassReading | 'missing') => void): Unsubscribe;
}

export const COMPASS_INTERVAL_MS = 50;
