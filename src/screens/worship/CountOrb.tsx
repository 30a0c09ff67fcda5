import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Disc } from '../../components/atoms/Disc';
import { Touch } from '../../components/atoms/Touch';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

type Props = {
  size: number;
  /** How much of the ring is gold. */
  fraction: number;
  /** Turns the orb gold, for those who feel no haptics. */
  isAtTarget: boolean;
  label: string;
  onPress: () => void;
  children: React.ReactNode;
};

const RING_WIDTH = 5;
const RING_GAP = 12;
const RIPPLE = { duration: 600, easing: Easing.out(Easing.cubic) };

/** The round target of a counter, in a ring that fills. A tap squeezes it and sends out a ripple. */
export function CountOrb({ size, fraction, isAtTarget, label, onPress, children }: Props) {
  const { faintLine, ornament, shadows } = useTheme();
  const spread = useSharedValue(1);
  const ripple = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - spread.get()),
    transform: [{ scale: 0.85 + 0.25 * (spread.get() % 1) }],
  }));
  const squeeze = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(spread.get(), [0, 0.7, 1], [0.94, 1, 1]) }],
  }));

  function press() {
    onPress();
    spread.set(0);
    spread.set(withTiming(1, RIPPLE));
  }

  const centre = size / 2;
  const ring = {
    cx: centre,
    cy: centre,
    r: centre - RING_WIDTH / 2,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };
  const around = 2 * Math.PI * ring.r;
  return (
    <Touch
      testID="count-orb"
      label={label}
      onPress={press}
      style={[styles.orb, { width: size, height: size }]}
    >
      <Animated.View style={[styles.layer, { backgroundColor: ornament }, ripple]} />
      <View aria-hidden style={[styles.layer, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={faintLine} />
          <Circle {...ring} stroke={ornament} strokeDasharray={[around * fraction, around]} />
        </Svg>
      </View>
      <Animated.View style={[{ borderRadius: RADIUS.pill, boxShadow: shadows.row }, squeeze]}>
        <Disc size={size - 2 * RING_GAP} tone={isAtTarget ? 'bright' : 'emerald'}>
          {children}
        </Disc>
      </Animated.View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  orb: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  layer: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, pointerEvents: 'none' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
