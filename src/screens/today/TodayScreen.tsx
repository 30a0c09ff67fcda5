import { Column } from '../../components/atoms/Flex';
import { Grid } from '../../components/molecules/Grid';
import { PlaceNeeded } from '../../components/molecules/PlaceNeeded';
import { AzkarSuggestion } from '../../components/organisms/dhikr/AzkarSuggestion';
import { WirdProgress } from '../../components/organisms/dhikr/WirdProgress';
import { PrayerTiles } from '../../components/organisms/prayer/PrayerTiles';
import { Screen } from '../../components/organisms/Screen';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useLocale } from '../../hooks/useLocale';
import { useTimetable } from '../../hooks/useTimetable';
import { BothDates } from './BothDates';
import { DuaOfTheDay } from './DuaOfTheDay';
import { KhatmaProgress } from './KhatmaProgress';
import { Masthead } from './Masthead';
import { PrayersToday } from './PrayersToday';

export function TodayScreen() {
  const { t } = useLocale();
  const timetable = useTimetable();
  const hasPainted = useHasPainted();
  return (
    <Screen isTabRoot masthead={<Masthead />} title={t('today.peace')} accent={t('today.uponYou')}>
      <BothDates />
      <Grid gap="xl">
        {timetable ? <PrayersToday timetable={timetable} /> : <PlaceNeeded />}
        {hasPainted && (
          <Column gap="lg">
            <AzkarSuggestion />
            <WirdProgress />
            <KhatmaProgress />
            <DuaOfTheDay />
            <PrayerTiles />
          </Column>
        )}
      </Grid>
    </Screen>
  );
}
