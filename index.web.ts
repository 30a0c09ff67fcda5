import { startApp } from './src/app/startApp';
import { adaptPage } from './src/services/browser/adaptPage';
import { browserServices } from './src/services/browser/browserServices';
import { keepOffline } from './src/services/browser/keepOffline';

/** The navigators and screens are most of the code. In a file apart, they hold no times back. */
async function loadRunning() {
  const { Running } = await import('./src/app/Running');
  // Last, since it fetches all of the content. Only a build has a service worker.
  if (!__DEV__) keepOffline();
  return Running;
}

adaptPage();
startApp({ services: browserServices(), loadRunning, todayFirst: location.pathname === '/' });
