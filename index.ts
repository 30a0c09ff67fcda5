import './src/services/phone/installGlobals';
import { Running } from './src/app/Running';
import { startApp } from './src/app/startApp';
import { registerAlertsBackground } from './src/app/tasks/alerts';
import { phoneServices } from './src/services/phone/phoneServices';

const services = phoneServices();

registerAlertsBackground(services);
startApp({ services, loadRunning: async () => Running });
