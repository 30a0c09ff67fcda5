import type { Point } from '../features/place/globe';

export type LocatorProblem = 'denied' | 'unavailable';

export interface Locator {
  /** Asks for the permission if it must, then for one position. It never rejects. */
  locate(): Promise<Point | LocatorProblem>;
}

/** In milliseconds. Without them, both systems wait for ever, and a phone takes a fix of any age. */
export const FIX_LIMITS = { timeout: 20_000, maximumAge: 60_000 };

const PERMISSION_DENIED = 1;

type Request = (
  onFix: (fix: { coords: { latitude: number; longitude: number } }) => void,
  onError: (error: { code: number }) => void,
) => void;

/** Phones and browsers share the callbacks and the error codes of the W3C's geolocation. */
export const fixFrom = (request: Request) =>
  new Promise<Point | LocatorProblem>(resolve =>
    request(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code }) => resolve(code === PERMISSION_DENIED ? 'denied' : 'unavailable'),
    ),
  );
