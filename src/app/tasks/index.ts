import type { Services } from '../../services/services';
import { allOf, type Unsubscribe } from '../../utils/signal';
import { startAlerts } from './alerts';
import { startPlace } from './place';
import { startPrayer } from './prayer';

/** The work that goes on behind every screen, and can wait for the first one to be drawn. */
export const startLaterTasks = (services: Services): Unsubscribe =>
  allOf([startAlerts(services), startPrayer(services), startPlace(services)]);
