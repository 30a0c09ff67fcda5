import { DeviceEventEmitter } from 'react-native';
import QuickActions from 'react-native-quick-actions';
import type { ShellServices } from '../groups/shell';
import { phoneShortcuts } from './phoneShortcuts';

export const shellServices = (): ShellServices => ({
  shortcuts: phoneShortcuts(QuickActions, DeviceEventEmitter),
});
