import { dayAt } from '../features/time';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

/** Writes stored moments on the phone's clock. */
export function useMomentFormat() {
  const { t, format } = useLocale();
  const zone = useServices().clock.zone();
  const day = (moment: string) => format.day(dayAt(Date.parse(moment), zone));

  return {
    day,
    dayAndTime: (moment: string) =>
      t('backup.moment', { day: day(moment), time: format.time(Date.parse(moment), zone) }),
  };
}
