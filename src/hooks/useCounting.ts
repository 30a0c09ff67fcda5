import { useRef } from 'react';
import type { Day } from '../features/time';
import type { Activity } from '../features/wird/wird';
import { markActivity } from '../services/records/wirdRecords';
import { useSettings } from '../store/settingsStore';
import { useServices } from './useServices';
import { useWriteToday } from './useWird';

/** What a counter does besides counting: it pulses, and ticks its activity in the wird. */
export function useCounting(activity: Activity) {
  const { haptics } = useServices();
  const write = useWriteToday();
  const tickedOn = useRef<Day | null>(null);

  return {
    pulse(isTarget: boolean) {
      if (useSettings.getState().counterHaptics) haptics.pulse(isTarget ? 'strong' : 'light');
    },
    finish: () =>
      write(async (records, today) => {
        tickedOn.current = (await markActivity(records, today, activity, true)) ? today : null;
      }),
    /** The finishing tap is undone. So is its tick, but never one that was there before. */
    unfinish: () =>
      write(async (records, today) => {
        if (tickedOn.current === today) await markActivity(records, today, activity, false);
      }),
  };
}
