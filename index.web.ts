import { startApp } from './src/app/startApp';
import { adaptPage } from './src/services/browser/adaptPage';
import { browserServices } from './src/services/browser/browserServices';
import { keepOffline } from './src/services/browser/keepOffline';

/** Half of the code belongs to other screens. In a file of its own, it does not hold Today back. */
async function loadScreens() {
  const { LATER_SCREENS } = await import('./src/navigation/laterScreens');
  // Last, since it fetches all of the content. Only a build has a service worker.
  if (!__DEV__) keepOffline();
  return LATER_SCREENS;
}

adaptPage();
startApp({ services: browserServices(), loadScreens, todayFirst: location.pathname === '/' });
