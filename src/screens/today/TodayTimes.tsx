import { Grid } from '../../components/molecules/Grid';
import { PlaceNeeded } from '../../components/molecules/PlaceNeeded';
import { Screen } from '../../components/organisms/Screen';
import { useLocale } from '../../hooks/useLocale';
import { useTimetable } from '../../hooks/useTimetable';
import { BothDates } from './BothDates';
import { Masthead } from './Masthead';
import { PrayersToday } from './PrayersToday';

/** As much of Today as the settings alone can draw. Its children follow the times. */
export function TodayTimes({ children }: { children?: React.ReactNode }) {
  const { t } = useLocale();
  const timetable = useTimetable();
  return (
    <Screen isTabRoot masthead={<Masthead />} title={t('today.peace')} accent={t('today.uponYou')}>
      <BothDates />
      <Grid gap="xl">
        {timetable ? <PrayersToday timetable={timetable} /> : <PlaceNeeded />}
        {children}
      </Grid>
    </Screen>
  );
}
