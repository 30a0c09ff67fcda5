import MoonStar from 'lucide-react-native/icons/moon-star';
import Table from 'lucide-react-native/icons/table';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Grid } from '../../components/molecules/Grid';
import { ListRow } from '../../components/molecules/ListRow';
import { RowGroup } from '../../components/molecules/Section';
import { ChoiceRow } from '../../components/organisms/ChoiceRow';
import { FastingReminderGroup } from '../../components/organisms/FastingReminderGroup';
import { Screen } from '../../components/organisms/Screen';
import { hijriOf } from '../../features/calendar';
import type { Day } from '../../features/time';
import { usePlaceZone, useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { saveSettings, useSetting } from '../../store/settingsStore';
import { range } from '../../utils/numbers';
import { DualMonth } from './DualMonth';
import { UpcomingOccasions } from './UpcomingOccasions';

export function CalendarScreen() {
  const { t, format } = useLocale();
  const today = useToday(usePlaceZone());
  const offset = useSetting('hijriOffset');
  const [picked, setPicked] = useState<Day>();
  const scroller = useRef<ScrollView>(null);
  const chosen = picked ?? today;

  function reveal(day?: Day) {
    setPicked(day);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }
  const offsets = range(-2, 2).map(value => ({
    value,
    label: value
      ? `${value < 0 ? '−' : '+'} ${t('dates.days', { count: Math.abs(value) })}`
      : t('calendar.offset.none'),
    hint: t('calendar.offset.today', { date: format.hijri(hijriOf(today, value)) }),
  }));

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
          <ChoiceRow
            icon={MoonStar}
            label={t('calendar.offset.title')}
            options={offsets}
            value={offset}
            onChange={hijriOffset => saveSettings({ hijriOffset })}
          />
        </RowGroup>
      </Grid>
    </Screen>
  );
}
