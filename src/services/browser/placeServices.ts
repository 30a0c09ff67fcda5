import type { PlaceServices } from '../groups/place';
import { browserCompass } from './browserCompass';
import { browserLocator } from './browserLocator';

export const placeServices = (): PlaceServices => ({
  locator: browserLocator(navigator.geolocation),
  compass: browserCompass(window),
});
