import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../utils/signal';

export function startAlerts(_services: Services): Unsubscribe {
  return () => {};
}

export function registerAlertsBackground(_services: Services): void {}
