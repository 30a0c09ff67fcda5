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
  const labels = format.digits(t('calendar.offset.days')).split('|');
  const offsets = range(-2, 2).map((value, at) => ({
    value,
    label: labels[at]!,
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
