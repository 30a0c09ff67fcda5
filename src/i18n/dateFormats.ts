import type { TFunction } from 'i18next';
import type { HijriDate } from '../features/calendar/hijri';
import {
  clockOfMinutes,
  minutesAt,
  twoDigits,
  weekdayOf,
  type Day,
  type Instant,
  type Zone,
} from '../features/time';

type NameList =
  'weekdays' | 'shortWeekdays' | 'months' | 'shortMonths' | 'hijriMonths' | 'hijriMonthsAfterDay';

/** short: 7 Jan. medium: 7 January 2027. weekday: Thursday 7 January. full: with the year too. */
type DayStyle = 'short' | 'medium' | 'weekday' | 'full' | 'monthYear';

export function dateFormats(t: TFunction, digits: (text: string) => string, hourCycle: 12 | 24) {
  const namesOf = (list: NameList) => t(`dates.${list}`).split('|');
  const weekdays = { long: namesOf('weekdays'), short: namesOf('shortWeekdays') };
  const months = { long: namesOf('months'), short: namesOf('shortMonths') };
  const hijriMonths = { alone: namesOf('hijriMonths'), afterDay: namesOf('hijriMonthsAfterDay') };
  const halves = [t('dates.am'), t('dates.pm')];
  const clockTexts: string[] = [];

  /** `index` is 0 for Sunday. */
  const weekday = (index: number, length: 'long' | 'short' = 'long') => weekdays[length][index]!;
  const month = (number: number, length: 'long' | 'short' = 'long') => months[length][number - 1]!;
  const hijriMonth = (number: number) => hijriMonths.alone[number - 1]!;

  function writeClock(minutes: number): string {
    if (hourCycle === 24) return clockOfMinutes(minutes);
    const hour = Math.floor(minutes / 60);
    return `${hour % 12 || 12}:${twoDigits(minutes % 60)}\u00a0${halves[hour < 12 ? 0 : 1]}`;
  }
  /** A time of day, from minutes after midnight. */
  const clock = (minutes: number) => (clockTexts[minutes] ??= digits(writeClock(minutes)));

  return {
    weekday,
    month,
    hijriMonth,
    clock,
    time: (instant: Instant, zone: Zone) => clock(minutesAt(instant, zone)),
    day: (day: Day, style: DayStyle = 'medium'): string =>
      t(`dates.${style}`, {
        weekday: weekday(weekdayOf(day)),
        day: +day.slice(8),
        month: month(+day.slice(5, 7), style === 'short' ? 'short' : 'long'),
        year: +day.slice(0, 4),
      }),
    hijri: (date: HijriDate): string =>
      t('dates.hijri', { ...date, month: hijriMonths.afterDay[date.month - 1] }),
    utcOffset: (minutes: number): string =>
      t('dates.utcOffset', {
        offset: (minutes < 0 ? '−' : '+') + digits(clockOfMinutes(Math.abs(minutes))),
      }),
    /** 1:02:03, or 2:03 under an hour. */
    duration(seconds: number) {
      const whole = Math.max(0, Math.floor(seconds));
      const hours = Math.floor(whole / 3600);
      const minutes = Math.floor(whole / 60) % 60;
      const start = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
      return digits(`${start}:${twoDigits(whole % 60)}`);
    },
  };
}
