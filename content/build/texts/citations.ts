import * as v from 'valibot';
import { BOOKS, GRADES, TWO_SAHIHS } from '../../../src/features/texts';
import { wholeNumber } from '../../../src/features/values';

const position = wholeNumber(1, 286);

export const quranCitationSchema = v.strictObject({
  surah: wholeNumber(1, 114),
  ayah: position,
  toAyah: v.optional(position),
  fromWord: v.optional(position),
  toWord: v.optional(position),
});

export const anyGradeCitationSchema = v.pipe(
  v.strictObject({
    book: v.picklist(BOOKS),
    number: wholeNumber(1, 30_000),
    volume: v.optional(wholeNumber(1, 50)),
    grade: v.optional(v.picklist(GRADES)),
  }),
  v.check(
    ({ book, grade }) => TWO_SAHIHS.some(sahih => sahih === book) === !grade,
    'Every book but Bukhari and Muslim needs a grade, and those two take none',
  ),
);

export const hadithCitationSchema = v.pipe(
  anyGradeCitationSchema,
  v.check(({ grade }) => grade !== 'daif', 'A weak narration is not accepted'),
);

export const citationSchema = v.union([quranCitationSchema, hadithCitationSchema]);
