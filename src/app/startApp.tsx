import { registerRootComponent } from 'expo';
import { App, type Launch } from './App';

export function startApp(launch: Launch): void {
  registerRootComponent(() => <App {...launch} />);
}
