import { FIX_LIMITS, fixFrom, type Locator } from '../locator';

export const browserLocator = (geolocation: Geolocation): Locator => ({
  locate: () =>
    fixFrom((onFix, onError) => geolocation.getCurrentPosition(onFix, onError, FIX_LIMITS)),
});
