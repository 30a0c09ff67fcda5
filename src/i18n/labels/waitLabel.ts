import type { Locale } from '../locale';

/** A wait of `total` minutes, in words. */
export function waitLabel(t: Locale['t'], total: number): string {
  const hours = t('dates.wait.hours', { count: Math.floor(total / 60) });
  const minutes = t('dates.wait.minutes', { count: total % 60 });
  if (total < 60) return minutes;
  return total % 60 === 0 ? hours : t('dates.wait.both', { hours, minutes });
}
