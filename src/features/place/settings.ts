import * as v from 'valibot';
import { isZoneName } from '../time';
import { setting } from '../values';

const between = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const ELEVATION = { min: -500, max: 9000 };

const placeSchema = v.object({
  lat: between(-90, 90),
  lng: between(-180, 180),
  /** Metres above the sea. */
  elevation: between(ELEVATION.min, ELEVATION.max),
  timezone: v.pipe(v.string(), v.check(isZoneName)),
  /** Null where no city is near: the coordinates are shown instead. */
  cityName: v.nullable(v.object({ en: v.string(), ar: v.string() })),
  /** ISO 3166 two-letter code. */
  country: v.nullable(v.string()),
  origin: v.picklist(['gps', 'manual']),
});

export type Place = v.InferOutput<typeof placeSchema>;

export const PLACE_SETTINGS = {
  place: setting(v.nullable(placeSchema), null),
  /** The phone's zone when the place was last chosen or kept. Another one means a journey. */
  lastPhoneZone: setting(v.nullable(v.string()), null),
};
