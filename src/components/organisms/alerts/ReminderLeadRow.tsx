import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { LONGEST_LEAD } from '../../../features/alerts/settings';
import { wantsPrayerAlerts } from '../../../features/alerts/wishes';
import { useAlertSwitch } from '../../../hooks/useAlertSwitch';
import { useLocale } from '../../../hooks/useLocale';
import { useSheet } from '../../../hooks/useSheet';
import { useSetting, useSettings } from '../../../store/settingsStore';
import { Chips } from '../../molecules/Choices';
import { ListRow } from '../../molecules/ListRow';
import { NumberForm } from '../../molecules/NumberForm';
import { Sheet } from '../Sheet';

const USUAL_LEADS = [0, 5, 10, 15, 30];

/** How many minutes before each prayer its reminder comes. */
export function ReminderLeadRow() {
  const { t } = useLocale();
  const lead = useSetting('reminderLead');
  const hasBell = useSettings(wantsPrayerAlerts);
  const turn = useAlertSwitch();
  const sheet = useSheet();

  const nameOf = (count: number) => (count ? t('dates.minutes', { count }) : t('alerts.off'));

  const choose = sheet.closing((reminderLead: number) => turn(reminderLead > 0, { reminderLead }));

  return (
    <>
      <ListRow
        icon={AlarmClock}
        title={t('alerts.lead.title')}
        hint={lead > 0 && !hasBell ? t('alerts.lead.needsBell') : undefined}
        value={nameOf(lead)}
        onPress={sheet.show}
      />
      <Sheet {...sheet.props} title={t('alerts.lead.title')} caption={t('alerts.lead.caption')}>
        <Chips
          waitsForPress
          label={t('alerts.lead.title')}
          options={USUAL_LEADS.map(value => ({ value, label: nameOf(value) }))}
          value={lead}
          onChange={choose}
        />
        <NumberForm
          label={t('alerts.lead.minutes')}
          initial={lead}
          min={0}
          max={LONGEST_LEAD}
          action={t('common.done')}
          onSubmit={choose}
        />
      </Sheet>
    </>
  );
}
