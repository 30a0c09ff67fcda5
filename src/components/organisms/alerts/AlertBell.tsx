import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { Prayer } from '../../../features/prayer/prayers';
import { useAlertSwitch } from '../../../hooks/useAlertSwitch';
import { useLocale } from '../../../hooks/useLocale';
import { useSetting } from '../../../store/settingsStore';
import { IconButton } from '../../atoms/IconButton';

/** A prayer's alert switch, for the end of its row. */
export function AlertBell({ prayer }: { prayer: Prayer }) {
  const { t } = useLocale();
  const all = useSetting('prayerAlerts');
  const turn = useAlertSwitch();
  const { on, sound } = all[prayer];
  return (
    <IconButton
      role="switch"
      aria-checked={on}
      label={t('alerts.bell', { prayer: t(`common.prayers.${prayer}`) })}
      icon={on ? BellRing : BellOff}
      ink={on ? 'accent' : 'muted'}
      onPress={() => turn(!on, { prayerAlerts: { ...all, [prayer]: { on: !on, sound } } })}
    />
  );
}
