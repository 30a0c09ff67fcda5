import * as v from 'valibot';
import { PAGES } from '../quran/divisions';
import { daySchema, idSchema, wholeNumber } from '../values';

/** How long a new plan may be. Moving its end date later may take it past the longest. */
export const PLAN_DAYS = { min: 7, max: 365 };

export const pagesInPlan = ({ startPage }: { startPage: number }): number =>
  PAGES.count - startPage + 1;

export const khatmaSchema = v.pipe(
  v.object({
    id: idSchema,
    startPage: wholeNumber(1, PAGES.count),
    startDate: daySchema,
    days: wholeNumber(1, 100_000),
    pagesRead: wholeNumber(0, PAGES.count),
    status: v.picklist(['active', 'done', 'abandoned']),
    /** The last day with a mark, and what had been read when it began. They fix that day's range. */
    markedOn: v.nullable(daySchema),
    pagesBefore: wholeNumber(0, PAGES.count),
    endedOn: v.nullable(daySchema),
  }),
  v.check(
    khatma =>
      khatma.pagesBefore <= khatma.pagesRead &&
      (khatma.status === 'active') === (khatma.endedOn === null) &&
      (khatma.status === 'done'
        ? khatma.pagesRead === pagesInPlan(khatma)
        : khatma.pagesRead < pagesInPlan(khatma)),
  ),
);

export type Khatma = v.InferOutput<typeof khatmaSchema>;

export type KhatmaPlan = Pick<Khatma, 'startPage' | 'startDate' | 'days'>;
