import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../utils/signal';

export function startPlace(_services: Services): Unsubscribe {
  return () => {};
}
