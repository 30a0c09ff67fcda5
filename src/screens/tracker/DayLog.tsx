import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { Column } from '../../components/atoms/Flex';
import { ListRow } from '../../components/molecules/ListRow';
import { RowGroup } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { PRAYERS, type Timetable } from '../../features/prayer';
import type { Day } from '../../features/time';
import { hasBegun, outcomeOf, type Slot, type WeekLog } from '../../features/tracker/prayerLog';
import { useClock } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useWrite } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSpoken } from '../../hooks/useSpoken';
import { setExcused, stepOutcome } from '../../services/records/prayerLogRecords';
import { OutcomeMark } from './OutcomeMark';

type Props = { date: Day; log: WeekLog; timetable: Timetable };

function PrayerCell({ date, prayer, log, timetable }: Props & Slot) {
  const { t, format } = useLocale();
  const { clock, haptics } = useServices();
  const write = useWrite();
  const slot = { date, prayer };
  const isDue = useClock(now => hasBegun(timetable, slot, now));
  const isExcused = log.excused.includes(date);
  const outcome = outcomeOf(log, slot);
  const name = t(`common.prayers.${prayer}`);
  const idle = isExcused ? 'excused' : isDue ? 'unset' : 'notYet';
  const state = outcome && !isExcused ? t(`tracker.outcomes.${outcome}`) : t(`tracker.${idle}`);

  const label = t('tracker.state', { name, state });
  const [wasPressed, setPressed] = useState(false);
  useSpoken(wasPressed && label);

  async function step() {
    setPressed(true);
    const moment = { timetable, now: clock.now() };
    if (await write(records => stepOutcome(records, slot, moment)))
      haptics.pulse(outcome ? 'light' : 'success');
  }
  return (
    <ListRow
      title={name}
      hint={format.time(timetable.on(date)[prayer], timetable.zone)}
      value={state}
      label={label}
      trailing={<OutcomeMark size={36} state={isExcused ? 'excused' : outcome} />}
      disabled={isExcused || !isDue}
      onPress={step}
    />
  );
}

export function DayLog(props: Props) {
  const { t, format } = useLocale();
  const write = useWrite();
  const { date, log } = props;
  return (
    <Column gap="md">
      <RowGroup title={format.day(date, 'weekday')} note={t('tracker.howTo')}>
        {PRAYERS.map(prayer => (
          <PrayerCell key={`${date} ${prayer}`} prayer={prayer} {...props} />
        ))}
      </RowGroup>
      <SwitchRow
        tone="panel"
        icon={Moon}
        title={t('tracker.excuse.title')}
        hint={t('tracker.excuse.hint')}
        value={log.excused.includes(date)}
        onChange={isExcused => write(records => setExcused(records, date, isExcused))}
      />
    </Column>
  );
}
