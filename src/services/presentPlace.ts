import { placeAt } from '../features/place/placeAt';
import type { Place } from '../features/place/settings';
import { loadCities } from './content/cities';
import type { LocatorProblem } from './locator';
import type { Services } from './services';

/** Where the phone is now, named from the bundled cities. Nothing is sent anywhere. */
export async function findPresentPlace(services: Services): Promise<Place | LocatorProblem> {
  const fix = await services.locator.locate();
  if (typeof fix === 'string') return fix;
  return loadCities(services.content).then(
    cities => placeAt(cities, fix, services.clock.zone().name),
    () => 'unavailable',
  );
}
