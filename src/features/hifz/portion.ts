import * as v from 'valibot';
import { isVerse, verseIndex, type VerseRange } from '../quran';
import { daySchema, idSchema, wholeNumber } from '../values';
import { LONGEST_INTERVAL } from './settings';

export const RATINGS = [1, 2, 3, 4] as const;

export type Rating = (typeof RATINGS)[number];

export const LEAST_EASE = 1.3;

type Ends = Record<'fromSurah' | 'fromAyah' | 'toSurah' | 'toAyah', number>;

export const versesOf = (ends: Ends): VerseRange => ({
  from: { surah: ends.fromSurah, ayah: ends.fromAyah },
  to: { surah: ends.toSurah, ayah: ends.toAyah },
});

export const runsForward = ({ from, to }: VerseRange): boolean =>
  isVerse(from) && isVerse(to) && verseIndex(from) <= verseIndex(to);

const intervalSchema = wholeNumber(1, LONGEST_INTERVAL);
const easeSchema = v.pipe(v.number(), v.finite(), v.minValue(LEAST_EASE));

export const portionSchema = v.pipe(
  v.object({
    id: idSchema,
    fromSurah: wholeNumber(1, 114),
    fromAyah: wholeNumber(1, 286),
    toSurah: wholeNumber(1, 114),
    toAyah: wholeNumber(1, 286),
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
