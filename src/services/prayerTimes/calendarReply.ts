import * as v from 'valibot';
import { sixTimes, type TimeName } from '../../features/prayer';
import type { OnlineDay } from '../../features/prayer/refinement';
import { DAY_MS, instantAt, minutesOfClock, type Day, type Zone } from '../../features/time';
import { daySchema, momentOf } from '../../features/values';

const FIELDS = ['Fajr', 'Sunrise', 'Dhuhr', 'Asr', 'Maghrib', 'Isha'] as const;
const EVENING: TimeName[] = ['maghrib', 'isha'];

/** The service writes dates day first. Reversing the parts converts either way. */
export const reversedDate = (date: string) => date.split('-').reverse().join('-');

const replySchema = v.object({
  data: v.array(
    v.object({
      date: v.object({
        gregorian: v.object({ date: v.pipe(v.string(), v.transform(reversedDate), daySchema) }),
      }),
      timings: v.object(v.entriesFromList(FIELDS, v.string())),
    }),
  ),
});

/** A time is an ISO datetime, or "06:38 (MST)", or dashes where there is none. */
function instantOf(text: string, day: Day, zone: Zone): number {
  if (/^([01]\d|2[0-3]):[0-5]\d( |$)/.test(text))
    return instantAt(day, minutesOfClock(text.slice(0, 5)), zone);
  return /^[\d-]{10}T[\d:.]+(Z|[+-]\d\d:\d\d)$/.test(text) ? Date.parse(text) : NaN;
}

/** Throws unless the reply is a calendar. */
export function readCalendar(reply: unknown, zone: Zone): OnlineDay[] {
  return v.parse(replySchema, reply).data.map(({ date: { gregorian }, timings }) => {
    const noon = instantOf(timings.Dhuhr, gregorian.date, zone);
    const times = sixTimes((name, index) => {
      const at = instantOf(timings[FIELDS[index]!], gregorian.date, zone);
      if (Number.isNaN(at)) return null;
      // A time after midnight comes with its row's date, and so a day early.
      return momentOf(EVENING.includes(name) && at < noon ? at + DAY_MS : at);
    });
    return { date: gregorian.date, ...times };
  });
}
