import Moon from 'lucide-react-native/icons/moon';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Icon } from '../../components/atoms/Icon';
import { fastsOn, hijriOf, occasionOn, type Reckoning } from '../../features/calendar';
import type { Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { SPACE } from '../../theme/metrics';
import { useSurface } from '../../theme/useTheme';

const SIGN_SIZE = 11;
const FLAT = { paddingVertical: SPACE.xs / 2, boxShadow: 'none' };

export function DaySign({ of }: { of: 'occasion' | 'whiteDay' }) {
  const isOccasion = of === 'occasion';
  return <Icon icon={isOccasion ? Star : Moon} filled={isOccasion} ink="accent" size={SIGN_SIZE} />;
}

type Props = {
  day: Day;
  offset: number;
  reckoning: Reckoning;
  isToday: boolean;
  isChosen: boolean;
  onChoose: (day: Day) => void;
};

/** A day by both calendars, with the one that the month follows on top. */
export function DayCell({ day, offset, reckoning, isToday, isChosen, onChoose }: Props) {
  const { t, format } = useLocale();
  const { heading } = useSurface();
  const date = hijriOf(day, offset);
  const figures = [date.day, +day.slice(8)].map(format.digits);
  const [main, other] = reckoning === 'hijri' ? figures : figures.reverse();
  const occasion = occasionOn(date);
  const isWhite = fastsOn(day, offset).includes('whiteDays');
  const spoken = [
    isToday && t('dates.today'),
    format.hijri(date),
    format.day(day, 'full'),
    occasion && t(`calendar.occasions.${occasion}.title`),
    isWhite && t('calendar.legend.whiteDay'),
  ];

  return (
    <Card
      role="radio"
      aria-checked={isChosen}
      label={spoken.filter(Boolean).join('. ')}
      onPress={() => onChoose(day)}
      tone={isToday ? 'bright' : 'card'}
      radius="field"
      padding="none"
      gap="none"
      style={[styles.cell, FLAT, { borderColor: isChosen ? heading : 'transparent' }]}
    >
      <AppText variant="cellFigure" ink="heading">
        {main}
      </AppText>
      <AppText variant="cell" ink="muted">
        {other}
      </AppText>
      <View style={styles.signs}>
        {!!occasion && <DaySign of="occasion" />}
        {isWhite && <DaySign of="whiteDay" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', borderWidth: 2 },
  signs: { flexDirection: 'row', height: SIGN_SIZE },
});
