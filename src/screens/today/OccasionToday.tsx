import MoonStar from 'lucide-react-native/icons/moon-star';
import { ListRow } from '../../components/molecules/ListRow';
import { hijriOf } from '../../features/calendar/hijri';
import { occasionOn } from '../../features/calendar/occasions';
import type { Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';

export function OccasionToday({ today }: { today: Day }) {
  const { t } = useLocale();
  const occasion = occasionOn(hijriOf(today, useSetting('hijriOffset')));
  if (!occasion) return null;
  return (
    <ListRow
      testID="occasion"
      tone="gold"
      icon={MoonStar}
      title={t(`calendar.occasions.${occasion}.title`)}
      hint={t(`calendar.occasions.${occasion}.about`)}
      onPress={() => openPath('/calendar')}
    />
  );
}
