import { starPath } from './shapes';

/** Path data, from the back: an emerald ground, a paper panel, gold lines and solid gold. */
type Illumination = Record<'ground' | 'panel' | 'tracery' | 'gilding', string>;

type Star = [x: number, y: number, radius: number];

const SIDES = [-1, 1];

function roundedBox(x: number, y: number, halfWidth: number, halfHeight: number, r: number) {
  const [w, h] = [2 * (halfWidth - r), 2 * (halfHeight - r)];
  return `M${x - w / 2} ${y - halfHeight}h${w}q${r} 0 ${r} ${r}v${h}q0 ${r} ${-r} ${r}h${-w}q${-r} 0 ${-r} ${-r}v${-h}q0 ${-r} ${r} ${-r}z`;
}

/** A panel whose two ends are pointed arches. */
function cartouche(x: number, y: number, halfWidth: number, halfHeight: number) {
  const end = (h: number) =>
    `c${0.9 * h} 0 ${0.7 * h} ${0.7 * h} ${1.4 * h} ${h}c${-0.7 * h} ${0.3 * h} ${-0.5 * h} ${h} ${-1.4 * h} ${h}`;
  return `M${x - halfWidth} ${y - halfHeight}h${2 * halfWidth}${end(halfHeight)}h${-2 * halfWidth}${end(-halfHeight)}z`;
}

const stars = (all: Star[], ...scales: number[]) =>
  all.flatMap(([x, y, radius]) => scales.map(by => starPath(x, y, radius * by))).join('');

/** A band as wide as the lines, centred on a point, for script of `em` points. */
export function surahBanner(x: number, y: number, half: number, em: number): Illumination {
  const rosettes = SIDES.flatMap((side): Star[] => [
    [x + side * (half - 0.85 * em), y, 0.36 * em],
    [x + side * (half - 1.95 * em), y, 0.6 * em],
    [x + side * (half - 3.05 * em), y, 0.36 * em],
  ]);
  return {
    ground: roundedBox(x, y, half, 0.82 * em, 0.3 * em),
    panel: cartouche(x, y, half - 4.6 * em, 0.68 * em),
    tracery: roundedBox(x, y, half - 0.14 * em, 0.68 * em, 0.18 * em) + stars(rosettes, 0.95),
    gilding: stars(rosettes, 0.5),
  };
}

/** A frame around the lines from `top` to `bottom`, with a pointed dome above and below. */
export function openingFrame(
  x: number,
  top: number,
  bottom: number,
  measure: number,
  em: number,
): Illumination {
  const middle = (top + bottom) / 2;
  const reach = (bottom - top) / 2 + 0.25 * em;
  const half = measure + 0.3 * em;
  const dome = (side: number, inset: number) => {
    const w = half - inset * em;
    const y = (ems: number) => middle + side * (reach + ems * em);
    const [foot, shoulder, tip] = [y(0.25 + inset), y(3.9 - inset), y(5.5 - 1.6 * inset)];
    const waist = y(3.2 - inset);
    return `M${x - w} ${foot}V${y(1.2)}C${x - w} ${shoulder} ${x - w / 4} ${waist} ${x} ${tip}C${x + w / 4} ${waist} ${x + w} ${shoulder} ${x + w} ${y(1.2)}V${foot}z`;
  };
  const rosettes = SIDES.flatMap(side =>
    [-3, -2, -1, 0, 1, 2, 3].map((step): Star => {
      const out = Math.abs(step);
      const across = step * (3 - 0.24 * out);
      return [
        x + across * em,
        middle + side * (reach + (2.3 - 0.33 * out) * em),
        (1.45 - 0.34 * out) * em,
      ];
    }),
  );
  return {
    ground: SIDES.map(side => dome(side, 0)).join(''),
    panel: roundedBox(x, middle, half, reach, 0.3 * em),
    tracery: SIDES.map(side => dome(side, 0.2)).join('') + stars(rosettes, 1, 0.72),
    gilding: stars(rosettes, 0.4),
  };
}
