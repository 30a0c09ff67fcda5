import Brain from 'lucide-react-native/icons/brain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Disc } from '../../components/atoms/Disc';
import { Column, Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { ListRow } from '../../components/molecules/ListRow';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { useTheme } from '../../theme/useTheme';

const TOOLS = [
  { name: 'khatma', icon: CalendarCheck, tone: 'gold' },
  { name: 'reflections', icon: NotebookPen, tone: 'deep' },
  { name: 'hifz', icon: Brain, tone: 'deep' },
] as const;

export function StudyTiles() {
  const { t } = useLocale();
  const { isCramped, isWide } = useTheme();
  if (isCramped || isWide) {
    return (
      <Column gap="sm">
        {TOOLS.map(({ name, ...look }) => (
          <ListRow
            key={name}
            {...look}
            title={t(`reader.tools.${name}`)}
            hint={t(`reader.toolHints.${name}`)}
            onPress={() => openPath(`/${name}`)}
          />
        ))}
      </Column>
    );
  }
  return (
    <Row align="stretch">
      {TOOLS.map(({ name, icon, tone }) => (
        <Card
          key={name}
          tone={tone}
          padding="md"
          gap="sm"
          onPress={() => openPath(`/${name}`)}
          style={styles.tile}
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
  tile: { flex: 1, paddingHorizontal: 0, alignItems: 'center', justifyContent: 'center' },
});
