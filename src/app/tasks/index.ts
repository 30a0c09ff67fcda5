import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../utils/signal';
import { startAlerts } from './alerts';
import { startAudio } from './audio';
import { startPlace } from './place';
import { startPrayer } from './prayer';
import { startShell } from './shell';

const together = (stops: Unsubscribe[]) => () => stops.forEach(stop => stop());

/** What the first screen depends on. */
export const startFirstTasks = (services: Services): Unsubscribe =>
  together([startAudio(services), startShell(services)]);

/** The work that goes on behind every screen, and can wait for the first one to be drawn. */
export const startLaterTasks = (services: Services): Unsubscribe =>
  together([startAlerts(services), startPrayer(services), startPlace(services)]);
