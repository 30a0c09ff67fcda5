import './src/services/phone/installGlobals';
import { startApp } from './src/app/startApp';
import { registerAlertsBackground } from './src/app/tasks/alerts';
import { LATER_SCREENS } from './src/navigation/laterScreens';
import { phoneServices } from './src/services/phone/phoneServices';

const services = phoneServices();

registerAlertsBackground(services);
startApp({ services, loadScreens: async () => LATER_SCREENS });
