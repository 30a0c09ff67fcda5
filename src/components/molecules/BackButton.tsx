import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useLocale } from '../../hooks/useLocale';
import { goBack } from '../../store/navigator';
import { IconButton } from '../atoms/IconButton';

export function BackButton({ onPress }: { onPress?: () => void }) {
  const { t } = useLocale();
  useAndroidBack(onPress);
  return (
    <IconButton
      icon={ChevronLeft}
      mirrors
      tone="soft"
      label={t('common.back')}
      onPress={onPress ?? goBack}
    />
  );
}
