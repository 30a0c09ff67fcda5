import { onForeground } from '../../services/appState';
import type { Services } from '../../services/services';
import { questionOf, refineTimes } from '../../store/refinementStore';
import { useSettings } from '../../store/settingsStore';
import type { Unsubscribe } from '../../utils/signal';

/** Refines the times on launch, on return to the foreground, and when their inputs change. */
export function startPrayer(services: Services): Unsubscribe {
  const refine = () => void refineTimes(services);
  const stopWaiting = onForeground(refine);
  const stopWatching = useSettings.subscribe((settings, before) => {
    if (questionOf(settings) !== questionOf(before)) refine();
  });
  refine();
  return () => {
    stopWaiting();
    stopWatching();
  };
}
