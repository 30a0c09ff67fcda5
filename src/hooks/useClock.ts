import { useSyncExternalStore } from 'react';
import { dayAt, displayZone, type Day, type Instant, type Zone } from '../features/time';
import { onAppStateChange } from '../services/appState';
import type { Clock } from '../services/clock';
import { useSettings } from '../store/settingsStore';
import { useServices } from './useServices';

const listeners = new Set<() => void>();
let stopTicking = () => {};

let reading: [now: Instant, phoneZone: Zone] | null = null;

/** One reading serves a whole render: React asks twice, and a second may end in between. */
function read(clock: Clock) {
  if (!reading) void Promise.resolve().then(() => (reading = null));
  return (reading ??= [clock.now(), clock.zone()]);
}

function tick() {
  reading = null;
  listeners.forEach(listener => listener());
}

function onEachSecond(listener: () => void) {
  if (listeners.size === 0) {
    const timer = setInterval(tick, 1000);
    const stopWatching = onAppStateChange(tick);
    stopTicking = () => {
      clearInterval(timer);
      stopWatching();
    };
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking();
  };
}

/**
 * A value worked out from the time, each second and on return to the foreground. The caller renders
 * again only when it changes, so `select` must give a primitive or an unchanged object.
 */
export function useClock<T>(select: (now: Instant, phoneZone: Zone) => T): T {
  const { clock } = useServices();
  return useSyncExternalStore(onEachSecond, () => select(...read(clock)));
}

/** Today in `zone`, or on the phone. It rolls over at midnight. */
export const useToday = (zone?: Zone): Day => useClock((now, phone) => dayAt(now, zone ?? phone));

/** The clock that the place's times are shown on. */
export function usePlaceZone(): Zone {
  const name = useSettings(settings => settings.place?.timezone);
  return useClock((_, phone) => (name ? displayZone(name, phone) : phone));
}
