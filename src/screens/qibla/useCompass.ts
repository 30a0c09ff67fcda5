import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { easedHeading, guidanceFor, type Guidance } from '../../features/qibla';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useServices } from '../../hooks/useServices';
import { onAppStateChange } from '../../services/appState';
import { COMPASS_INTERVAL_MS } from '../../services/compass';
import { turnBetween } from '../../utils/angles';

export type CompassState = 'starting' | 'reliable' | 'unreliable' | 'missing' | 'silent';

const SILENT_AFTER_MS = 4000;
const GLIDE = { duration: 2 * COMPASS_INTERVAL_MS, easing: Easing.linear };

/**
 * Follows the true heading while the screen is in view. The heading is a shared value, so the dial
 * turns without a render; only a change of state or of guidance renders.
 */
export function useCompass(bearing: number, declination: number) {
  const { compass } = useServices();
  const isAppActive = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== 'background',
  );
  const isInView = useIsInFront() && isAppActive;
  const heading = useSharedValue(0);
  const [state, setState] = useState<CompassState>('starting');
  const [guidance, setGuidance] = useState<Guidance>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!isInView) return;
    let measured: number | undefined;
    let shown: number | undefined;
    let told: Guidance | undefined;

    // Browsers report only changes, so the smoothing runs on a timer and not on the readings.
    function follow() {
      if (measured === undefined) return;
      const next =
        shown === undefined
          ? heading.get() + turnBetween(heading.get(), measured)
          : easedHeading(shown, measured);
      if (next === shown) return;
      shown = next;
      heading.set(withTiming(shown, GLIDE));
      told = guidanceFor(turnBetween(shown, bearing), told);
      setGuidance(told);
    }
    const following = setInterval(follow, COMPASS_INTERVAL_MS);
    const patience = setTimeout(() => setState('silent'), SILENT_AFTER_MS);

    setState('starting');
    const stopSensors = compass.watch(reading => {
      clearTimeout(patience);
      if (reading !== 'missing') {
        measured = reading.magneticHeading + declination;
        return setState(reading.isReliable ? 'reliable' : 'unreliable');
      }
      pointNorth();
      setState('missing');
    });
    function pointNorth() {
      measured = shown = undefined;
      heading.set(0);
      setGuidance(undefined);
    }
    return () => {
      stopSensors();
      clearInterval(following);
      clearTimeout(patience);
      pointNorth();
    };
  }, [compass, isInView, bearing, declination, heading, attempt]);

  return { heading, state, guidance, retry: () => setAttempt(attempt + 1) };
}
