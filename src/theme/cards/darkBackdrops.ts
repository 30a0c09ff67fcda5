import { CARD_WIDTH } from '../../features/cards/drawing';
import { starPath } from '../shapes';
import type { Backdrop } from './backdrop';
import {
  border,
  crescent,
  eightfold,
  MIDDLE,
  niche,
  starfield,
  tablet,
  twelvefold,
} from './motifs';
import { atBothEnds, city, glow, halo, lantern, rosette } from './ornaments';

export const mihrab: Backdrop = {
  ground: '#03301f',
  light: '#0a5a43',
  text: '#fffaf0',
  accent: '#f0d283',
  draw: ({ height, reach, ground, light, accent }) => [
    { d: border(height), paint: light },
    { d: eightfold(height, 120), paint: accent, line: 1.6, opacity: 0.55 },
    { d: niche(height, reach, 0), paint: ground },
    halo(light, height, 490),
    { d: niche(height, reach, 0), paint: accent, line: 5 },
    { d: niche(height, reach, 14), paint: accent, line: 1.5 },
    { ...glow(accent, MIDDLE, reach * 0.72, reach * 0.36), opacity: 0.3 },
    {
      d: `M${MIDDLE} ${reach * 0.12 + 18}V${reach * 0.59}${starPath(MIDDLE, reach * 0.72, reach * 0.13)}`,
      paint: accent,
      line: 2,
    },
    { d: starPath(MIDDLE, reach * 0.72, reach * 0.085), paint: accent },
  ],
};

/** Each lantern's distance from the middle, and its top and size as parts of the reach. */
const LANTERNS = [
  [425, 0.3, 0.68],
  [285, 0.12, 0.5],
  [160, 0.36, 0.34],
] as const;

export const lanterns: Backdrop = {
  ground: '#1d0f33',
  light: '#47245f',
  text: '#fff7ec',
  accent: '#f5cd7f',
  draw: ({ height, reach, ground, light, accent }) => [
    { d: eightfold(height, 180), paint: accent, line: 1.5, opacity: 0.3 },
    glow(ground, MIDDLE, 0, height * 1.15, 0.72),
    halo(light, height, 620),
    { d: starfield(reach, 36), paint: accent, opacity: 0.6 },
    { d: crescent(MIDDLE, reach * 0.45, reach * 0.17), paint: accent },
    ...LANTERNS.flatMap(([out, top, size]) =>
      [MIDDLE - out, MIDDLE + out].flatMap(x =>
        lantern({ x, top: top * reach, size: size * Math.min(reach, 340) }, accent, '#ffb84d'),
      ),
    ),
  ],
};

export const night: Backdrop = {
  ground: '#081430',
  light: '#1f4478',
  text: '#f7f9ff',
  accent: '#f3dc9b',
  draw: ({ height, reach, light, text, accent }) => [
    glow(light, MIDDLE, height, height * 0.95, 0.1),
    { d: starfield(reach, 70), paint: text, opacity: 0.7 },
    glow(light, MIDDLE, reach * 0.55, reach * 0.9),
    { d: crescent(MIDDLE, reach * 0.55, reach * 0.27), paint: accent },
    { ...glow(accent, MIDDLE, height, reach * 1.15), opacity: 0.55 },
    ...city(height, reach, '#132c55', '#050d22'),
  ],
};

export const shamsa: Backdrop = {
  ground: '#380a17',
  light: '#6b1a2d',
  text: '#fff6ee',
  accent: '#efc987',
  draw: ({ height, reach, ground, light, accent }) => [
    halo(light, height, 680),
    { d: border(height, 34), paint: accent, line: 3 },
    { d: border(height, 46), paint: accent, line: 1 },
    ...atBothEnds(height, [
      glow(ground, MIDDLE, 0, reach * 1.05, 0.85),
      ...rosette(MIDDLE, 0, reach * 0.94, accent, light),
      { d: starPath(40, 40, 24) + starPath(CARD_WIDTH - 40, 40, 24), paint: accent },
    ]),
  ],
};

export const lattice: Backdrop = {
  ground: '#04363f',
  light: '#095663',
  text: '#f4fffd',
  accent: '#f2dca0',
  draw({ height, reach, ground, light, accent }) {
    const stars = twelvefold(height, 216);
    const panel = (inset: number) =>
      tablet(height, Math.min(reach * 0.36, 76) + inset, reach * 0.68 - 24 + inset);
    return [
      { d: border(height), paint: light },
      { d: stars, paint: ground, opacity: 0.7 },
      { d: stars, paint: accent, line: 1.8, opacity: 0.8 },
      { d: panel(0), paint: ground },
      { ...glow(light, MIDDLE, height / 2, height * 0.45), d: panel(0) },
      { d: panel(0), paint: accent, line: 5 },
      { d: panel(12), paint: accent, line: 1.2 },
    ];
  },
};
