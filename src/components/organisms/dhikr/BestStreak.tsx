import Trophy from 'lucide-react-native/icons/trophy';
import { useLocale } from '../../../hooks/useLocale';
import { Tag } from '../../atoms/Tag';

export function BestStreak({ days, testID }: { days: number; testID?: string }) {
  const { t } = useLocale();
  const text = t('dhikr.wird.best', { days: t('dates.days', { count: days }) });
  return <Tag testID={testID} icon={Trophy} text={text} />;
}
