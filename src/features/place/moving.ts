import { suggestedMethod } from '../prayer/suggestedMethod';
import type { Settings } from '../settings';
import { bundledZone, isZoneName, type Instant, type Zone } from '../time';
import type { Place } from './settings';

/**
 * What changes with the place. The method follows the country unless the user had chosen another
 * than the usual one; in a country that they have left before, it is `methodLeftWith`. A school is a
 * person's own, so only their first place suggests it.
 */
export function settingsOnMoving(before: Settings, place: Place, methodLeftWith?: number) {
  const usual = suggestedMethod(before.place?.country ?? null);
  const suggested = suggestedMethod(place.country);
  const isFirst = !before.place || !before.onboarded;
  return {
    place,
    method: before.method === usual.method ? (methodLeftWith ?? suggested.method) : before.method,
    asrSchool:
      isFirst && before.asrSchool === usual.asrSchool ? suggested.asrSchool : before.asrSchool,
  };
}

/** True if the phone has entered a zone that is not the place's since the user was last asked. */
export const hasTravelled = ({ place, lastPhoneZone }: Settings, phoneZone: string): boolean =>
  !!place && !!lastPhoneZone && phoneZone !== lastPhoneZone && phoneZone !== place.timezone;

const HALF_DAY_MINUTES = 720;

/** True if the phone's clock has leapt half a day or more, as it does westward over the date line. */
export const hasLostDay = (
  { lastPhoneZone: left }: Settings,
  phoneZone: Zone,
  now: Instant,
): boolean =>
  !!left &&
  isZoneName(left) &&
  phoneZone.offsetAt(now) - bundledZone(left).offsetAt(now) >= HALF_DAY_MINUTES;
