import { useRef, useState } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Directed } from '../../../components/atoms/Directed';
import { useLocale } from '../../../hooks/useLocale';
import { RADIUS, TARGET } from '../../../theme/metrics';
import { useSurface } from '../../../theme/useTheme';
import { clamp } from '../../../utils/numbers';

type Props = {
  value: number;
  min: number;
  max: number;
  /** How far an arrow key or a screen reader's swipe moves it. */
  step: number;
  spoken: string;
  onChange: (value: number) => void;
  /** The labels under the bar, for the value that is being dragged to. */
  children: (shown: number) => React.ReactNode;
};

const THUMB = 18;
/** iOS makes nothing of the role `slider`, and VoiceOver could not move the bar. */
const SLIDER =
  Platform.OS === 'web'
    ? ({ role: 'slider' } as const)
    : ({ accessibilityRole: 'adjustable' } as const);
const MOVES: Partial<Record<string, number>> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  End: Infinity,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
};

export function SeekBar({ value, min, max, step, spoken, onChange, children }: Props) {
  const { t } = useLocale();
  const { accent, inset } = useSurface();
  const { background } = useSurface(inset);
  const frame = useRef({ left: 0, width: 1 });
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = dragged ?? value;
  const filled = `${max > min ? clamp((shown - min) / (max - min), 0, 1) * 100 : 0}%` as const;

  function valueAt({ nativeEvent }: GestureResponderEvent) {
    const fraction = (nativeEvent.pageX - frame.current.left) / frame.current.width;
    return Math.round(min + clamp(fraction, 0, 1) * (max - min));
  }
  function move(name: string) {
    if (MOVES[name]) onChange(clamp(value + MOVES[name] * step, min, max));
    return name in MOVES;
  }
  const onKeyDown = (event: { key: string; preventDefault: () => void }) =>
    move(event.key) && event.preventDefault();

  return (
    <Directed language="en">
      <View
        accessible
        focusable
        {...SLIDER}
        aria-label={t('audio.position')}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={Math.min(value, max)}
        aria-valuetext={spoken}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => move(nativeEvent.actionName)}
        {...(Platform.OS === 'web' && ({ onKeyDown } as object))}
        onLayout={({ nativeEvent }) => (frame.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => max > min}
        onResponderTerminationRequest={() => false}
        onResponderGrant={event => {
          frame.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDragged(valueAt(event));
          // Keeps Android's scroll view from taking the drag over.
          return true;
        }}
        onResponderMove={event => setDragged(valueAt(event))}
        onResponderTerminate={() => setDragged(null)}
        onResponderRelease={event => {
          setDragged(null);
          onChange(valueAt(event));
        }}
        style={styles.area}
      >
        <View style={[styles.track, { backgroundColor: background }]}>
          <View style={[styles.track, { width: filled, backgroundColor: accent }]} />
          <View style={[styles.thumb, { left: filled, backgroundColor: accent }]} />
        </View>
      </View>
      {children(shown)}
    </Directed>
  );
}

const styles = StyleSheet.create({
  area: { height: TARGET, justifyContent: 'center', userSelect: 'none' },
  track: { height: 6, borderRadius: RADIUS.pill, justifyContent: 'center', pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: RADIUS.pill,
  },
});
