import { StyleSheet } from 'react-native';
import { RADIUS, TARGET } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { Disc } from './Disc';
import { Icon, type IconProps } from './Icon';
import { Touch, type TouchProps } from './Touch';

type Props = TouchProps &
  IconProps & {
    label: string;
    /** The disc behind the icon. `soft` is the inset of the surface around it. */
    tone?: Tone | 'soft';
  };

export function IconButton({
  icon,
  ink,
  filled,
  mirrors,
  size = TARGET,
  tone,
  style,
  ...rest
}: Props) {
  const glyph = <Icon {...{ icon, ink, filled, mirrors }} size={Math.max(22, size * 0.42)} />;
  return (
    <Touch {...rest} style={[styles.button, style]}>
      {tone ? (
        <Disc size={size} tone={tone === 'soft' ? undefined : tone}>
          {glyph}
        </Disc>
      ) : (
        glyph
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
