import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useLocale } from '../../hooks/useLocale';
import { MOTION } from '../../theme/metrics';

type Props = { enabled: boolean; onSwipe: (by: -1 | 1) => void; children: React.ReactNode };

const SLACK = 16;
const FAR_ENOUGH = 80;
/** A flick counts for the way that it would go on in this time. */
const FLICK_SECONDS = 0.1;

/** A card that follows the finger sideways. Swiping against the reading direction goes on. */
export function Swipeable({ enabled, onSwipe, children }: Props) {
  const { isRtl } = useLocale();
  const offset = useSharedValue(0);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() / 60}deg` }],
  }));
  const pan = Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-SLACK, SLACK])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const onward = (translationX + velocityX * FLICK_SECONDS) * (isRtl ? 1 : -1);
      if (isReleased && Math.abs(onward) > FAR_ENOUGH) onSwipe(onward > 0 ? 1 : -1);
      offset.set(withTiming(0, { duration: MOTION.overlay }));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={following}>{children}</Animated.View>
    </GestureDetector>
  );
}
