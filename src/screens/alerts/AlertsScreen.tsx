import Heart from 'lucide-react-native/icons/heart';
import { Column } from '../../components/atoms/Flex';
import { Grid } from '../../components/molecules/Grid';
import { ListRow } from '../../components/molecules/ListRow';
import { PlaceNeeded } from '../../components/molecules/PlaceNeeded';
import { RowGroup } from '../../components/molecules/Section';
import { AlertsNotice } from '../../components/organisms/alerts/AlertsNotice';
import { AllPrayersSwitch } from '../../components/organisms/alerts/AllPrayersSwitch';
import { DailyReminderRows } from '../../components/organisms/alerts/DailyReminderRows';
import { FastingReminderGroup } from '../../components/organisms/alerts/FastingReminderGroup';
import { ReminderLeadRow } from '../../components/organisms/alerts/ReminderLeadRow';
import { Screen } from '../../components/organisms/Screen';
import { DAILY_KINDS } from '../../features/alerts/settings';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { AlertStatusCard } from './AlertStatusCard';
import { PrayerSoundRows } from './PrayerSoundRows';
import { SoundGroup } from './SoundGroup';

export function AlertsScreen() {
  const { t } = useLocale();
  const salawat = useSetting('salawatReminders');
  const place = useSetting('place');
  return (
    <Screen title={t('alerts.title')} caption={t('alerts.caption')}>
      <Grid gap="xl">
        <Column gap="xl">
          <AlertStatusCard />
          <AlertsNotice always />
          {!place && <PlaceNeeded />}
          <AllPrayersSwitch />
          <RowGroup title={t('alerts.prayers')}>
            <PrayerSoundRows />
            <ReminderLeadRow />
          </RowGroup>
        </Column>
        <Column gap="xl">
          <SoundGroup />
          <RowGroup title={t('alerts.remembrance')}>
            {DAILY_KINDS.map(kind => (
              <DailyReminderRows key={kind} kind={kind} />
            ))}
            <ListRow
              icon={Heart}
              title={t('alerts.salawat.switch')}
              value={
                salawat.on
                  ? t('alerts.salawat.perDay', {
                      times: t('common.times', { count: salawat.count }),
                    })
                  : t('alerts.off')
              }
              onPress={() => openPath('/salawat')}
            />
          </RowGroup>
          <FastingReminderGroup />
        </Column>
      </Grid>
    </Screen>
  );
}
