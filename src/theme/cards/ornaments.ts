import { CARD_WIDTH, type Figure } from '../../features/cards/drawing';
import { starPath } from '../shapes';
import { circle, LANTERN, MIDDLE, petals, repeated, skyline, star } from './motifs';

export const placed = (x: number, y: number, scale: number, upright = scale) =>
  `matrix(${scale} 0 0 ${upright} ${x} ${y})`;

export const glow = (color: string, x: number, y: number, radius: number, solid = 0): Figure => ({
  d: circle(x, y, radius),
  paint: { color, x, y, radius, solid },
});

/** A glow behind the words, drawn out to the card's own proportions. */
export const halo = (color: string, height: number, radius: number, solid = 0): Figure => ({
  ...glow(color, MIDDLE, MIDDLE, radius, solid),
  transform: placed(0, 0, 1, height / CARD_WIDTH),
});

/** The figures at the top of a card, and the same turned about its centre. */
export const atBothEnds = (height: number, figures: Figure[]): Figure[] => [
  ...figures,
  ...figures.map(figure => ({ ...figure, transform: placed(CARD_WIDTH, height, -1) })),
];

/** A sunburst medallion: rings of petals around a star. */
export function rosette(x: number, y: number, r: number, ink: string, wash: string): Figure[] {
  const ring = (from: number, to: number, count: number, shift = 0) =>
    petals(x, y, r * from, r * to, count, shift);
  const outer = ring(0.78, 1, 32);
  const inner = ring(0.46, 0.74, 16);
  const rims = [0.78, 0.755, 0.46, 0.435].map(part => circle(x, y, r * part)).join('');
  const heart = star(x, y, r * 0.43, 16, 60) + star(x, y, r * 0.326, 16, 60, 1 / 32);
  const line = Math.max(1, r / 170);
  return [
    { d: outer + circle(x, y, r * 0.78), paint: wash, opacity: 0.45 },
    { d: inner + heart, paint: wash },
    { d: outer + inner + rims + heart + starPath(x, y, r * 0.22), paint: ink, line },
    { d: ring(0.46, 0.64, 16) + ring(0.78, 0.92, 32), paint: ink, line: line / 2 },
    { d: ring(0.78, 0.85, 32) + ring(0.46, 0.54, 16) + starPath(x, y, r * 0.14), paint: ink },
    {
      d: repeated(16, at => {
        const angle = ((at + 0.5) * Math.PI) / 8;
        return starPath(x + r * 0.69 * Math.sin(angle), y + r * 0.69 * Math.cos(angle), r * 0.028);
      }),
      paint: ink,
    },
  ];
}

type Hanging = { x: number; top: number; size: number };

export function lantern({ x, top, size }: Hanging, metal: string, light: string): Figure[] {
  const transform = placed(x, top, size / 100);
  return [
    { ...glow(light, x, top + size * 0.56, size * 0.95), opacity: 0.4 },
    { d: `M${x} 0V${top + 2}`, paint: metal, line: 1.6 },
    { d: LANTERN.glass, paint: { color: light, x: 0, y: 57, radius: 36, solid: 0.2 }, transform },
    { d: LANTERN.glass + LANTERN.bars, paint: metal, line: 1.5, transform },
    { d: LANTERN.metal, paint: metal, transform },
    { d: starPath(0, 57, 5.5), paint: '#ffffff', transform },
  ];
}

/** Two rows of mosques at the foot of the card, no taller than `reach`. */
export function city(height: number, reach: number, far: string, near: string): Figure[] {
  const scale = Math.min(reach / 215, 1.7);
  const d = skyline();
  return [
    {
      d,
      paint: far,
      transform: placed(MIDDLE + 280 * scale, height - 12 * scale, scale, scale * 0.8),
    },
    { d, paint: near, transform: placed(MIDDLE, height, scale) },
  ];
}
