import * as v from 'valibot';
import { toRadians } from '../../../utils/angles';
import { range } from '../../../utils/numbers';
import { addDays, daysBetween, twoDigits, type Day } from '../../time';
import { daySchema } from '../../values';
import { PRAYERS, sixTimes, TIME_NAMES, type SixTimes } from '../prayers';

/** Minutes after the day's midnight, so a late Isha passes 1440. A sunrise not given is NaN. */
export type MosqueDay = { day: Day; minutes: SixTimes<number> };

type Site = { lat: number; lng: number; timezone: string };

const TIME_WIDTH = 4;
const DAY_WIDTH = TIME_WIDTH * TIME_NAMES.length;
/** About 55 km, over which the sun's times differ by two or three minutes. */
const REACH_DEGREES = 0.5;

export const mosqueTableSchema = v.object({
  fileName: v.string(),
  /** Where the user was when they imported it. */
  site: v.object({ lat: v.number(), lng: v.number(), timezone: v.string() }),
  first: daySchema,
  /** `HHmm` six times for each day from `first`, with dashes for what is not given. */
  times: v.pipe(
    v.string(),
    v.check(text => text.length % DAY_WIDTH === 0 && !/[^\d-]/.test(text)),
  ),
});

export type MosqueTable = v.InferOutput<typeof mosqueTableSchema>;

const packTime = (minutes: number) =>
  minutes >= 0 ? twoDigits(Math.floor(minutes / 60)) + twoDigits(minutes % 60) : '----';

/** Of two entries for one day, the later stands. */
export function packMosqueDays(days: MosqueDay[]): Pick<MosqueTable, 'first' | 'times'> {
  const byDay = new Map(days.map(({ day, minutes }) => [day, minutes]));
  const dates = [...byDay.keys()].sort();
  const first = dates[0]!;
  const times = range(0, daysBetween(first, dates.at(-1)!)).flatMap(count => {
    const minutes = byDay.get(addDays(first, count));
    return TIME_NAMES.map(name => packTime(minutes?.[name] ?? NaN));
  });
  return { first, times: times.join('') };
}

export function mosqueMinutes({ first, times }: MosqueTable, day: Day): SixTimes<number> | null {
  const start = daysBetween(first, day) * DAY_WIDTH;
  if (start < 0 || start >= times.length) return null;
  const minutes = sixTimes((_, index) => {
    const at = start + index * TIME_WIDTH;
    return +times.slice(at, at + 2) * 60 + +times.slice(at + 2, at + TIME_WIDTH);
  });
  return PRAYERS.every(prayer => minutes[prayer] >= 0) ? minutes : null;
}

export const mosqueDays = (table: MosqueTable): MosqueDay[] =>
  range(0, table.times.length / DAY_WIDTH - 1).flatMap(count => {
    const day = addDays(table.first, count);
    const minutes = mosqueMinutes(table, day);
    return minutes ? [{ day, minutes }] : [];
  });

/** A mosque's times are wrong for a user who has travelled, so they hold only near its site. */
export function holdsAt({ site }: MosqueTable, place: Site): boolean {
  const east = (place.lng - site.lng) * Math.cos(toRadians(site.lat));

  return (
    place.timezone === site.timezone && Math.hypot(place.lat - site.lat, east) <= REACH_DEGREES
  );
}

export const siteOf = ({ lat, lng, timezone }: Site): Site => ({ lat, lng, timezone });
