import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import { Column } from '../../components/atoms/Flex';
import { Grid } from '../../components/molecules/Grid';
import { ListRow } from '../../components/molecules/ListRow';
import { RowGroup } from '../../components/molecules/Section';
import { Screen } from '../../components/organisms/Screen';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { DisplaySettings } from './DisplaySettings';

export function SettingsScreen() {
  const { t } = useLocale();
  return (
    <Screen isTabRoot title={t('common.tabs.settings')}>
      <Grid gap="xl">
        <Column gap="xl">
          <DisplaySettings />
        </Column>
        <RowGroup title={t('settings.prayer')}>
          <ListRow
            icon={Bell}
            title={t('settings.alerts')}
            onPress={() => openPath('/settings/alerts')}
          />
          <ListRow
            icon={Info}
            title={t('settings.about')}
            onPress={() => openPath('/settings/about')}
          />
        </RowGroup>
      </Grid>
    </Screen>
  );
}
