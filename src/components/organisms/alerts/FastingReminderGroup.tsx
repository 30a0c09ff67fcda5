import Clock from 'lucide-react-native/icons/clock';
import { wantsFastingAlerts } from '../../../features/alerts/wishes';
import { FASTS, WHITE_DAYS } from '../../../features/calendar';
import { useAlertSwitch } from '../../../hooks/useAlertSwitch';
import { useLocale } from '../../../hooks/useLocale';
import { saveSettings, useSetting, useSettings } from '../../../store/settingsStore';
import { RowGroup } from '../../molecules/Section';
import { SwitchRow } from '../../molecules/SwitchRow';
import { TimeRow } from '../TimeRow';

export function FastingReminderGroup() {
  const { t } = useLocale();
  const chosen = useSetting('fastingReminders');
  const isAnyOn = useSettings(wantsFastingAlerts);
  const turn = useAlertSwitch();
  return (
    <RowGroup title={t('calendar.reminders.title')} note={t('calendar.reminders.note')}>
      {FASTS.map(fast => (
        <SwitchRow
          key={fast}
          title={t(`calendar.reminders.${fast}`)}
          hint={
            fast === 'whiteDays' ? t('calendar.reminders.whiteDaysHint', WHITE_DAYS) : undefined
          }
          value={chosen[fast]}
          onChange={on => turn(on, { fastingReminders: { ...chosen, [fast]: on } })}
        />
      ))}
      {isAnyOn && (
        <TimeRow
          icon={Clock}
          label={t('calendar.reminders.time')}
          value={chosen.time}
          onChange={time => saveSettings({ fastingReminders: { ...chosen, time } })}
        />
      )}
    </RowGroup>
  );
}
