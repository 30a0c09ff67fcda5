import type { PermissionsAndroid, Platform } from 'react-native';
import type * as Geolocation from 'react-native-geolocation-service';
import { FIX_LIMITS, fixFrom, type Locator } from '../locator';

type Libraries = {
  geolocation: Pick<typeof Geolocation, 'getCurrentPosition' | 'requestAuthorization'>;
  permissions: Pick<typeof PermissionsAndroid, 'request'>;
  system: typeof Platform.OS;
};

export function phoneLocator({ geolocation, permissions, system }: Libraries): Locator {
  const askPermission = (): Promise<string> =>
    system === 'ios'
      ? geolocation.requestAuthorization('whenInUse')
      : permissions.request('android.permission.ACCESS_COARSE_LOCATION');

  return {
    async locate() {
      // Android rejects the request while there is no activity.
      const answer = await askPermission().catch(() => 'disabled');
      if (answer !== 'granted') return answer === 'disabled' ? 'unavailable' : 'denied';
      return fixFrom((onFix, onError) =>
        geolocation.getCurrentPosition(onFix, onError, FIX_LIMITS),
      );
    },
  };
}
