import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import { useLocale } from '../../../hooks/useLocale';
import { saveSettings, useSetting } from '../../../store/settingsStore';
import { IconButton } from '../../atoms/IconButton';

export function HapticsSwitch() {
  const { t } = useLocale();
  const isOn = useSetting('counterHaptics');
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={isOn ? Vibrate : VibrateOff}
      label={t('dhikr.haptics')}
      onPress={() => saveSettings({ counterHaptics: !isOn })}
    />
  );
}
