import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cloud from 'lucide-react-native/icons/cloud';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { ListRow, type ListRowProps } from '../../components/molecules/ListRow';
import { RowGroup } from '../../components/molecules/Section';
import { HijriOffsetRow } from '../../components/organisms/prayer/HijriOffsetRow';
import { MethodRows } from '../../components/organisms/prayer/MethodRows';
import { ReadingOptions } from '../../components/organisms/quran/ReadingOptions';
import { ReciterRow } from '../../components/organisms/quran/ReciterRow';
import { Sheet } from '../../components/organisms/Sheet';
import type { AppPath } from '../../features/links';
import { useLastBackup } from '../../hooks/useLastBackup';
import { useLocale } from '../../hooks/useLocale';
import { usePlaceName } from '../../hooks/usePlaceName';
import { useSheet } from '../../hooks/useSheet';
import { openPath } from '../../store/navigator';

function LinkRow({ to, ...row }: ListRowProps & { to: AppPath }) {
  return <ListRow {...row} onPress={() => openPath(to)} />;
}

export function PrayerGroup() {
  const { t } = useLocale();
  return (
    <RowGroup title={t('settings.prayer')}>
      <LinkRow
        to="/place"
        icon={MapPin}
        title={t('settings.place')}
        value={usePlaceName() ?? t('common.placeNeeded.action')}
      />
      <MethodRows />
      <LinkRow
        to="/prayer/calculation"
        icon={SlidersHorizontal}
        title={t('prayer.calculation.more')}
      />
      <LinkRow to="/prayer/mosque" icon={FileSpreadsheet} title={t('prayer.mosque.title')} />
      <LinkRow to="/prayer/online" icon={Cloud} title={t('prayer.online.title')} />
      <HijriOffsetRow />
    </RowGroup>
  );
}

export function AlertGroup() {
  const { t } = useLocale();
  return (
    <RowGroup title={t('settings.notifications')}>
      <LinkRow
        to="/settings/alerts"
        icon={Bell}
        title={t('alerts.title')}
        hint={t('alerts.caption')}
      />
      <LinkRow
        to="/salawat"
        icon={Heart}
        title={t('alerts.salawat.title')}
        hint={t('alerts.salawat.caption')}
      />
    </RowGroup>
  );
}

export function QuranGroup() {
  const { t } = useLocale();
  const sheet = useSheet();

  return (
    <RowGroup title={t('common.tabs.quran')}>
      <ListRow
        icon={BookOpen}
        title={t('settings.reading')}
        hint={t('settings.readingHint')}
        onPress={sheet.show}
      />
      <ReciterRow />
      <Sheet {...sheet.props} title={t('settings.reading')}>
        <ReadingOptions />
      </Sheet>
    </RowGroup>
  );
}

export function DataGroup() {
  const { t } = useLocale();
  return (
    <RowGroup title={t('settings.data')} note={t('backup.onlyWay')}>
      <LinkRow
        to="/settings/backup"
        icon={Archive}
        title={t('backup.title')}
        hint={useLastBackup()}
      />
      <LinkRow to="/settings/about" icon={Info} title={t('about.title')} />
    </RowGroup>
  );
}
