import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { AppText } from '../../components/atoms/AppText';
import { Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { Touch } from '../../components/atoms/Touch';
import { hijriOf } from '../../features/calendar/hijri';
import { usePlaceZone, useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { SPACE } from '../../theme/metrics';

/** Drawn up under the title as its caption, while keeping a full target. */
const UNDER_TITLE = {
  marginTop: -SPACE.xl,
  marginBottom: -SPACE.lg,
  justifyContent: 'center',
} as const;

export function BothDates() {
  const { format } = useLocale();
  const today = useToday(usePlaceZone());
  const hijri = hijriOf(today, useSetting('hijriOffset'));
  return (
    <Touch testID="both-dates" onPress={() => openPath('/calendar')} style={UNDER_TITLE}>
      <Row gap="sm">
        <Icon icon={CalendarDays} ink="accent" size={18} />
        <Row gap="sm" wrap grow style={{ rowGap: 0 }}>
          <AppText variant="label" ink="accent">
            {format.hijri(hijri)}
          </AppText>
          <AppText variant="small" ink="muted">
            {format.day(today, 'weekday')}
          </AppText>
        </Row>
      </Row>
    </Touch>
  );
}
