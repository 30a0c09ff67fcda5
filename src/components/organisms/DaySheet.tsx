import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { daysBetween, FIRST_DAY, LAST_DAY, monthStart, type Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import type { SheetControls } from '../../hooks/useSheet';
import { pageMark } from '../../services/pageMarks';
import { AppText } from '../atoms/AppText';
import { Disc } from '../atoms/Disc';
import { Touch } from '../atoms/Touch';
import { MonthGrid } from '../molecules/MonthGrid';
import { Pager } from '../molecules/Pager';
import { Sheet } from './Sheet';

type PickerProps = { value: Day; onChange: (day: Day) => void; min?: Day; max?: Day };

function DayPicker({ value, onChange, min = FIRST_DAY, max = LAST_DAY }: PickerProps) {
  const { t, format } = useLocale();
  const [first, setFirst] = useState(monthStart(value));
  const nextFirst = monthStart(first, 1);
  const month = format.day(first, 'monthYear');

  return (
    <>
      <Pager
        title={month}
        previous={{
          label: t('dates.previousMonth'),
          disabled: first <= min,
          onPress: () => setFirst(monthStart(first, -1)),
        }}
        next={{
          label: t('dates.nextMonth'),
          disabled: nextFirst > max,
          onPress: () => setFirst(nextFirst),
        }}
      />
      <MonthGrid label={month} first={first} length={daysBetween(first, nextFirst)}>
        {day => {
          const figure = (
            <AppText variant="cellFigure" ink="heading">
              {format.digits(+day.slice(8))}
            </AppText>
          );
          return (
            <Touch
              role="radio"
              aria-checked={day === value}
              label={format.day(day, 'full')}
              disabled={day < min || day > max}
              onPress={() => onChange(day)}
              style={styles.cell}
              {...pageMark('waitsForPress')}
            >
              {day === value ? (
                <Disc tone="emerald" size={40}>
                  {figure}
                </Disc>
              ) : (
                figure
              )}
            </Touch>
          );
        }}
      </MonthGrid>
    </>
  );
}

type Props = PickerProps & { sheet: SheetControls; title: string };

/** A month grid in a sheet, which closes when a day is chosen. */
export function DaySheet({ sheet, title, onChange, ...picker }: Props) {
  return (
    <Sheet {...sheet.props} title={title}>
      <DayPicker {...picker} onChange={sheet.closing(onChange)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
});
