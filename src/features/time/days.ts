/** A calendar day as `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;

/** Milliseconds since 1970. */
export type Instant = number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const MINUTES_A_DAY = 1440;

/** Days since 1970-01-01. Day arithmetic goes through this count, which no zone affects. */
export const dayNumber = (day: Day): number =>
  Date.UTC(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8, 10)) / DAY_MS;

export const dayOfNumber = (count: number): Day =>
  new Date(count * DAY_MS).toISOString().slice(0, 10);

export const addDays = (day: Day, count: number): Day => dayOfNumber(dayNumber(day) + count);

export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = (day: Day): number => new Date(dayNumber(day) * DAY_MS).getUTCDay();

/** The first day of the month that lies `months` after the month of `day`. */
export const monthStart = (day: Day, months = 0): Day =>
  dayOfNumber(Date.UTC(+day.slice(0, 4), +day.slice(5, 7) - 1 + months) / DAY_MS);

export const isDay = (text: string): boolean =>
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
  (text.slice(8) <= '28' || addDays(text, 0) === text);

/** The days that the bundled zone rules cover. */
export const YEARS = { first: 2010, last: 2099 };
export const FIRST_DAY = `${YEARS.first}-01-01`;
export const LAST_DAY = `${YEARS.last}-12-31`;

export const isCovered = (day: Day): boolean => day >= FIRST_DAY && day <= LAST_DAY;
