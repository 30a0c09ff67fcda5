import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Flex';
import { Tag } from '../../components/atoms/Tag';
import { HeroCard } from '../../components/molecules/HeroCard';
import { LoadingBars } from '../../components/molecules/Loaded';
import { wantsAlerts } from '../../features/alerts/wishes';
import { dayAt, type Instant } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { isPermitted } from '../../services/scheduler';
import { useAlertStatus } from '../../store/alertStatusStore';
import { refreshAlerts } from '../../store/refreshAlerts';
import { useSettings } from '../../store/settingsStore';
import { showToast } from '../../store/toastStore';

/** Long enough to lock the phone, and so to see what a real alert will do. */
const TEST_DELAY_MS = 6000;

export function AlertStatusCard() {
  const { t, format } = useLocale();
  const services = useServices();
  const { clock, scheduler } = services;
  const { obstacles, reach, hasFailed, isRefreshing } = useAlertStatus();
  const isWanted = useSettings(wantsAlerts);
  if (!obstacles) return !hasFailed && <LoadingBars />;

  const withSome = obstacles.length > 0 ? 'limited' : 'ready';
  const withNone = isRefreshing && isPermitted(obstacles) ? 'busy' : 'blocked';
  const state = !isWanted ? 'none' : reach ? withSome : withNone;
  const moment = (at: Instant) => ({
    day: format.day(dayAt(at, clock.zone()), 'weekday'),
    time: format.time(at, clock.zone()),
  });
  const notes = [
    !isWanted && t('alerts.status.noneHint'),
    scheduler.onlyWhileOpen && t('alerts.status.onlyWhileOpen'),
    !scheduler.onlyWhileOpen &&
      reach?.firstLeftOut &&
      t('alerts.status.partial', moment(reach.firstLeftOut)),
    !scheduler.onlyWhileOpen && reach && t('alerts.status.renews'),
  ].filter(Boolean);

  async function sendTest() {
    useAlertStatus.setState({ testAt: clock.now() + TEST_DELAY_MS });
    await refreshAlerts(services);
    if (!useAlertStatus.getState().hasFailed) showToast(t('alerts.status.testSent'));
  }

  return (
    <HeroCard testID="alert-status">
      <AppText variant="section" role="heading" aria-level={2}>
        {t(`alerts.status.${state}`)}
      </AppText>
      {isWanted && state !== 'busy' && (
        <AppText variant="strong" ink="accent">
          {reach ? t('alerts.status.until', moment(reach.until)) : t('alerts.status.nothing')}
        </AppText>
      )}
      {notes.length > 0 && (
        <AppText variant="small" ink="muted">
          {notes.join(' ')}
        </AppText>
      )}
      {isPermitted(obstacles) && (
        <>
          <Row wrap gap="sm">
            <Tag icon={Check} text={t('alerts.status.allowed')} />
            {!scheduler.onlyWhileOpen && !obstacles.includes('inexact') && (
              <Tag icon={Check} text={t('alerts.status.exact')} />
            )}
          </Row>
          <Button
            compact
            kind="gold"
            icon={BellRing}
            title={t('alerts.status.test')}
            onPress={sendTest}
          />
        </>
      )}
    </HeroCard>
  );
}
