import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { AppText } from '../../components/atoms/AppText';
import { Column, Row } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { hijriOf, type MonthSpan, type Reckoning } from '../../features/calendar';
import { addDays, type Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';

type Props = {
  month: MonthSpan;
  offset: number;
  reckoning: Reckoning;
  /** Gets a day of the month to turn to. */
  onTurn: (day: Day) => void;
};

export function MonthHeading({ month: { first, last }, offset, reckoning, onTurn }: Props) {
  const { t, format } = useLocale();

  function nameOf(day: Day, isHijri: boolean) {
    if (!isHijri)
      return { month: format.month(+day.slice(5, 7)), year: format.digits(day.slice(0, 4)) };
    const { month, year } = hijriOf(day, offset);
    return { month: format.hijriMonth(month), year: t('calendar.hijriYear', { year }) };
  }
  const isHijri = reckoning === 'hijri';
  const own = nameOf(first, isHijri);
  const [from, to] = [nameOf(first, !isHijri), nameOf(last, !isHijri)];
  const start = from.year === to.year ? from.month : `${from.month} ${from.year}`;
  const overlap = `${from.month === to.month ? '' : `${start} – `}${to.month} ${to.year}`;

  return (
    <Column aria-live="polite">
      <AppText variant="title" ink="heading" role="heading" aria-level={2}>
        {own.month}
      </AppText>
      <Row gap="sm" align="flex-start">
        <Column grow>
          <AppText variant="section" ink="accent">
            {own.year}
          </AppText>
          <AppText variant="small" ink="muted">
            {overlap}
          </AppText>
        </Column>
        <IconButton
          icon={ChevronLeft}
          mirrors
          tone="soft"
          label={t('dates.previousMonth')}
          onPress={() => onTurn(addDays(first, -1))}
        />
        <IconButton
          icon={ChevronRight}
          mirrors
          tone="soft"
          label={t('dates.nextMonth')}
          onPress={() => onTurn(addDays(last, 1))}
        />
      </Row>
    </Column>
  );
}
