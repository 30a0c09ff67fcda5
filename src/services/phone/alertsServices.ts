import * as notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { AlertsServices } from '../groups/alerts';
import { notifeeScheduler } from './notifeeScheduler';

export const alertsServices = (): AlertsServices => ({
  scheduler: notifeeScheduler(notifee, {
    isAndroid: Platform.OS === 'android',
    openAppSettings: () => Linking.openSettings(),
  }),
});
