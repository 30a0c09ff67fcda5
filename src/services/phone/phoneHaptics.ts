import type HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../device';

const PATTERNS = {
  light: 'impactLight',
  strong: 'impactHeavy',
  success: 'notificationSuccess',
} as const;

export const phoneHaptics = (library: Pick<typeof HapticFeedback, 'trigger'>): Haptics => ({
  // Without this option, Android gives nothing in silent mode, which is how a mosque is entered.
  pulse: grade => library.trigger(PATTERNS[grade], { ignoreAndroidSystemSettings: true }),
});
