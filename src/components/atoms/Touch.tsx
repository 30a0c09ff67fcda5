import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '../../theme/metrics';
import { isStrayTap } from './strayTap';

export type TouchProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress?: () => void;
  /** What a screen reader says, where the text inside is not enough. */
  label?: string;
  /** False where a press shows in another way. */
  dims?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: React.ReactNode;
};

type KeyEvent = { key: string; preventDefault: () => void };

/** Browsers press only buttons on the space bar; switches, tabs and checkboxes need it too. */
const spaceBar = (onPress?: () => void) => ({
  onKeyDown(event: KeyEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress?.();
  },
});

/** Everything that can be tapped: a role, a target of 44, and a dimming when pressed. */
export function Touch({
  label,
  role = 'button',
  dims = true,
  style,
  disabled,
  onPress,
  ...rest
}: TouchProps) {
  const needsSpaceBar = Platform.OS === 'web' && role !== 'button' && !disabled;
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={event => isStrayTap(event) || onPress?.()}
      {...(needsSpaceBar && spaceBar(onPress))}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && dims && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A browser's dark focus ring would be lost on the edge of an emerald button.
  target: { minHeight: TARGET, minWidth: TARGET, outlineOffset: 3 },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
});
