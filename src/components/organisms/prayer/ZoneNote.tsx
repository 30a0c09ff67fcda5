import type { Instant, Zone } from '../../../features/time';
import { useClock } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { usePlaceName } from '../../../hooks/usePlaceName';
import { zoneTitle } from '../../../i18n/labels/placeName';
import { AppText } from '../../atoms/AppText';

/** Names the zone of the times, unless it is the phone's own. */
export function ZoneNote({ zone, at }: { zone: Zone; at: Instant }) {
  const { t, format } = useLocale();
  const place = usePlaceName();
  const isPhones = useClock((_, phone) => phone === zone);
  if (isPhones) return null;
  return (
    <AppText variant="small" ink="muted" align="center">
      {t('prayer.inZone', {
        place,
        zone: zoneTitle(zone.name),
        offset: format.utcOffset(zone.offsetAt(at)),
      })}
    </AppText>
  );
}
