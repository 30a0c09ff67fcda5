import type { Figure } from '../../features/cards/drawing';

/** Words lie on `ground`, on `light` or on a blend of the two. */
type Colors = Record<'ground' | 'light' | 'text' | 'accent', string>;

export type Backdrop = Colors & {
  /** Ornament may come `reach` in from the top and the foot, and 90 from the sides. */
  draw: (card: Colors & { height: number; reach: number }) => Figure[];
};
