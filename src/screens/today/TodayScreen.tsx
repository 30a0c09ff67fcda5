import { Column } from '../../components/atoms/Flex';
import { AzkarSuggestion } from '../../components/organisms/dhikr/AzkarSuggestion';
import { WirdProgress } from '../../components/organisms/dhikr/WirdProgress';
import { PrayerTiles } from '../../components/organisms/prayer/PrayerTiles';
import { useHasPainted } from '../../hooks/useAfterFrame';
import { DuaOfTheDay } from './DuaOfTheDay';
import { KhatmaProgress } from './KhatmaProgress';
import { TodayTimes } from './TodayTimes';

export function TodayScreen() {
  const hasPainted = useHasPainted();
  return (
    <TodayTimes>
      {hasPainted && (
        <Column gap="lg">
          <AzkarSuggestion />
          <WirdProgress />
          <KhatmaProgress />
          <DuaOfTheDay />
          <PrayerTiles />
        </Column>
      )}
    </TodayTimes>
  );
}
