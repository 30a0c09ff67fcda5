import BellOff from 'lucide-react-native/icons/bell-off';
import { wantsAlerts } from '../../../features/alerts/wishes';
import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import type { Obstacle } from '../../../services/scheduler';
import { alertsOutdated, askForAlerts, useAlertStatus } from '../../../store/alertStatusStore';
import { useSettings } from '../../../store/settingsStore';
import { showToast } from '../../../store/toastStore';
import { Notice, type Action } from '../../molecules/Notice';

function ObstacleNotice({ obstacle }: { obstacle: Obstacle }) {
  const { t } = useLocale();
  const { scheduler } = useServices();
  const { openSettings } = scheduler;
  const words = obstacle === 'refused' && !openSettings ? 'blockedInBrowser' : obstacle;

  function remedy(): Action | undefined {
    if (obstacle === 'unsupported') return undefined;
    if (obstacle === 'unasked')
      return { title: t('alerts.allow'), onPress: () => askForAlerts(scheduler) };
    if (!openSettings) return { title: t('alerts.checkAgain'), onPress: alertsOutdated.emit };
    return {
      title: t('alerts.openSettings'),
      onPress: () => openSettings(obstacle).catch(() => showToast(t('common.loadFailed.title'))),
    };
  }
  return (
    <Notice
      icon={BellOff}
      title={t(`alerts.obstacles.${words}.title`)}
      message={t(`alerts.obstacles.${words}.message`)}
      action={remedy()}
    />
  );
}

/** Whatever keeps alerts from firing, each with its fix. Unless `always`, only if some are on. */
export function AlertsNotice({ always }: { always?: boolean }) {
  const { t } = useLocale();
  const { obstacles, hasFailed } = useAlertStatus();
  if (!useSettings(wantsAlerts) && !always) return null;
  return (
    <>
      {hasFailed && (
        <Notice
          tone="danger"
          title={t('alerts.failed.title')}
          message={t('alerts.failed.message')}
          action={{ title: t('common.retry'), onPress: alertsOutdated.emit }}
        />
      )}
      {obstacles?.map(obstacle => (
        <ObstacleNotice key={obstacle} obstacle={obstacle} />
      ))}
    </>
  );
}
