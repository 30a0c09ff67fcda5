import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Disc } from '../../components/atoms/Disc';
import { Column, Row } from '../../components/atoms/Flex';
import type { Timetable } from '../../features/prayer';
import { weekdayOf, type Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { SPACE } from '../../theme/metrics';
import { EVEN_DIGITS } from '../../theme/textVariants';
import { useTheme } from '../../theme/useTheme';

const COLUMNS = [
  { name: 'fajr', heading: 'prayer.ramadan.suhoor' },
  { name: 'maghrib', heading: 'prayer.ramadan.iftar' },
] as const;

const DAY_CELL = { flex: 1.5 };

type Props = { timetable: Timetable; days: Day[]; firstNumber: number; today: Day };

export function RamadanTable({ timetable, days, firstNumber, today }: Props) {
  const { t, format } = useLocale();
  const { isCramped } = useTheme();
  const Line = isCramped ? Column : Row;

  function row(day: Day, index: number) {
    const times = timetable.on(day);
    const isToday = day === today;
    return (
      <Card
        key={day}
        testID={`ramadan-${firstNumber + index}`}
        tone={isToday ? 'gold' : 'panel'}
        radius="row"
        padding={isCramped ? 'md' : 'sm'}
      >
        <Line gap="xs" role="row">
          <Row gap="sm" role="rowheader" style={!isCramped && DAY_CELL}>
            <Disc size={36} tone={isToday ? 'emerald' : undefined}>
              <AppText variant="cellFigure" ink="heading">
                {format.digits(firstNumber + index)}
              </AppText>
            </Disc>
            <Column grow>
              <AppText variant="label" ink="heading">
                {isToday ? t('dates.today') : format.weekday(weekdayOf(day), 'short')}
              </AppText>
              <AppText variant="caption" ink="muted">
                {format.day(day, 'short')}
              </AppText>
            </Column>
          </Row>
          {COLUMNS.map(({ name, heading }) => (
            <AppText
              key={name}
              role="cell"
              variant="strong"
              grow={!isCramped}
              align={isCramped ? 'start' : 'center'}
              style={EVEN_DIGITS}
            >
              {isCramped && `${t(heading)} `}
              {format.time(times[name], timetable.zone)}
              {times.estimates[name] && '*'}
            </AppText>
          ))}
        </Line>
      </Card>
    );
  }

  return (
    <Column gap="xs" role="table" aria-label={t('prayer.ramadan.title')}>
      {!isCramped && (
        <Row gap="xs" role="row" style={{ padding: SPACE.sm }}>
          <AppText role="columnheader" variant="caption" ink="accent" style={DAY_CELL}>
            {t('prayer.ramadan.day')}
          </AppText>
          {COLUMNS.map(({ heading }) => (
            <AppText
              key={heading}
              role="columnheader"
              variant="caption"
              ink="accent"
              align="center"
              grow
            >
              {t(heading)}
            </AppText>
          ))}
        </Row>
      )}
      {days.map(row)}
    </Column>
  );
}
