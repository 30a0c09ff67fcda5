import type { Instant } from '../time';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type Prayer = (typeof PRAYERS)[number];

/** The prayers and sunrise, in the order of the day. */
export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type TimeName = (typeof TIME_NAMES)[number];

export type SixTimes<T = Instant> = Record<TimeName, T>;

export const sixTimes = <T>(valueOf: (name: TimeName, index: number) => T): SixTimes<T> => ({
  fajr: valueOf('fajr', 0),
  sunrise: valueOf('sunrise', 1),
  dhuhr: valueOf('dhuhr', 2),
  asr: valueOf('asr', 3),
  maghrib: valueOf('maghrib', 4),
  isha: valueOf('isha', 5),
});

export const areInOrder = ({ fajr, sunrise, dhuhr, asr, maghrib, isha }: SixTimes): boolean =>
  fajr < sunrise && sunrise < dhuhr && dhuhr < asr && asr < maghrib && maghrib < isha;
