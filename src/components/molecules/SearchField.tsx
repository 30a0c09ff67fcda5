import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { TextField, type TextFieldProps } from '../atoms/TextField';

type Props = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: Props) {
  const { t } = useLocale();
  const { isCramped } = useTheme();
  return (
    <TextField
      hideLabel
      role="searchbox"
      placeholder={isCramped ? t('common.search') : props.label}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      leading={<Icon icon={Search} ink="muted" size={20} />}
      trailing={
        props.value !== '' && (
          <IconButton icon={X} label={t('common.clear')} onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
