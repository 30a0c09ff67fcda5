import type { ShortcutName } from '../../src/features/shortcuts';
import { MARK } from '../../src/theme/mark';
import { PALETTES } from '../../src/theme/palettes';
import { range } from '../../src/utils/numbers';

/** Paths in a square of `side`. One with a `stroke` width is outlined, and any other is filled. */
export type Drawing = { side: number; paths: { d: string; color: string; stroke?: number }[] };

const { page, bright } = PALETTES.light.surfaces;

export const EMERALD = page.heading;

export const mark = (line = page.background, lamp = bright.background): Drawing => ({
  side: 100,
  paths: [
    { d: MARK.niche, color: line, stroke: MARK.nicheStroke },
    { d: MARK.lamp, color: lamp },
  ],
});

const bead = (turn: number) => {
  const [x, y] = [Math.sin, Math.cos].map(part => 7.5 * part(turn * 2 * Math.PI));
  return `M${(10 + x!).toFixed(2)} ${(10.5 + y!).toFixed(2)}a2 2 0 1 0 4 0a2 2 0 1 0 -4 0Z`;
};

const outlined = (d: string) => ({ d, color: EMERALD, stroke: 2 });

export const SHORTCUT_DRAWINGS: Record<ShortcutName, Drawing> = {
  tasbih: {
    side: 24,
    paths: [
      {
        d: range(0, 8)
          .map(at => bead(at / 9))
          .join(''),
        color: EMERALD,
      },
      outlined('M12 19V23'),
    ],
  },
  duas: {
    side: 24,
    paths: [outlined('M10 21V15L7 11M6 21V18L3 14V4M14 21V15L17 11M18 21V18L21 14V4')],
  },
  audio: { side: 24, paths: [outlined('M4 10V14M8 6V18M12 3V21M16 8V16M20 11V13')] },
};
