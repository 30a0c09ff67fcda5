import type { Settings } from '../features/settings';
import { isPermitted } from '../services/scheduler';
import { askForAlerts } from '../store/alertStatusStore';
import { saveSettings } from '../store/settingsStore';
import { showToast } from '../store/toastStore';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

/** Gives a function that saves an alert's switch. Turning one on asks for the permission. */
export function useAlertSwitch() {
  const { scheduler } = useServices();
  const { t } = useLocale();
  return async (on: boolean, changes: Partial<Settings>) => {
    if (!(await saveSettings(changes)) || !on) return;
    await askForAlerts(scheduler);
    const canFire = await scheduler.obstacles().then(isPermitted, () => false);
    if (!canFire) showToast(t('alerts.cannotFire'));
  };
}
