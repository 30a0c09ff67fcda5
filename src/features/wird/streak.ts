import * as v from 'valibot';
import { addDays, type Day } from '../time/days';
import { daySchema, wholeNumber } from '../values';
import { activityKey, type Activity } from './wird';

export const wirdDaySchema = v.object({
  date: daySchema,
  /** The keys of the activities that were done. */
  done: v.array(v.pipe(v.string(), v.maxLength(200))),
  /** The length of the streak that this day ended with: 0 if its list was not finished. */
  run: wholeNumber(0, 100_000),
});

type WirdDay = v.InferOutput<typeof wirdDaySchema>;

const recordOf = (days: WirdDay[], date: Day): WirdDay =>
  days.find(day => day.date === date) ?? { date, done: [], run: 0 };

export const doneOn = (days: WirdDay[], date: Day): string[] => recordOf(days, date).done;

export const runOn = (days: WirdDay[], date: Day): number => recordOf(days, date).run;

/**
 * The records to store once today's list or ticks have changed. `days` are those from yesterday on,
 * in order. Later ones exist after a flight over the date line, or with a clock set back: then today
 * has ended once already, and only taking a tick away can undo it.
 */
export function settleDay(
  days: WirdDay[],
  today: Day,
  list: Activity[],
  done: string[],
): WirdDay[] {
  const before = recordOf(days, today);
  const later = days.filter(day => day.date > today);
  const isAllDone = list.length > 0 && list.every(item => done.includes(activityKey(item)));
  const endedComplete = later.length > 0 && before.run > 0 && done.length >= before.done.length;
  const run = isAllDone || endedComplete ? runOn(days, addDays(today, -1)) + 1 : 0;

  const settled = [{ date: today, done, run }];
  for (const day of later) {
    const last = settled.at(-1)!;
    if (day.run === 0 || day.date !== addDays(last.date, 1)) break;
    settled.push({ ...day, run: last.run + 1 });
  }
  return settled;
}

/** Yesterday's record if travel cut that day short: it carries the streak on, and adds nothing. */
export function bridgedYesterday(days: WirdDay[], today: Day): WirdDay {
  const yesterday = recordOf(days, addDays(today, -1));
  return { ...yesterday, run: yesterday.run || runOn(days, addDays(today, -2)) };
}

/** The streak that reaches today, or yesterday while today can still be finished. */
export function currentStreak(days: WirdDay[], today: Day): number {
  let end = addDays(today, -1);
  while (runOn(days, addDays(end, 1)) > 0) end = addDays(end, 1);
  return runOn(days, end);
}
