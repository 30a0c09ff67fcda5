import { clamp } from '../../utils/numbers';
import { addDays, daysBetween, type Day } from '../time/days';
import { pagesInPlan, type Khatma, type KhatmaPlan } from './khatma';

export const endDateOf = ({ startDate, days }: KhatmaPlan): Day => addDays(startDate, days - 1);

export const beginKhatma = (id: string, plan: KhatmaPlan): Khatma => ({
  id,
  ...plan,
  pagesRead: 0,
  status: 'active',
  markedOn: null,
  pagesBefore: 0,
  endedOn: null,
});

/** What a new plan asks on its first day. No later day asks more, unless one is missed. */
export const plannedPagesADay = (plan: KhatmaPlan): number =>
  Math.ceil(pagesInPlan(plan) / plan.days);

/** One day's reading. Before the plan starts it is the first day's; once overdue, all that is left. */
export type Share = {
  phase: 'waiting' | 'reading' | 'met' | 'overdue';
  firstPage: number;
  lastPage: number;
  pages: number;
  /** The first page not yet read, which lies past `lastPage` once the day is met. */
  nextPage: number;
  daysLeft: number;
};

const readBefore = (khatma: Khatma, day: Day) =>
  khatma.markedOn === day ? khatma.pagesBefore : khatma.pagesRead;

export function shareOn(khatma: Khatma, day: Day): Share {
  const daysLeft = clamp(daysBetween(day, endDateOf(khatma)) + 1, 0, khatma.days);
  const before = readBefore(khatma, day);
  const pages = Math.ceil((pagesInPlan(khatma) - before) / Math.max(1, daysLeft));
  const progress = khatma.pagesRead >= before + pages ? 'met' : 'reading';
  return {
    phase: day < khatma.startDate ? 'waiting' : daysLeft === 0 ? 'overdue' : progress,
    firstPage: khatma.startPage + before,
    lastPage: khatma.startPage + before + pages - 1,
    pages,
    nextPage: khatma.startPage + khatma.pagesRead,
    daysLeft,
  };
}

/** Makes `page` the last one read. It may be short of the day's share, past it, or a correction. */
export function readUpTo(khatma: Khatma, page: number, day: Day): Khatma {
  const pagesRead = clamp(page - khatma.startPage + 1, 0, pagesInPlan(khatma));
  const isDone = pagesRead === pagesInPlan(khatma);
  return {
    ...khatma,
    pagesRead,
    markedOn: day,
    pagesBefore: Math.min(readBefore(khatma, day), pagesRead),
    status: isDone ? 'done' : 'active',
    endedOn: isDone ? day : null,
  };
}

export const abandoned = (khatma: Khatma, day: Day): Khatma => ({
  ...khatma,
  status: 'abandoned',
  endedOn: day,
});

export const endingOn = (khatma: Khatma, endDate: Day): Khatma => ({
  ...khatma,
  days: Math.max(1, daysBetween(khatma.startDate, endDate) + 1),
});

/** When the rest would be read, from `day` on, at the plan's own pace. */
export function endAtPlannedPace(khatma: Khatma, day: Day): Day {
  const pagesLeft = pagesInPlan(khatma) - readBefore(khatma, day);
  return addDays(day, Math.ceil(pagesLeft / plannedPagesADay(khatma)) - 1);
}

/** In whole hundredths, rounded down so that only a finished khatma shows 100%. */
export const fractionRead = (khatma: Khatma): number =>
  Math.floor((khatma.pagesRead * 100) / pagesInPlan(khatma)) / 100;
