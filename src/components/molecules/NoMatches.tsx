import SearchX from 'lucide-react-native/icons/search-x';
import { useLocale } from '../../hooks/useLocale';
import { useSpoken } from '../../hooks/useSpoken';
import { EmptyState } from './EmptyState';

export function NoMatches() {
  const { t } = useLocale();
  useSpoken(t('common.noMatches.title'));
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message')}
    />
  );
}
