import Brain from 'lucide-react-native/icons/brain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Disc } from '../../components/atoms/Disc';
import { Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { useTheme } from '../../theme/useTheme';

const TOOLS = [
  { name: 'khatma', icon: CalendarCheck, tone: 'gold' },
  { name: 'reflections', icon: NotebookPen, tone: 'deep' },
  { name: 'hifz', icon: Brain, tone: 'deep' },
] as const;

/** Looks like the search field that it leads to. */
export function SearchLink() {
  const { t } = useLocale();
  return (
    <Card
      tone="panel"
      radius="row"
      padding="lg"
      onPress={() => openPath('/quran/search')}
      style={styles.across}
    >
      <Icon icon={Search} ink="muted" size={20} />
      <AppText ink="muted">{t('reader.search')}</AppText>
    </Card>
  );
}

export function StudyTiles() {
  const { t } = useLocale();
  const { isCramped } = useTheme();
  return (
    <Row align="stretch" wrap style={styles.tiles}>
      {TOOLS.map(({ name, icon, tone }) => (
        <Card
          key={name}
          tone={tone}
          padding="md"
          gap="sm"
          onPress={() => openPath(`/${name}`)}
          style={isCramped ? styles.across : styles.tile}
        >
          <Disc>
            <Icon icon={icon} />
          </Disc>
          <AppText variant="label" ink="heading" align="center">
            {t(`reader.tools.${name}`)}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  across: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  tiles: { flexGrow: 1, alignContent: 'stretch' },
  tile: { flexGrow: 1, minWidth: '27%', alignItems: 'center', justifyContent: 'center' },
});
