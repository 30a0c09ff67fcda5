import type { Services } from '../../src/services/services';
import type { Panel } from '../panel';
import { BEHAVIOURS, fixedTimesSource } from './prayerTimes';

export function prayerStandIns(panel: Panel, real: Services): Partial<Services> {
  const behaviour = panel.choice('Prayer-times service', [...BEHAVIOURS, 'real client']);
  const standIn = fixedTimesSource(behaviour);
  const chosen = () => (behaviour() === 'real client' ? real.prayerTimes : standIn);
  return { prayerTimes: { fetchDays: (...question) => chosen().fetchDays(...question) } };
}
