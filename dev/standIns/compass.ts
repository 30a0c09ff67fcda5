import { COMPASS_INTERVAL_MS, type Compass } from '../../src/services/compass';

export const COMPASS_STATES = ['working', 'uncalibrated', 'missing', 'silent'] as const;

export function steeredCompass(
  state: () => (typeof COMPASS_STATES)[number],
  heading: () => string,
) {
  const compass: Compass & { watchers: number } = {
    watchers: 0,
    watch(listener) {
      function report() {
        if (state() === 'silent') return;
        const reading = {
          magneticHeading: Number(heading()) || 0,
          isReliable: state() === 'working',
        };
        listener(state() === 'missing' ? 'missing' : reading);
      }
      const timer = setInterval(report, COMPASS_INTERVAL_MS);
      compass.watchers++;
      return () => {
        clearInterval(timer);
        compass.watchers--;
      };
    },
  };
  return compass;
}
