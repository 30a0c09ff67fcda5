import type { Clock } from '../../src/services/clock';
import type { Panel } from '../panel';

const SHIFT_KEY = 'dev.clockShift';

/** The real clock, moved to another time from which it runs on. */
export function movableClock(real: Clock, panel: Panel) {
  let shift = Number(sessionStorage.getItem(SHIFT_KEY));
  const clock = {
    now: () => real.now() + shift,
    zone: real.zone,
    /** Any text that is not a time returns to the real one. */
    setTo(time: string) {
      shift = Date.parse(time) - real.now() || 0;
      sessionStorage.setItem(SHIFT_KEY, String(shift));
    },
  };
  const typed = panel.text('Time (ISO)', '');
  panel.button('Set the clock', () => clock.setTo(typed()));
  panel.expose('clock', clock);
  return clock;
}
