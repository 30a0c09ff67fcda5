import { readCoordinates } from '../../src/features/place/coordinates';
import type { Locator, LocatorProblem } from '../../src/services/locator';

export const steeredLocator = (
  answer: () => LocatorProblem | 'granted',
  position: () => string,
): Locator => ({
  async locate() {
    const given = answer();
    return given === 'granted' ? (readCoordinates(position()).point ?? 'unavailable') : given;
  },
});
