import { startApp } from './src/app/startApp';
import { browserServices } from './src/services/browser/browserServices';

startApp(browserServices());
