import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { MOTION, RADIUS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Disc } from '../../atoms/Disc';
import { Touch } from '../../atoms/Touch';
import { countAtLift } from './countAtLift';

type Props = {
  size: number;
  /** Each change of it sends out a ripple. */
  count: number;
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
const RIPPLE = css.keyframes({
  from: { opacity: 0.5, transform: [{ scale: 0.85 }] },
  to: { opacity: 0, transform: [{ scale: 1.1 }] },
});

/** The round target of a counter, in a ring that fills. */
export function CountOrb({ size, count, fraction, isAtTarget, label, onPress, children }: Props) {
  const { faintLine, ornament } = useTheme();
  const [firstCount] = useState(count);
  const isStill = useReducedMotion() || count === firstCount;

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
      onPress={onPress}
      {...countAtLift(onPress)}
      dims={isStill}
      style={[styles.orb, { width: size, height: size }]}
    >
      {!isStill && (
        <Animated.View
          key={count}
          style={[
            styles.layer,
            {
              backgroundColor: ornament,
              opacity: 0,
              animationName: RIPPLE,
              animationDuration: MOTION.overlay,
              animationTimingFunction: 'ease-out',
            },
          ]}
        />
      )}
      <View aria-hidden style={[styles.layer, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={faintLine} />
          <Circle {...ring} stroke={ornament} strokeDasharray={[around * fraction, around]} />
        </Svg>
      </View>
      <Disc size={size - 2 * RING_GAP} tone={isAtTarget ? 'bright' : 'emerald'}>
        {children}
      </Disc>
    </Touch>
  );
}

const styles = StyleSheet.create({
  orb: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  layer: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, pointerEvents: 'none' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
