import type { PlaceServices } from '../groups/place';

export const placeServices = (): PlaceServices => ({});
