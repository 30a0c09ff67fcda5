import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useLocale } from '../../../hooks/useLocale';
import { IconButton } from '../../atoms/IconButton';
import { TextField, type TextFieldProps } from '../../atoms/TextField';

/** Showing the text also matters for Arabic: an iPhone offers only Latin keys while it is hidden. */
export function PassphraseField(props: TextFieldProps) {
  const { t } = useLocale();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          label={t(isShown ? 'backup.hide' : 'backup.show')}
          onPress={() => setShown(!isShown)}
        />
      }
    />
  );
}
