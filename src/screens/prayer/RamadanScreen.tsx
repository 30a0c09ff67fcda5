import { AppText } from '../../components/atoms/AppText';
import { Grid } from '../../components/molecules/Grid';
import { HeroCard } from '../../components/molecules/HeroCard';
import { Notice } from '../../components/molecules/Notice';
import { ClockNotice } from '../../components/organisms/prayer/ClockNotice';
import { FastCountdown } from '../../components/organisms/prayer/FastCountdown';
import { SourceTags } from '../../components/organisms/prayer/SourceTags';
import { WithTimetable, type Located } from '../../components/organisms/prayer/WithTimetable';
import { ZoneNote } from '../../components/organisms/prayer/ZoneNote';
import { Screen } from '../../components/organisms/Screen';
import { comingRamadan, fastIn } from '../../features/prayer';
import { daysBetween } from '../../features/time';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { usePeriod } from '../../hooks/usePeriod';
import { usePlaceName } from '../../hooks/usePlaceName';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { inChunks } from '../../utils/lists';
import { RamadanTable } from './RamadanTable';

const HALF_MONTH = 15;

function Ramadan({ timetable }: Located) {
  const { t, format } = useLocale();
  const hijriOffset = useSetting('hijriOffset');
  const today = useToday(timetable.zone);
  const fast = fastIn(usePeriod(timetable), timetable, hijriOffset);
  const { year, days } = comingRamadan(today, hijriOffset);
  const times = days.map(timetable.on);
  const wait = daysBetween(today, days[0]!);

  return (
    <Screen title={t('prayer.ramadan.year', { year })} caption={usePlaceName() ?? undefined}>
      <ClockNotice />
      <HeroCard gap="xs">
        {fast ? (
          <FastCountdown fast={fast} zone={timetable.zone} />
        ) : (
          <>
            <AppText variant="title" ink="heading">
              {wait > 0 ? t('prayer.ramadan.begins', { count: wait }) : t('prayer.ramadan.over')}
            </AppText>
            <AppText variant="label" ink="accent">
              {t('prayer.span', { first: format.day(days[0]!), last: format.day(days.at(-1)!) })}
            </AppText>
          </>
        )}
      </HeroCard>
      <Grid gap="xl">
        {inChunks(days, HALF_MONTH).map((half, index) => (
          <RamadanTable
            key={index}
            timetable={timetable}
            days={half}
            firstNumber={index * HALF_MONTH + 1}
            today={today}
          />
        ))}
      </Grid>
      <SourceTags days={times} />
      <ZoneNote zone={timetable.zone} at={times[0]!.dhuhr} />
      {times.some(({ estimates }) => estimates.fajr ?? estimates.maghrib) && (
        <Notice message={t('prayer.ramadan.estimated')} />
      )}
      <Notice
        tone="panel"
        message={t('prayer.ramadan.sighting')}
        action={{ title: t('prayer.ramadan.openCalendar'), onPress: () => openPath('/calendar') }}
      />
    </Screen>
  );
}

export function RamadanScreen() {
  return <WithTimetable title={useLocale().t('prayer.ramadan.title')} screen={Ramadan} />;
}
