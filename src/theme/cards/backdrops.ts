import type { Figure } from '../../features/cards/drawing';
import type { Subject } from '../../features/cards/subject';
import { lanterns, lattice, mihrab, night, shamsa } from './darkBackdrops';
import { arcade, dawn, manuscript, rose, zellige } from './lightBackdrops';
import { border } from './motifs';

export const BACKDROPS = {
  mihrab,
  night,
  lanterns,
  shamsa,
  lattice,
  manuscript,
  zellige,
  dawn,
  rose,
  arcade,
};

export type BackdropId = keyof typeof BACKDROPS;

export const BACKDROP_IDS = Object.keys(BACKDROPS) as BackdropId[];

export function drawBackdrop(id: BackdropId, height: number, reach: number): Figure[] {
  const { draw, ...colors } = BACKDROPS[id];
  return [{ d: border(height, -4), paint: colors.ground }, ...draw({ ...colors, height, reach })];
}

const SUITED = {
  verse: 'mihrab',
  text: 'manuscript',
  name: 'lattice',
  jumuah: 'dawn',
  ramadan: 'lanterns',
  fitr: 'night',
  adha: 'shamsa',
} as const;

/** The background that a card has until the user chooses one. */
export const suitedBackdrop = ({ kind, id }: Subject): BackdropId =>
  SUITED[kind === 'greeting' ? id : kind];
