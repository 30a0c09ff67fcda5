import { bearingBetween, kilometresBetween, type Point } from '../place/globe';

const KAABA = { lat: 21.4225, lng: 39.8262 };

/** The mosque and its courtyards. The city table's point for Makkah lies within them too. */
export const SACRED_MOSQUE_KM = 0.5;

/** Nearer than this, the qibla differs by several degrees across one town. */
export const NEAR_KAABA_KM = 100;

export const qiblaFrom = (point: Point) => ({
  bearing: bearingBetween(point, KAABA),
  distanceKm: kilometresBetween(point, KAABA),
});

const WINDS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** The nearest of the compass's eight points. */
export const windOf = (bearing: number) => WINDS[Math.round(bearing / 45) % 8]!;
