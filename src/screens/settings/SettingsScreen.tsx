import { Column } from '../../components/atoms/Flex';
import { Grid } from '../../components/molecules/Grid';
import { AlertsNotice } from '../../components/organisms/alerts/AlertsNotice';
import { Screen } from '../../components/organisms/Screen';
import { useLocale } from '../../hooks/useLocale';
import { DisplaySettings } from './DisplaySettings';
import { AlertGroup, DataGroup, PrayerGroup, QuranGroup } from './SettingGroups';

export function SettingsScreen() {
  const { t } = useLocale();
  return (
    <Screen isTabRoot title={t('common.tabs.settings')}>
      <AlertsNotice />
      <Grid gap="xl">
        <Column gap="xl">
          <DisplaySettings />
          <QuranGroup />
        </Column>
        <Column gap="xl">
          <PrayerGroup />
          <AlertGroup />
          <DataGroup />
        </Column>
      </Grid>
    </Screen>
  );
}
