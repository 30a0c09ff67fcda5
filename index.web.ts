import { startApp } from './src/app/startApp';
import { browserServices } from './src/services/browser/browserServices';
import { keepOffline } from './src/services/browser/keepOffline';

startApp(browserServices());
// Only a build has a service worker.
if (!__DEV__) keepOffline();
