import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column, Row } from '../../components/atoms/Flex';
import { Tag } from '../../components/atoms/Tag';
import { Segmented } from '../../components/molecules/Choices';
import { ListRow } from '../../components/molecules/ListRow';
import { MonthGrid } from '../../components/molecules/MonthGrid';
import {
  fastsOn,
  hijriOf,
  monthAround,
  occasionOn,
  RECKONINGS,
  type Reckoning,
} from '../../features/calendar';
import type { Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { SPACE, WEEK_WIDE } from '../../theme/metrics';
import { DayCell, DaySign } from './DayCell';
import { MonthHeading } from './MonthHeading';

type Props = { chosen: Day; today: Day; offset: number; onChoose: (day: Day) => void };

function ChosenDay({ chosen, offset }: Props) {
  const { t, format } = useLocale();
  const date = hijriOf(chosen, offset);
  const occasion = occasionOn(date);
  return (
    <ListRow
      tone="panel"
      testID="chosen-day"
      title={format.hijri(date)}
      hint={format.day(chosen, 'full')}
    >
      <Row wrap gap="sm" style={{ paddingTop: SPACE.xs, maxWidth: '100%' }}>
        {!!occasion && <Tag tone="gold" text={t(`calendar.occasions.${occasion}.title`)} />}
        {fastsOn(chosen, offset).map(fast => (
          <Tag key={fast} text={t(`calendar.fasts.${fast}`)} />
        ))}
      </Row>
    </ListRow>
  );
}

/** The month that holds the chosen day, by either calendar. */
export function DualMonth(props: Props) {
  const { chosen, today, offset, onChoose } = props;
  const { t } = useLocale();
  const [reckoning, setReckoning] = useState<Reckoning>('hijri');
  const month = monthAround(chosen, reckoning, offset);

  function turnTo(day: Day) {
    const { first, last } = monthAround(day, reckoning, offset);
    onChoose(first <= today && today <= last ? today : first);
  }
  return (
    <Column gap="md">
      <MonthHeading {...{ month, offset, reckoning }} onTurn={turnTo} />
      <Card radius="hero" padding="sm" style={[WEEK_WIDE, { paddingVertical: SPACE.lg }]}>
        <MonthGrid label={t('calendar.title')} first={month.first} length={month.length}>
          {day => (
            <DayCell
              {...{ day, offset, reckoning, onChoose }}
              isToday={day === today}
              isChosen={day === chosen}
            />
          )}
        </MonthGrid>
        <Row justify="center" gap="lg" wrap aria-hidden>
          {(['occasion', 'whiteDay'] as const).map(sign => (
            <Row key={sign} gap="xs">
              <DaySign of={sign} />
              <AppText variant="caption" ink="muted">
                {t(`calendar.legend.${sign}`)}
              </AppText>
            </Row>
          ))}
        </Row>
      </Card>
      <ChosenDay {...props} />
      <Segmented
        label={t('calendar.monthsBy')}
        options={RECKONINGS.map(value => ({ value, label: t(`calendar.reckonings.${value}`) }))}
        value={reckoning}
        onChange={setReckoning}
      />
    </Column>
  );
}
