import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { Grid } from '../../components/molecules/Grid';
import { Pager } from '../../components/molecules/Pager';
import { AlertsNotice } from '../../components/organisms/alerts/AlertsNotice';
import { BadLink } from '../../components/organisms/BadLink';
import { DaySheet } from '../../components/organisms/DaySheet';
import { DayTimesList } from '../../components/organisms/prayer/DayTimesList';
import { NextPrayerHero } from '../../components/organisms/prayer/NextPrayerHero';
import { PrayerTiles } from '../../components/organisms/prayer/PrayerTiles';
import { TimeOfDayRow } from '../../components/organisms/prayer/TimeOfDayRow';
import { WithTimetable, type Located } from '../../components/organisms/prayer/WithTimetable';
import { Screen } from '../../components/organisms/Screen';
import { hijriOf } from '../../features/calendar';
import { lastThirdAfter } from '../../features/prayer';
import { addDays, isCovered, isDay, YEARS, type Day } from '../../features/time';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useParams, useSetParams } from '../../hooks/useParams';
import { usePlaceName } from '../../hooks/usePlaceName';
import { useSheet } from '../../hooks/useSheet';
import { useSetting } from '../../store/settingsStore';
import { EstimateNotice } from './EstimateNotice';
import { TimesSettings } from './TimesSettings';

function DailyTimes({ timetable }: Located) {
  const { t, format } = useLocale();
  const placeName = usePlaceName();
  const hijriOffset = useSetting('hijriOffset');
  const today = useToday(timetable.zone);
  const { day = today } = useParams();
  const setParams = useSetParams();
  const daySheet = useSheet();
  if (day !== today && !(isDay(day) && isCovered(day)))
    return <BadLink reason={t('prayer.badDay', YEARS)} />;

  const show = (chosen: Day) => setParams({ day: chosen === today ? undefined : chosen });
  const step = (label: string, by: number) => ({
    label,
    disabled: !isCovered(addDays(day, by)),
    onPress: () => show(addDays(day, by)),
  });

  return (
    <Screen
      title={t('prayer.title')}
      caption={placeName ?? undefined}
      actions={
        <IconButton icon={CalendarDays} label={t('prayer.chooseDay')} onPress={daySheet.show} />
      }
    >
      <Grid gap="xl">
        <Column gap="lg">
          <Pager
            title={format.day(day, 'full')}
            caption={format.hijri(hijriOf(day, hijriOffset))}
            previous={step(t('prayer.previousDay'), -1)}
            next={step(t('prayer.nextDay'), 1)}
          />
          {day === today ? (
            <NextPrayerHero timetable={timetable} />
          ) : (
            <Button
              compact
              kind="soft"
              title={t('prayer.backToToday')}
              onPress={() => show(today)}
            />
          )}
          <DayTimesList timetable={timetable} day={day}>
            <TimeOfDayRow
              name="lastThird"
              testID="last-third"
              time={format.time(lastThirdAfter(timetable, day), timetable.zone)}
            />
          </DayTimesList>
          <EstimateNotice timetable={timetable} day={day} />
          <AlertsNotice />
        </Column>
        <Column gap="xl">
          <PrayerTiles />
          <TimesSettings />
        </Column>
      </Grid>
      <DaySheet sheet={daySheet} title={t('prayer.chooseDay')} value={day} onChange={show} />
    </Screen>
  );
}

export function DailyTimesScreen() {
  return <WithTimetable title={useLocale().t('prayer.title')} screen={DailyTimes} />;
}
