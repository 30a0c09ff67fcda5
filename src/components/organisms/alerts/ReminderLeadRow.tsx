import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState } from 'react';
import { LONGEST_LEAD } from '../../../features/alerts/settings';
import { wantsPrayerAlerts } from '../../../features/alerts/wishes';
import { useAlertSwitch } from '../../../hooks/useAlertSwitch';
import { useLocale } from '../../../hooks/useLocale';
import { useSetting, useSettings } from '../../../store/settingsStore';
import { Button } from '../../atoms/Button';
import { Chips } from '../../molecules/Choices';
import { ListRow, type ListRowProps } from '../../molecules/ListRow';
import { NumberField } from '../../molecules/NumberField';
import { Sheet } from '../Sheet';

const USUAL_LEADS = [0, 5, 10, 15, 30];

/** How many minutes before each prayer its reminder comes. */
export function ReminderLeadRow({ tone }: Pick<ListRowProps, 'tone'>) {
  const { t } = useLocale();
  const lead = useSetting('reminderLead');
  const hasBell = useSettings(wantsPrayerAlerts);
  const turn = useAlertSwitch();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState<number | null>(lead);
  const nameOf = (count: number) => (count ? t('dates.minutes', { count }) : t('alerts.off'));

  function start() {
    setTyped(lead);
    setOpen(true);
  }
  function choose(reminderLead: number) {
    setOpen(false);
    void turn(reminderLead > 0, { reminderLead });
  }
  return (
    <>
      <ListRow
        tone={tone}
        icon={AlarmClock}
        title={t('alerts.lead.title')}
        hint={lead > 0 && !hasBell ? t('alerts.lead.needsBell') : undefined}
        value={nameOf(lead)}
        onPress={start}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('alerts.lead.title')}
        caption={t('alerts.lead.caption')}
      >
        <Chips
          label={t('alerts.lead.title')}
          options={USUAL_LEADS.map(value => ({ value, label: nameOf(value) }))}
          value={typed}
          onChange={choose}
        />
        <NumberField
          label={t('alerts.lead.minutes')}
          value={typed}
          onChange={setTyped}
          min={0}
          max={LONGEST_LEAD}
        />
        <Button
          title={t('common.done')}
          disabled={typed === null}
          onPress={() => typed !== null && choose(typed)}
        />
      </Sheet>
    </>
  );
}
