import type { Alert } from '../../src/features/alerts/alert';
import type { Clock } from '../../src/services/clock';
import type { AlertListener, Obstacle, Scheduler } from '../../src/services/scheduler';
import { timerScheduler } from '../../src/services/timerScheduler';
import type { Panel } from '../panel';

const line = ({ at, title, sound }: Alert) =>
  `${new Date(at).toISOString().slice(5, 16)}Z ${title} (${sound})`;

/** Stands in for a phone's notifications: alerts come due on the movable clock, into a log. */
export function loggingScheduler(panel: Panel, clock: Clock): Scheduler {
  const permission = panel.choice('Alert permission', [
    'granted',
    'grants when asked',
    'refuses when asked',
    'refused',
    'inexact',
    'muted',
  ]);
  const delivered: Alert[] = [];
  const openedSettings: Obstacle[] = [];
  let answered = '';
  let tell: AlertListener | undefined;

  const timer = timerScheduler(clock.now, (alert, listener) => {
    delivered.push(alert);
    tell = listener;
  });
  const actOnLast = (type: 'tapped' | 'dismissed') => () =>
    tell?.({ type, alert: delivered.at(-1)! });
  const [tap, dismiss] = [actOnLast('tapped'), actOnLast('dismissed')];

  panel.button('Tap the last alert', tap);
  panel.button('Dismiss it', dismiss);
  const redraw = panel.log('Alerts', () => [
    ...delivered.slice(-3).map(alert => `shown ${line(alert)}`),
    `${timer.pending().length} pending`,
    ...timer.pending().slice(0, 5).map(line),
  ]);
  panel.expose('alerts', { pending: timer.pending, delivered, openedSettings, tap, dismiss });

  return {
    ...timer,
    onlyWhileOpen: false,
    schedule: (...given) => timer.schedule(...given).then(redraw),
    cancelAll: () => timer.cancelAll().then(redraw),
    async obstacles() {
      const chosen = permission();
      if (chosen.endsWith('when asked') && answered !== chosen) return ['unasked'];
      if (chosen === 'granted' || chosen === 'grants when asked') return [];
      return [chosen === 'refuses when asked' ? 'refused' : chosen];
    },
    askPermission: async () => void (answered = permission()),
    openSettings: async obstacle => void openedSettings.push(obstacle),
  };
}
