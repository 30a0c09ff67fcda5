import * as v from 'valibot';
import { ALERT_PATHS, alertSchema, type Alert } from '../../features/alerts/alert';
import type { ContentSource } from '../content/contentSource';
import { SOUND_FILES } from '../content/sounds';
import type { AlertListener, Obstacle, Scheduler } from '../scheduler';
import { timerScheduler } from '../timerScheduler';

type Browser = Pick<typeof window, 'Notification' | 'Audio' | 'navigator' | 'focus'>;

const OBSTACLES: Record<NotificationPermission, Obstacle[]> = {
  default: ['unasked'],
  denied: ['refused'],
  granted: [],
};

/** What public/alert-taps.js passes on from the service worker. */
const relayedSchema = v.object({ type: v.picklist(['tapped', 'dismissed']), alert: alertSchema });

export function browserScheduler(browser: Browser, content: ContentSource): Scheduler {
  function notify(alert: Alert, tell: AlertListener) {
    const options = {
      body: alert.body,
      silent: true,
      requireInteraction: !!alert.inFull,
    };
    try {
      const shown = new browser.Notification(alert.title, options);
      shown.onclose = () => tell({ type: 'dismissed', alert });
      shown.onclick = () => {
        browser.focus();
        shown.close();
        return tell({ type: 'tapped', alert });
      };
    } catch {
      // Browsers on phones let only a service worker notify.
      const data = { alert, path: ALERT_PATHS[alert.kind] };
      void browser.navigator.serviceWorker?.ready.then(worker =>
        worker.showNotification(alert.title, { ...options, data }),
      );
    }
  }

  const playTone = async () => new browser.Audio(await content.url(SOUND_FILES.tone)).play();

  const timer = timerScheduler(
    () => Date.now(),
    (alert, tell) => {
      notify(alert, tell);
      // A page that the user has not touched yet may make no sound.
      if (alert.sound !== 'silent' && !alert.inFull) playTone().catch(() => {});
    },
  );

  return {
    ...timer,
    listen(listener) {
      timer.listen(listener);
      browser.navigator.serviceWorker?.addEventListener('message', ({ data }) => {
        if (v.is(relayedSchema, data)) void listener(data);
      });
    },
    obstacles: async () =>
      browser.Notification ? OBSTACLES[browser.Notification.permission] : ['unsupported'],
    askPermission: async () => void (await browser.Notification.requestPermission()),
  };
}
