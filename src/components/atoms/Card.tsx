import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Space } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { ToneContext, useTheme } from '../../theme/useTheme';
import { Touch, type TouchProps } from './Touch';

export type CardProps = TouchProps & {
  tone?: Tone;
  padding?: Space;
  gap?: Space;
  radius?: keyof typeof RADIUS;
};

/** A rounded surface. Text and icons inside take its inks. With `onPress` it is a button. */
export function Card({
  tone = 'card',
  padding = 'xl',
  gap = 'md',
  radius = 'tile',
  style,
  children,
  ...rest
}: CardProps) {
  const { surfaces, shadows, isCramped } = useTheme();
  const look = {
    backgroundColor: surfaces[tone].background,
    borderRadius: RADIUS[radius],
    padding: isCramped ? Math.min(SPACE[padding], SPACE.lg) : SPACE[padding],
    gap: SPACE[gap],
    boxShadow: tone === 'card' && radius !== 'pill' ? shadows.row : undefined,
  };
  // In a browser, an unflattened `look` would outrank any style that came from a style sheet.
  const styled = StyleSheet.flatten([look, style]);
  const inside = <ToneContext value={tone}>{children}</ToneContext>;

  return rest.onPress ? (
    <Touch {...rest} style={styled}>
      {inside}
    </Touch>
  ) : (
    <View
      testID={rest.testID}
      role={rest.role}
      aria-label={rest.label}
      onLayout={rest.onLayout}
      style={styled}
    >
      {inside}
    </View>
  );
}
