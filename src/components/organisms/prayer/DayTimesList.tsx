import { TIME_NAMES, type TimeName, type Timetable } from '../../../features/prayer';
import { dayAt, type Day } from '../../../features/time';
import { useIsInFront } from '../../../hooks/useIsInFront';
import { useLocale } from '../../../hooks/useLocale';
import { usePeriod } from '../../../hooks/usePeriod';
import { Column } from '../../atoms/Flex';
import { SourceTags } from './SourceTags';
import { TimeOfDayRow } from './TimeOfDayRow';
import { ZoneNote } from './ZoneNote';

type Props = {
  timetable: Timetable;
  day: Day;
  onPress?: () => void;
  /** Further rows, after Isha. */
  children?: React.ReactNode;
};

/** A day's six times, with their source and zone. */
export function DayTimesList({ timetable, day, onPress, children }: Props) {
  const { t, format } = useLocale();
  const { last } = usePeriod(timetable);
  const { zone } = timetable;
  const times = timetable.on(day);
  // Today stays mounted under Prayer times, and an id should name one element.
  const isInFront = useIsInFront();
  const idOf = (id: string) => (isInFront ? id : undefined);

  function notesOn(name: TimeName): string[] {
    const fallsOn = dayAt(times[name], zone);
    return [
      ...(times.estimates[name] ? [t('prayer.estimated')] : []),
      ...(fallsOn === day
        ? []
        : [t(fallsOn > day ? 'prayer.afterMidnight' : 'prayer.beforeMidnight')]),
    ];
  }

  return (
    <Column gap="md">
      <Column gap="sm">
        {TIME_NAMES.map(name => (
          <TimeOfDayRow
            key={name}
            name={name}
            testID={idOf(`time-${name}`)}
            time={format.time(times[name], zone)}
            notes={notesOn(name)}
            isCurrent={last.day === day && last.name === name}
            onPress={onPress}
          />
        ))}
        {children}
      </Column>
      <SourceTags days={[times]} testID={idOf('times-source')} />
      <ZoneNote zone={zone} at={times.dhuhr} />
    </Column>
  );
}
