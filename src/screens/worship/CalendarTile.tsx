import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Disc } from '../../components/atoms/Disc';
import { Column, Row } from '../../components/atoms/Flex';
import { hijriOf } from '../../features/calendar';
import { usePlaceZone, useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';

export function CalendarTile() {
  const { t, format } = useLocale();
  const hijri = hijriOf(useToday(usePlaceZone()), useSetting('hijriOffset'));
  return (
    <Card
      tone="deep"
      padding="lg"
      onPress={() => openPath('/calendar')}
      style={{ flexGrow: 1, justifyContent: 'center' }}
    >
      <Row gap="lg">
        <Disc size={64}>
          <AppText aria-hidden variant="title" ink="heading">
            {format.digits(hijri.day)}
          </AppText>
        </Disc>
        <Column grow>
          <AppText variant="subtitle" ink="heading">
            {t('worship.calendar')}
          </AppText>
          <AppText variant="small" ink="muted">
            {format.hijri(hijri)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
