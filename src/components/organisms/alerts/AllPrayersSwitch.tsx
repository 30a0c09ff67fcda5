import BellRing from 'lucide-react-native/icons/bell-ring';
import { forEachPrayer } from '../../../features/alerts/settings';
import { wantsPrayerAlerts } from '../../../features/alerts/wishes';
import { useAlertSwitch } from '../../../hooks/useAlertSwitch';
import { useLocale } from '../../../hooks/useLocale';
import { useSetting, useSettings } from '../../../store/settingsStore';
import { SwitchRow } from '../../molecules/SwitchRow';

/** One switch for the alerts of all five prayers. */
export function AllPrayersSwitch() {
  const { t } = useLocale();
  const all = useSetting('prayerAlerts');
  const turn = useAlertSwitch();
  return (
    <SwitchRow
      tone="card"
      icon={BellRing}
      title={t('alerts.all.title')}
      hint={t('alerts.all.hint')}
      value={useSettings(wantsPrayerAlerts)}
      onChange={on => turn(on, { prayerAlerts: forEachPrayer(prayer => ({ ...all[prayer], on })) })}
    />
  );
}
