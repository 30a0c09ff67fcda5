import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Column } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { Grid } from '../../components/molecules/Grid';
import { Loaded } from '../../components/molecules/Loaded';
import { Pager } from '../../components/molecules/Pager';
import { DaySheet } from '../../components/organisms/DaySheet';
import { WithTimetable, type Located } from '../../components/organisms/prayer/WithTimetable';
import { Screen } from '../../components/organisms/Screen';
import { addDays } from '../../features/time';
import { latestPrayerDay, weekStartOf } from '../../features/tracker/prayerLog';
import { useClock, useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { usePickedDay } from '../../hooks/usePickedDay';
import { useRecords } from '../../hooks/useRecords';
import { useSheet } from '../../hooks/useSheet';
import { EXCUSED_DAYS, PRAYER_LOG } from '../../services/database/tables';
import { readWeekLog } from '../../services/records/prayerLogRecords';
import { useTheme } from '../../theme/useTheme';
import { DayLog } from './DayLog';
import { WeekCounts } from './WeekCounts';
import { WeekStrip } from './WeekStrip';

function Tracker({ timetable }: Located) {
  const { t, format, firstWeekday } = useLocale();
  const { isWide } = useTheme();
  const today = useToday(timetable.zone);
  const latest = useClock(now => latestPrayerDay(timetable, now));
  const [picked, setPicked] = usePickedDay(latest);
  const daySheet = useSheet();

  const chosen = picked && picked > today ? today : (picked ?? latest);
  const first = weekStartOf(chosen, firstWeekday);
  const last = addDays(first, 6);
  const isThisWeek = last >= today;
  const week = useRecords(
    ['prayerLog', first],
    [PRAYER_LOG, EXCUSED_DAYS],
    records => readWeekLog(records, first),
    { keepPrevious: true },
  );

  return (
    <Screen
      title={t('tracker.title')}
      actions={
        <IconButton icon={CalendarDays} label={t('tracker.chooseDay')} onPress={daySheet.show} />
      }
    >
      <Pager
        title={t('tracker.span', {
          first: format.day(first, 'short'),
          last: format.day(last, 'short'),
        })}
        caption={isThisWeek ? t('tracker.thisWeek') : format.digits(last.slice(0, 4))}
        previous={{
          label: t('tracker.previousWeek'),
          onPress: () => setPicked(addDays(chosen, -7)),
        }}
        next={{
          label: t('tracker.nextWeek'),
          disabled: isThisWeek,
          onPress: () => setPicked(addDays(chosen, 7)),
        }}
      />
      <Loaded query={week}>
        {log => (
          <Grid gap="xl">
            <Column gap="xl">
              <WeekStrip {...{ first, chosen, today, log }} onChoose={setPicked} />
              {isWide && <WeekCounts log={log} />}
            </Column>
            <DayLog date={chosen} log={log} timetable={timetable} />
            {!isWide && <WeekCounts log={log} />}
          </Grid>
        )}
      </Loaded>
      <DaySheet
        sheet={daySheet}
        title={t('tracker.chooseDay')}
        value={chosen}
        max={today}
        onChange={setPicked}
      />
    </Screen>
  );
}

export function PrayerLogScreen() {
  return <WithTimetable title={useLocale().t('tracker.title')} screen={Tracker} />;
}
