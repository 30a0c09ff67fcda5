import { daysBetween, type Day } from '../../features/time';
import type { Locale } from '../locale';

/** A day, briefly. It has its year only if that is another. */
export function dayLabel({ t, format }: Locale, day: Day, today: Day): string {
  if (day === today) return t('dates.today');
  if (daysBetween(today, day) === 1) return t('dates.tomorrow');
  const year = day.slice(0, 4);
  const short = format.day(day, 'short');
  return today.startsWith(year) ? short : `${short} ${format.digits(year)}`;
}
