import { addDays, weekdayOf, type Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { pageMark } from '../../services/pageMarks';
import { WEEK_WIDE } from '../../theme/metrics';
import { range } from '../../utils/numbers';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';

type Props = { label: string; first: Day; length: number; children: (day: Day) => React.ReactNode };

const WEEK = range(0, 6);

/** A radio group of `length` days from `first`, under their weekdays. */
export function MonthGrid({ label, first, length, children }: Props) {
  const { format, firstWeekday } = useLocale();
  const blanks = (weekdayOf(first) - firstWeekday + 7) % 7;
  return (
    <Column gap="xs" role="radiogroup" aria-label={label} style={WEEK_WIDE} {...pageMark('weeks')}>
      <Row gap="none" aria-hidden>
        {WEEK.map(at => (
          <AppText key={at} grow variant="weekday" ink="muted" align="center" numberOfLines={1}>
            {format.weekday((firstWeekday + at) % 7, 'short')}
          </AppText>
        ))}
      </Row>
      {range(0, Math.ceil((blanks + length) / 7) - 1).map(week => (
        <Row key={week} gap="none" align="stretch">
          {WEEK.map(at => {
            const index = week * 7 + at - blanks;
            return (
              <Column key={at} grow>
                {index >= 0 && index < length && children(addDays(first, index))}
              </Column>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}
