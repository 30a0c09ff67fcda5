import { isCovered } from '../../../features/time';
import { useToday } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { Notice } from '../../molecules/Notice';

/** A phone whose battery ran flat can wake in 1970, and would show that day's times as today's. */
export function ClockNotice() {
  const { t, format } = useLocale();
  const today = useToday();
  if (isCovered(today)) return null;
  return (
    <Notice
      tone="danger"
      title={t('prayer.wrongClock.title')}
      message={t('prayer.wrongClock.message', { day: format.day(today) })}
    />
  );
}
