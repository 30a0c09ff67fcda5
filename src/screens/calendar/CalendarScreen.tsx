import Table from 'lucide-react-native/icons/table';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Grid } from '../../components/molecules/Grid';
import { ListRow } from '../../components/molecules/ListRow';
import { RowGroup } from '../../components/molecules/Section';
import { FastingReminderGroup } from '../../components/organisms/alerts/FastingReminderGroup';
import { HijriOffsetRow } from '../../components/organisms/prayer/HijriOffsetRow';
import { Screen } from '../../components/organisms/Screen';
import type { Day } from '../../features/time';
import { usePlaceZone, useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { usePickedDay } from '../../hooks/usePickedDay';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { DualMonth } from './DualMonth';
import { UpcomingOccasions } from './UpcomingOccasions';

export function CalendarScreen() {
  const { t } = useLocale();
  const today = useToday(usePlaceZone());
  const offset = useSetting('hijriOffset');
  const [picked, setPicked] = usePickedDay(today);
  const scroller = useRef<ScrollView>(null);
  const chosen = picked ?? today;

  function reveal(day?: Day) {
    setPicked(day);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title={t('calendar.title')}
      scrollRef={scroller}
      actions={
        chosen !== today && (
          <Button compact kind="soft" title={t('dates.today')} onPress={() => reveal()} />
        )
      }
    >
      <Grid gap="xl">
        <DualMonth {...{ chosen, today, offset }} onChoose={setPicked} />
        <UpcomingOccasions {...{ today, offset }} onChoose={reveal} />
        <FastingReminderGroup />
        <RowGroup title={t('calendar.offset.section')} note={t('calendar.offset.note')}>
          <ListRow
            icon={Table}
            title={t('calendar.ramadanTimetable')}
            onPress={() => openPath('/prayer/ramadan')}
          />
          <HijriOffsetRow />
        </RowGroup>
      </Grid>
    </Screen>
  );
}
