import Cloud from 'lucide-react-native/icons/cloud';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { ListRow } from '../../components/molecules/ListRow';
import { RowGroup } from '../../components/molecules/Section';
import { ReminderLeadRow } from '../../components/organisms/alerts/ReminderLeadRow';
import { MethodRows } from '../../components/organisms/prayer/MethodRows';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';

export function TimesSettings() {
  const { t } = useLocale();
  const mosque = useSetting('mosqueTable');
  const service = useSetting('timesService');
  return (
    <>
      <RowGroup title={t('prayer.calculation.title')}>
        <MethodRows />
        <ListRow
          icon={SlidersHorizontal}
          title={t('prayer.calculation.more')}
          onPress={() => openPath('/prayer/calculation')}
        />
        <ListRow
          icon={FileSpreadsheet}
          title={t('prayer.mosque.title')}
          hint={mosque?.fileName}
          onPress={() => openPath('/prayer/mosque')}
        />
        <ListRow
          icon={Cloud}
          title={t('prayer.online.title')}
          hint={service ?? undefined}
          onPress={() => openPath('/prayer/online')}
        />
      </RowGroup>
      <RowGroup title={t('prayer.alerts')}>
        <ReminderLeadRow />
        <ListRow
          icon={Volume2}
          title={t('prayer.sounds')}
          onPress={() => openPath('/settings/alerts')}
        />
      </RowGroup>
    </>
  );
}
