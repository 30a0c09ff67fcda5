import { PermissionsAndroid, Platform } from 'react-native';
import geolocation from 'react-native-geolocation-service';
import * as sensors from 'react-native-sensors';
import type { PlaceServices } from '../groups/place';
import { phoneCompass } from './phoneCompass';
import { phoneLocator } from './phoneLocator';

export const placeServices = (): PlaceServices => ({
  locator: phoneLocator({ geolocation, permissions: PermissionsAndroid, system: Platform.OS }),
  // Made on first use, so that start-up does not load the sensors and RxJS.
  compass: { watch: listener => phoneCompass(sensors, Platform.OS).watch(listener) },
});
