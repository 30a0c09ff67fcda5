import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../utils/signal';
import { startAlerts } from './alerts';
import { startAudio } from './audio';
import { startPlace } from './place';
import { startPrayer } from './prayer';
import { startShell } from './shell';

/** Starts the work that goes on behind every screen. */
export function startTasks(services: Services): Unsubscribe {
  const stops = [startAudio, startAlerts, startPrayer, startPlace, startShell].map(start =>
    start(services),
  );
  return () => stops.forEach(stop => stop());
}
