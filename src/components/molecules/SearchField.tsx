import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useLocale } from '../../hooks/useLocale';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { TextField, type TextFieldProps } from '../atoms/TextField';

type Props = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: Props) {
  const { t } = useLocale();
  return (
    <TextField
      hideLabel
      role="searchbox"
      placeholder={props.label}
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
