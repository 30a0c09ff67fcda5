import * as v from 'valibot';
import { isDay } from './time/days';

export const LANGUAGES = ['en', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Bilingual = Record<Language, string>;

export const wholeNumber = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** The fields of a stored verse. Check the pair with `isVerse`. */
export const VERSE_FIELDS = { surah: wholeNumber(1, 114), ayah: wholeNumber(1, 286) };

export const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(100));

export const daySchema = v.pipe(v.string(), v.check(isDay));

/** A stored moment, as `toISOString` writes it, so that moments sort as text. */
export const momentSchema = v.pipe(
  v.string(),
  v.regex(/^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/),
  v.check(moment => isDay(moment.slice(0, 10))),
);

export const momentOf = (instant: number): string => new Date(instant).toISOString();

export const clockTimeSchema = v.pipe(v.string(), v.isoTime());

/** Declares a setting: what it may hold, and what it holds until the user changes it. */
export const setting = <Schema extends v.GenericSchema>(
  schema: Schema,
  initial: v.InferOutput<Schema>,
) => ({ schema, initial });
