import type { Compass } from '../compass';
import type { Locator } from '../locator';

export type PlaceServices = { locator: Locator; compass: Compass };
