import { create } from 'zustand';
import { calculationOf } from '../features/prayer/calculationOf';
import type { Settings } from '../features/settings';
import { addDays, dayAt, displayZone } from '../features/time';
import { SERVICE_TIMEOUT_MS } from '../services/prayerTimes/prayerTimesSource';
import { REFINED_CACHE, type RefinedCache } from '../services/prayerTimes/refinedCache';
import type { Services } from '../services/services';
import type { KeyValueStore } from '../services/settingsStorage';
import { loadedOnce } from '../utils/async';
import { useSettings } from './settingsStore';

const DAYS_ASKED = 31;

type Refinement = { cache: RefinedCache | null; status: 'idle' | 'asking' | 'offline' };

export const useRefinement = create<Refinement>(() => ({ cache: null, status: 'idle' }));

/** All that a service's answer depends on, as text. Null while there is nothing to ask. */
export function questionOf(settings: Settings): string | null {
  const { timesService, place } = settings;
  return timesService && place && JSON.stringify([timesService, calculationOf(settings)]);
}

/** Brings back the days that were kept for offline use. It never fails. */
export const loadRefinedDays = loadedOnce(async (keyValue: KeyValueStore) =>
  useRefinement.setState({ cache: await REFINED_CACHE.read(keyValue), status: 'idle' }),
);

const inTime = <T>(work: Promise<T>) =>
  new Promise<T>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The service is too slow')),
      SERVICE_TIMEOUT_MS,
    );
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

let pending: { question: string } | null = null;

/** Drops days that answer other settings, then asks the service: once a day, unless `again`. */
export async function refineTimes(
  { keyValue, clock, prayerTimes }: Pick<Services, 'keyValue' | 'clock' | 'prayerTimes'>,
  { again = false } = {},
): Promise<void> {
  await loadRefinedDays(keyValue);
  const keep = (cache: RefinedCache | null) => {
    useRefinement.setState({ cache, status: 'idle' });
    return REFINED_CACHE.write(keyValue, cache);
  };
  const settings = useSettings.getState();
  const question = questionOf(settings);
  const calculation = calculationOf(settings);
  const address = settings.timesService;
  const { cache, status } = useRefinement.getState();
  if (status === 'asking' && pending?.question === question) return;

  pending = null;
  if (cache && cache.question !== question) void keep(null);
  if (!question || !calculation || !address) return useRefinement.setState({ status: 'idle' });

  const { lat, lng, method, asrSchool, ...details } = calculation;
  const askedOn = dayAt(clock.now(), displayZone(details.timezone, clock.zone()));
  if (!again && cache?.question === question && cache.askedOn === askedOn) return;

  const request = (pending = { question });
  useRefinement.setState({ status: 'asking' });
  const days = await inTime(
    prayerTimes.fetchDays(lat, lng, method, asrSchool, askedOn, DAYS_ASKED, {
      address,
      ...details,
    }),
  ).catch(() => null);
  if (pending !== request) return;
  if (!days) return useRefinement.setState({ status: 'offline' });
  // Yesterday's Isha may still be to come.
  const yesterday = useRefinement
    .getState()
    .cache?.days.filter(({ date }) => date === addDays(askedOn, -1));
  await keep({ question, askedOn, days: [...(yesterday ?? []), ...days] });
}
