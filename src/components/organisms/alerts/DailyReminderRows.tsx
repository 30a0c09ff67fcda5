import Clock from 'lucide-react-native/icons/clock';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { DailyKind } from '../../../features/alerts/settings';
import { useAlertSwitch } from '../../../hooks/useAlertSwitch';
import { useLocale } from '../../../hooks/useLocale';
import { saveSettings, useSetting } from '../../../store/settingsStore';
import { SwitchRow } from '../../molecules/SwitchRow';
import { TimeRow } from '../TimeRow';

const ICONS = { morning: Sunrise, evening: Sunset, dua: HandHeart };

/** A daily reminder's switch and, while it is on, its time. For a `RowGroup`. */
export function DailyReminderRows({ kind }: { kind: DailyKind }) {
  const { t } = useLocale();
  const all = useSetting('dailyReminders');
  const turn = useAlertSwitch();
  const reminder = all[kind];
  const changed = (change: Partial<typeof reminder>) => ({
    dailyReminders: { ...all, [kind]: { ...reminder, ...change } },
  });
  return (
    <>
      <SwitchRow
        icon={ICONS[kind]}
        title={t(`alerts.daily.${kind}.switch`)}
        value={reminder.on}
        onChange={on => turn(on, changed({ on }))}
      />
      {reminder.on && (
        <TimeRow
          icon={Clock}
          label={t(`alerts.daily.${kind}.time`)}
          value={reminder.time}
          onChange={time => saveSettings(changed({ time }))}
        />
      )}
    </>
  );
}
