// Part of the service worker. Browsers on phones show notifications only through it, and tell only
// it what the user did with one. `data` is what browserScheduler.ts gave the notification.

async function tellApp(type, { alert }) {
  const [app] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  app?.postMessage({ type, alert });
  return app;
}

async function openAlert({ data }) {
  const app = await tellApp('tapped', data);
  await (app ? app.focus() : self.clients.openWindow(data.path));
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openAlert(event.notification));
});

self.addEventListener('notificationclose', event => {
  event.waitUntil(tellApp('dismissed', event.notification.data));
});
