import SearchX from 'lucide-react-native/icons/search-x';
import { useLocale } from '../../hooks/useLocale';
import { EmptyState } from './EmptyState';

export function NoMatches() {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message')}
    />
  );
}
