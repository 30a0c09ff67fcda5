import type { Alert } from '../../features/alerts/alert';
import type { Occurrence } from '../../features/alerts/occurrences';
import { MINUTE_MS, type Zone } from '../../features/time';
import type { Locale } from '../locale';

type Whereabouts = { place: string; zone: Zone };

/** What a notification says. A prayer's names its place, which a traveller may have left. */
export function alertWords(
  alert: Occurrence,
  { t, format }: Locale,
  { place, zone }: Whereabouts,
): Pick<Alert, 'title' | 'body'> {
  const timeAndPlace = (at: number) =>
    t('alerts.says.adhan.body', { time: format.time(at, zone), place });
  switch (alert.kind) {
    case 'adhan':
      return {
        title: t('alerts.says.adhan.title', { prayer: t(`common.prayers.${alert.prayer}`) }),
        body: timeAndPlace(alert.at),
      };
    case 'before':
      return {
        title: t('alerts.says.before', {
          prayer: t(`common.prayers.${alert.prayer}`),
          count: alert.minutes,
        }),
        body: timeAndPlace(alert.at + alert.minutes * MINUTE_MS),
      };
    case 'fasting':
      return {
        title: t(`alerts.says.fasting.${alert.fast}`),
        body: t('alerts.says.fasting.body', { date: format.hijri(alert.date) }),
      };
    default:
      return {
        title: t(`alerts.says.${alert.kind}.title`),
        body: t(`alerts.says.${alert.kind}.body`),
      };
  }
}
