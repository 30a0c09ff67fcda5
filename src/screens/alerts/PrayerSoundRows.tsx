import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { ChoiceRow } from '../../components/organisms/ChoiceRow';
import { ALERT_SOUNDS } from '../../features/alerts/alert';
import { PRAYERS, type Prayer } from '../../features/prayer';
import { useAlertSwitch } from '../../hooks/useAlertSwitch';
import { useLocale } from '../../hooks/useLocale';
import { useSetting } from '../../store/settingsStore';

const ICONS = { adhan: Volume2, tone: BellRing, silent: VolumeX, off: BellOff };

/** Adhan, tone, silent or off, for each prayer. Off remembers the sound, for the prayer's bell. */
export function PrayerSoundRows() {
  const { t } = useLocale();
  const all = useSetting('prayerAlerts');
  const turn = useAlertSwitch();
  const options = [...ALERT_SOUNDS, 'off' as const].map(value => ({
    value,
    label: value === 'off' ? t('alerts.off') : t(`alerts.sounds.${value}`),
    hint: t(`alerts.soundHints.${value}`),
  }));

  function choose(prayer: Prayer, mode: keyof typeof ICONS) {
    const on = mode !== 'off';
    const alert = { on, sound: on ? mode : all[prayer].sound };
    void turn(on, { prayerAlerts: { ...all, [prayer]: alert } });
  }
  return PRAYERS.map(prayer => {
    const mode = all[prayer].on ? all[prayer].sound : 'off';
    return (
      <ChoiceRow
        key={prayer}
        icon={ICONS[mode]}
        label={t(`common.prayers.${prayer}`)}
        options={options}
        value={mode}
        onChange={chosen => choose(prayer, chosen)}
      />
    );
  });
}
