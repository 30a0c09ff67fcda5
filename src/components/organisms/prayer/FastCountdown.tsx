import type { RamadanFast } from '../../../features/prayer';
import type { Zone } from '../../../features/time';
import { useLocale } from '../../../hooks/useLocale';
import { AppText } from '../../atoms/AppText';
import { Column, Row } from '../../atoms/Flex';
import { Countdown } from './Countdown';

/** The wait for the end of suhoor or for iftar, over both times. It takes its card's inks. */
export function FastCountdown({ fast, zone }: { fast: RamadanFast; zone: Zone }) {
  const { t, format } = useLocale();
  return (
    <Column gap="xs">
      <AppText variant="overline" ink="accent">
        {t('prayer.ramadan.dayNumber', { number: fast.number })}
      </AppText>
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <AppText variant="section" ink="heading">
          {t(`prayer.ramadan.until.${fast.awaits}`)}
        </AppText>
        <Countdown until={fast[fast.awaits]} />
      </Row>
      <AppText variant="small" ink="muted">
        {t('prayer.ramadan.bothTimes', {
          suhoor: format.time(fast.suhoor, zone),
          iftar: format.time(fast.iftar, zone),
        })}
      </AppText>
    </Column>
  );
}
