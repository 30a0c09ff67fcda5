import { AppText } from '../../atoms/AppText';
import { clockOfMinutes, type Instant, type Zone } from '../../../features/time';
import { useClock } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';

/** Names the zone of the times, unless it is the phone's own. */
export function ZoneNote({ zone, at }: { zone: Zone; at: Instant }) {
  const { t } = useLocale();
  const isPhones = useClock((_, phone) => phone === zone);
  if (isPhones) return null;
  const offset = zone.offsetAt(at);
  return (
    <AppText variant="small" ink="muted" align="center">
      {t('prayer.inZone', {
        zone: zone.name.replace(/_/g, ' '),
        offset: `UTC${offset < 0 ? '−' : '+'}${clockOfMinutes(Math.abs(offset))}`,
      })}
    </AppText>
  );
}
