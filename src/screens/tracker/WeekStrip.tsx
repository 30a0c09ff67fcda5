import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Flex';
import { PRAYERS } from '../../features/prayer';
import { addDays, weekdayOf, type Day } from '../../features/time';
import { outcomeOf, type WeekLog } from '../../features/tracker/prayerLog';
import { useLocale } from '../../hooks/useLocale';
import { SPACE, TARGET, WEEK_WIDE } from '../../theme/metrics';
import { range } from '../../utils/numbers';
import { OutcomeMark } from './OutcomeMark';

const MARK_SIZE = 20;
const FLAT = { paddingVertical: SPACE.sm, boxShadow: 'none' };

type Props = { first: Day; chosen: Day; today: Day; log: WeekLog; onChoose: (day: Day) => void };

/** The week at a glance: a column of five marks for each day, which chooses that day. */
export function WeekStrip({ first, chosen, today, log, onChoose }: Props) {
  const { t, format } = useLocale();
  const [hasRoomForNames, setRoomForNames] = useState(false);

  function spoken(date: Day) {
    const name = format.day(date, 'weekday');
    if (log.excused.includes(date))
      return t('tracker.state', { name, state: t('tracker.excused') });
    const states = PRAYERS.flatMap(prayer => {
      const outcome = outcomeOf(log, { date, prayer });
      return outcome ? `${t(`common.prayers.${prayer}`)} ${t(`tracker.outcomes.${outcome}`)}` : [];
    });
    return [name, ...states].join('. ');
  }

  return (
    <Card
      role="radiogroup"
      label={t('tracker.days')}
      padding="sm"
      gap="none"
      style={styles.week}
      onLayout={({ nativeEvent }) => setRoomForNames(nativeEvent.layout.width >= 9 * TARGET)}
    >
      {hasRoomForNames && (
        <Column aria-hidden gap="xs" justify="flex-end" style={styles.names}>
          {PRAYERS.map(prayer => (
            <Column key={prayer} justify="center" style={{ height: MARK_SIZE }}>
              <AppText variant="cell" ink="muted" style={styles.name}>
                {t(`common.prayers.${prayer}`)}
              </AppText>
            </Column>
          ))}
        </Column>
      )}
      {range(0, 6)
        .map(at => addDays(first, at))
        .map(date => (
          <Card
            key={date}
            role="radio"
            aria-checked={date === chosen}
            label={spoken(date)}
            disabled={date > today}
            onPress={() => onChoose(date)}
            tone={date === chosen ? 'gold' : 'card'}
            radius="field"
            padding="none"
            gap="xs"
            style={[styles.day, FLAT]}
          >
            <AppText variant="weekday" ink="muted" numberOfLines={1}>
              {format.weekday(weekdayOf(date), 'short')}
            </AppText>
            <AppText variant="cellFigure" ink="heading">
              {format.digits(+date.slice(8))}
            </AppText>
            {PRAYERS.map(prayer => (
              <OutcomeMark
                key={prayer}
                size={MARK_SIZE}
                state={log.excused.includes(date) ? 'excused' : outcomeOf(log, { date, prayer })}
              />
            ))}
          </Card>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { ...WEEK_WIDE, flexDirection: 'row', justifyContent: 'center' },
  names: { padding: SPACE.sm },
  name: { flexShrink: 0 },
  day: { flex: 1, alignItems: 'center' },
});
