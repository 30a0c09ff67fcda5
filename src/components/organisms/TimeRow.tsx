import { useState } from 'react';
import { clockOfMinutes, minutesOfClock, type ClockTime } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { useSetting } from '../../store/settingsStore';
import { Button } from '../atoms/Button';
import { Segmented } from '../molecules/Choices';
import { ListRow, type ListRowProps } from '../molecules/ListRow';
import { NumberField } from '../molecules/NumberField';
import { Sheet } from './Sheet';

type FormProps = { value: ClockTime; onChange: (time: ClockTime) => void };

function TimeForm({ value, onChange }: FormProps) {
  const { t } = useLocale();
  const hasHalves = useSetting('hourCycle') === 12;
  const startHour = Math.floor(minutesOfClock(value) / 60);
  const [hour, setHour] = useState<number | null>(hasHalves ? startHour % 12 || 12 : startHour);
  const [minute, setMinute] = useState<number | null>(minutesOfClock(value) % 60);
  const [half, setHalf] = useState(startHour < 12 ? 0 : 12);
  const time =
    hour !== null &&
    minute !== null &&
    clockOfMinutes((hasHalves ? (hour % 12) + half : hour) * 60 + minute);
  const submit = () => time && onChange(time);
  const halves = [
    { value: 0, label: t('dates.am') },
    { value: 12, label: t('dates.pm') },
  ];

  return (
    <>
      <NumberField
        label={t('dates.hour')}
        value={hour}
        onChange={setHour}
        min={hasHalves ? 1 : 0}
        max={hasHalves ? 12 : 23}
      />
      <NumberField
        label={t('dates.minute')}
        value={minute}
        onChange={setMinute}
        onSubmitEditing={submit}
        min={0}
        max={59}
        step={5}
      />
      {hasHalves && (
        <Segmented label={t('dates.halfOfDay')} options={halves} value={half} onChange={setHalf} />
      )}
      <Button title={t('common.done')} disabled={!time} onPress={submit} />
    </>
  );
}

type Props = FormProps & { label: string } & Pick<ListRowProps, 'icon' | 'hint' | 'tone'>;

/** A row that shows a time of day and opens a sheet to change it. */
export function TimeRow({ label, value, onChange, ...row }: Props) {
  const { format } = useLocale();
  const sheet = useSheet();

  return (
    <>
      <ListRow
        {...row}
        title={label}
        value={format.clock(minutesOfClock(value))}
        onPress={sheet.show}
      />
      <Sheet {...sheet.props} title={label}>
        <TimeForm value={value} onChange={sheet.closing(onChange)} />
      </Sheet>
    </>
  );
}
