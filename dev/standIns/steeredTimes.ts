import type { PrayerTimesSource } from '../../src/services/prayerTimes/prayerTimesSource';
import type { Panel } from '../panel';
import { BEHAVIOURS, fixedTimesSource } from './prayerTimes';

/** The real client or its stand-in, as the panel says. */
export function steeredTimes(panel: Panel, real: PrayerTimesSource): PrayerTimesSource {
  const behaviour = panel.choice('Prayer-times service', [...BEHAVIOURS, 'real client']);
  const standIn = fixedTimesSource(behaviour);
  const chosen = () => (behaviour() === 'real client' ? real : standIn);
  return { fetchDays: (...question) => chosen().fetchDays(...question) };
}
