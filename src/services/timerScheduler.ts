import { MOST_PENDING, STALE_AFTER_MS, type Alert } from '../features/alerts/alert';
import type { Instant } from '../features/time';
import type { AlertListener, Scheduler } from './scheduler';

/** A long timeout stands still while a computer sleeps, so the clock is read at short steps. */
const CHECK_EVERY_MS = 1000;

type TimerScheduler = Omit<Scheduler, 'obstacles' | 'askPermission'> & { pending(): Alert[] };

/** Keeps alerts in memory, and hands each to `show` when its time comes. */
export function timerScheduler(
  now: () => Instant,
  show: (alert: Alert, tell: AlertListener) => void,
): TimerScheduler {
  let pending: Alert[] = [];
  let tell: AlertListener = async () => {};
  let timer: ReturnType<typeof setInterval> | undefined;

  function deliverDue(): Instant {
    const time = now();
    const due = pending.filter(alert => alert.at <= time);
    pending = pending.filter(alert => alert.at > time);
    for (const alert of due) {
      const isStale = time - alert.at > STALE_AFTER_MS;
      if (!isStale) show(alert, tell);
      void tell(isStale ? { type: 'outdated' } : { type: 'delivered', alert, isAppOpen: true });
    }
    return time;
  }

  async function schedule(alerts: Alert[]) {
    const deliveredUpTo = deliverDue();
    pending = alerts.filter(alert => alert.at > deliveredUpTo);
    clearInterval(timer);
    if (pending.length > 0) timer = setInterval(deliverDue, CHECK_EVERY_MS);
  }

  return {
    limit: MOST_PENDING,
    onlyWhileOpen: true,
    schedule,
    cancelAll() {
      pending = [];
      return schedule([]);
    },
    listen: listener => void (tell = listener),
    pending: () => pending,
  };
}
