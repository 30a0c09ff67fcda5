import * as v from 'valibot';
import { runsForward, type VerseRange } from '../quran';
import { daySchema, idSchema, VERSE_FIELDS, wholeNumber } from '../values';
import { LONGEST_INTERVAL } from './settings';

export const RATINGS = [1, 2, 3, 4] as const;

export type Rating = (typeof RATINGS)[number];

export const LEAST_EASE = 1.3;

type Ends = Record<'fromSurah' | 'fromAyah' | 'toSurah' | 'toAyah', number>;

export const versesOf = (ends: Ends): VerseRange => ({
  from: { surah: ends.fromSurah, ayah: ends.fromAyah },
  to: { surah: ends.toSurah, ayah: ends.toAyah },
});

const intervalSchema = wholeNumber(1, LONGEST_INTERVAL);
const easeSchema = v.pipe(v.number(), v.finite(), v.minValue(LEAST_EASE));

export const portionSchema = v.pipe(
  v.object({
    id: idSchema,
    fromSurah: VERSE_FIELDS.surah,
    fromAyah: VERSE_FIELDS.ayah,
    toSurah: VERSE_FIELDS.surah,
    toAyah: VERSE_FIELDS.ayah,
    intervalDays: intervalSchema,
    ease: easeSchema,
    dueDate: daySchema,
    lastRating: v.nullable(v.picklist(RATINGS)),
    /** The day of the last rating and what it started from, so that another can replace it. */
    ratedOn: v.nullable(daySchema),
    intervalBefore: intervalSchema,
    easeBefore: easeSchema,
  }),
  v.check(portion => runsForward(versesOf(portion))),
);

export type Portion = v.InferOutput<typeof portionSchema>;
