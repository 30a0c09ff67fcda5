import MoonStar from 'lucide-react-native/icons/moon-star';
import { ListRow } from '../../components/molecules/ListRow';
import { presentOccasion } from '../../features/calendar/occasions';
import type { Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';

const WHEN = { tonight: 'calendar.tonight', tomorrow: 'dates.tomorrow' } as const;

export function OccasionToday({ today, night }: { today: Day; night: Day | null }) {
  const { t, format } = useLocale();
  const occasion = presentOccasion(today, night, useSetting('hijriOffset'));
  if (!occasion) return null;
  const { id, when } = occasion;
  return (
    <ListRow
      testID="occasion"
      tone="gold"
      icon={MoonStar}
      title={t(`calendar.occasions.${id}.title`)}
      hint={format.facts(when && t(WHEN[when]), t(`calendar.occasions.${id}.about`))}
      onPress={() => openPath('/calendar')}
    />
  );
}
