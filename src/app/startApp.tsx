import { registerRootComponent } from 'expo';
import type { Services } from '../services/services';
import { App } from './App';

export function startApp(services: Services): void {
  registerRootComponent(() => <App services={services} />);
}
