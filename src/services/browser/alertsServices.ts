import type { AlertsServices } from '../groups/alerts';
import { browserContent } from './browserContent';
import { browserScheduler } from './browserScheduler';

export const alertsServices = (): AlertsServices => ({
  scheduler: browserScheduler(window, browserContent),
});
