import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';
import { clamp } from '../../utils/numbers';
import type { Point } from '../place/globe';
import { dayNumber, type Day } from '../time';

/** The field drifts steadily enough to be followed this long past the model's end. */
const YEARS_EXTRAPOLATED = 10;

export const decimalYearOf = (day: Day) => 1970 + dayNumber(day) / 365.2425;

/** Degrees by which magnetic north lies east of true north, by the World Magnetic Model. */
export const declinationAt = (
  { lat, lng, elevation }: Point & { elevation: number },
  year: number,
) =>
  magvar(
    lat,
    lng,
    elevation / 1000,
    clamp(year, MODEL_EPOCH, MODEL_VALID_UNTIL + YEARS_EXTRAPOLATED),
  );

export const isDeclinationEstimated = (year: number) => year >= MODEL_VALID_UNTIL;
