import { AppState, type AppStateStatus } from 'react-native';
import type { Unsubscribe } from '../utils/signal';

export function onAppStateChange(listener: (state: AppStateStatus) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const onForeground = (listener: () => void) =>
  onAppStateChange(state => state === 'active' && listener());
