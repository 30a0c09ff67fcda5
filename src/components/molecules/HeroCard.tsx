import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../../theme/metrics';
import { starPath } from '../../theme/shapes';
import { useTheme } from '../../theme/useTheme';
import { Card, type CardProps } from '../atoms/Card';

const ROSETTE = [98, 72, 46].map(radius => starPath(100, 100, radius)).join('');

/** A screen's one large dark card, with a faint rosette cropped by its corner. */
export function HeroCard({ tone = 'emerald', style, children, ...rest }: CardProps) {
  const { shadows, surfaces } = useTheme();
  return (
    <Card radius="hero" tone={tone} {...rest} style={[{ boxShadow: shadows.hero }, style]}>
      <View aria-hidden style={styles.crop}>
        <View style={styles.corner}>
          <Svg width={220} height={220} viewBox="0 0 200 200">
            <Path d={ROSETTE} fill={surfaces[tone].text} fillRule="evenodd" opacity={0.05} />
          </Svg>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  crop: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: RADIUS.hero,
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', top: -64, end: -64 },
});
