import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useLocale } from '../../hooks/useLocale';
import { goBack } from '../../store/navigator';
import { IconButton } from '../atoms/IconButton';

export function BackButton({ onPress = goBack }: { onPress?: () => void }) {
  const { t } = useLocale();
  return (
    <IconButton icon={ChevronLeft} mirrors tone="soft" label={t('common.back')} onPress={onPress} />
  );
}
