import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Flex';
import { AlertsNotice } from '../../components/organisms/alerts/AlertsNotice';
import { DayTimesList } from '../../components/organisms/prayer/DayTimesList';
import { FastCountdown } from '../../components/organisms/prayer/FastCountdown';
import { NextPrayerHero } from '../../components/organisms/prayer/NextPrayerHero';
import { fastIn, nightOf, type Timetable } from '../../features/prayer';
import { useToday } from '../../hooks/useClock';
import { usePeriod } from '../../hooks/usePeriod';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { OccasionToday } from './OccasionToday';

const openTimes = () => openPath('/prayer');

export function PrayersToday({ timetable }: { timetable: Timetable }) {
  const today = useToday(timetable.zone);
  const period = usePeriod(timetable);
  const fast = fastIn(period, timetable, useSetting('hijriOffset'));
  return (
    <Column gap="lg">
      <NextPrayerHero testID="next-prayer" timetable={timetable} onPress={openTimes} />
      {fast ? (
        <Card testID="fast" tone="gold" padding="lg" onPress={() => openPath('/prayer/ramadan')}>
          <FastCountdown fast={fast} zone={timetable.zone} />
        </Card>
      ) : (
        <OccasionToday today={today} night={nightOf(period)} />
      )}
      <DayTimesList timetable={timetable} day={today} onPress={openTimes} />
      <AlertsNotice />
    </Column>
  );
}
