import MoonStar from 'lucide-react-native/icons/moon-star';
import { hijriOf } from '../../../features/calendar';
import { usePlaceZone, useToday } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { saveSettings, useSetting } from '../../../store/settingsStore';
import { range } from '../../../utils/numbers';
import { ChoiceRow } from '../ChoiceRow';

export function HijriOffsetRow() {
  const { t, format } = useLocale();
  const today = useToday(usePlaceZone());
  const offsets = range(-2, 2).map(value => ({
    value,
    label: value
      ? `${value < 0 ? '−' : '+'} ${t('dates.days', { count: Math.abs(value) })}`
      : t('calendar.offset.none'),
    hint: t('calendar.offset.today', { date: format.hijri(hijriOf(today, value)) }),
  }));
  return (
    <ChoiceRow
      icon={MoonStar}
      label={t('calendar.offset.title')}
      options={offsets}
      value={useSetting('hijriOffset')}
      onChange={hijriOffset => saveSettings({ hijriOffset })}
    />
  );
}
