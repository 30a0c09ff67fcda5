import { addDays, dayAt, MINUTE_MS, type Day, type Instant } from '../time';
import { TIME_NAMES, type TimeName } from './prayers';
import type { Timetable } from './timetable';

type Turn = { name: TimeName; day: Day; at: Instant };

/** The last of the six times to have come, and the prayer that comes next. */
export type Period = { last: Turn; next: Turn };

export function periodAt(timetable: Timetable, now: Instant): Period {
  const today = dayAt(now, timetable.zone);
  const turns = [addDays(today, -1), today, addDays(today, 1)].flatMap(day => {
    const times = timetable.on(day);
    return TIME_NAMES.map(name => ({ name, day, at: times[name] }));
  });
  return {
    last: turns.filter(({ at }) => at <= now).pop()!,
    next: turns.find(({ name, at }) => at > now && name !== 'sunrise')!,
  };
}

/** From Maghrib to Fajr, the day whose night it is: a night comes before its day. Otherwise null. */
export const nightOf = ({ last }: Period): Day | null =>
  last.name === 'maghrib' || last.name === 'isha' ? addDays(last.day, 1) : null;

/** When the last third begins, of the night that runs from a day's Maghrib to the next Fajr. */
export function lastThirdAfter(timetable: Timetable, day: Day): Instant {
  const { maghrib } = timetable.on(day);
  const night = timetable.on(addDays(day, 1)).fajr - maghrib;
  return maghrib + Math.ceil((2 * night) / 3 / MINUTE_MS) * MINUTE_MS;
}
