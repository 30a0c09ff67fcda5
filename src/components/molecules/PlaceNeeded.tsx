import MapPin from 'lucide-react-native/icons/map-pin';
import { useLocale } from '../../hooks/useLocale';
import { openPath } from '../../store/navigator';
import { EmptyState } from './EmptyState';

export function PlaceNeeded() {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={MapPin}
      title={t('common.placeNeeded.title')}
      message={t('common.placeNeeded.message')}
      action={{ title: t('common.placeNeeded.action'), onPress: () => openPath('/place') }}
    />
  );
}
