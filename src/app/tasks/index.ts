import type { Services } from '../../services/services';
import { bindAudio } from '../../store/audio/nowPlayingStore';
import { allOf, type Unsubscribe } from '../../utils/signal';
import { startAlerts } from './alerts';
import { startPlace } from './place';
import { startPrayer } from './prayer';
import { startShell } from './shell';

/** What the first screen depends on. Audio is never stopped: it outlasts the screens on Android. */
export function startFirstTasks(services: Services): Unsubscribe {
  bindAudio(services);
  return startShell(services);
}

/** The work that goes on behind every screen, and can wait for the first one to be drawn. */
export const startLaterTasks = (services: Services): Unsubscribe =>
  allOf([startAlerts(services), startPrayer(services), startPlace(services)]);
