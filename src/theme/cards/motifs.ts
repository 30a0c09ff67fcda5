import { CARD_WIDTH } from '../../features/cards/drawing';
import { toRadians } from '../../utils/angles';
import { range } from '../../utils/numbers';
import { polar } from '../shapes';

export const MIDDLE = CARD_WIDTH / 2;

export const repeated = (count: number, draw: (at: number) => string): string =>
  range(0, Math.ceil(count) - 1)
    .map(draw)
    .join('');

export const box = (left: number, top: number, width: number, height: number) =>
  `M${left} ${top}h${width}v${height}h${-width}z`;

/** The card's outline, `inset` from its edges. */
export const border = (height: number, inset = 0) =>
  box(inset, inset, CARD_WIDTH - 2 * inset, height - 2 * inset);

export const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`;

/** A star whose arms leave its tips at `slope` degrees to the circle around it. */
export function star(x: number, y: number, radius: number, tips: number, slope: number, turn = 0) {
  const angle = toRadians(slope);
  const inner = (radius * Math.cos(angle)) / Math.cos(angle - Math.PI / tips);
  const corner = (at: number) => polar(x, y, at % 2 ? inner : radius, turn + at / tips / 2);
  return `${repeated(2 * tips, at => (at ? 'L' : 'M') + corner(at))}Z`;
}

/** A ring of pointed arches. `shift` turns it by that many petals. */
export function petals(x: number, y: number, from: number, to: number, count: number, shift = 0) {
  return repeated(count, at => {
    const point = (out: number, aside: number) =>
      polar(x, y, from + (to - from) * out, (at + shift + aside) / count);
    return `M${point(0, -0.5)}C${point(0.65, -0.56)} ${point(0.68, -0.12)} ${point(1, 0)}C${point(0.68, 0.12)} ${point(0.65, 0.56)} ${point(0, 0.5)}`;
  });
}

/** Eight-pointed stars whose arms run on into one another, over the whole card. */
export const eightfold = (height: number, step: number) =>
  repeated(height / step + 1, row =>
    repeated(CARD_WIDTH / step + 1, column => {
      const [x, y] = [column * step, row * step];
      const between = star(x + step / 2, y + step / 2, step * (Math.SQRT1_2 - 0.5), 4, 67.5, 1 / 8);
      return star(x, y, step / 2, 8, 67.5) + star(x, y, step * 0.2706, 8, 45, 1 / 16) + between;
    }),
  );

/** Twelve-pointed stars on a honeycomb, spreading from the card's centre. */
export function twelvefold(height: number, step: number): string {
  const pitch = (step * Math.sqrt(3)) / 2;
  const gap = step / Math.sqrt(3);
  const rows = Math.ceil(height / 2 / pitch);
  return repeated(2 * rows + 1, row =>
    repeated(CARD_WIDTH / step + 1, column => {
      const x = (column + ((row + rows) % 2) / 2) * step;
      const y = height / 2 + (row - rows) * pitch;
      return (
        star(x, y, step / 2, 12, 60) +
        star(x, y, step * 0.3536, 12, 60, 1 / 24) +
        star(x, y, step / 4, 12, 60) +
        star(x, y + gap, gap - step / 2, 3, 60) +
        star(x, y - gap, gap - step / 2, 3, 60, 1 / 2)
      );
    }),
  );
}

/** A prayer niche from the foot of the card, whose point is a little below its top. */
export function niche(height: number, reach: number, inset: number): string {
  const [left, right] = [48 + inset, CARD_WIDTH - 48 - inset];
  const y = (part: number) => reach * part + inset;
  return `M${left} ${height - left}V${reach * 1.55}C${left} ${y(0.32)} ${MIDDLE - 130} ${y(0.62)} ${MIDDLE} ${y(0.12) + inset * 0.3}C${MIDDLE + 130} ${y(0.62)} ${right} ${y(0.32)} ${right} ${reach * 1.55}V${height - left}z`;
}

/** A panel `side` and `end` in from the card's edges, its corners cut away in two lobes. */
export function tablet(height: number, side: number, end: number): string {
  const [across, down] = [CARD_WIDTH - 2 * side - 88, height - 2 * end - 88];
  const lobes = (x: number, y: number) => `a22 22 0 0 1 ${22 * x} ${22 * y}`.repeat(2);
  return `M${side + 44} ${end}h${across}${lobes(1, 1)}v${down}${lobes(-1, 1)}h${-across}${lobes(-1, -1)}v${-down}${lobes(1, -1)}z`;
}

export const crescent = (x: number, y: number, r: number) =>
  `M${polar(x, y, r, -0.02)}A${r} ${r} 0 1 0 ${polar(x, y, r, 0.29)}A${r * 0.84} ${r * 0.84} 0 1 1 ${polar(x, y, r, -0.02)}z`;

/** Small stars, spread evenly but in no pattern, from the top of the card down to `depth`. */
export const starfield = (depth: number, count: number) =>
  repeated(count, at => {
    const x = ((at * 0.7549 + 0.07 * Math.sin(at * at)) % 1) * CARD_WIDTH;
    const y = ((at * 0.5698 + 0.2) % 1) * depth;
    return at % 5 ? circle(x, y, 1.2 + (at % 3) * 0.6) : star(x, y, 7 + (at % 3) * 3, 4, 76);
  });

/** A lantern that hangs from the point 0 0 and is 100 high. */
export const LANTERN = {
  metal:
    'M0 0l3 5l-2 3C4 16 15 17 16 28h3v3h-38v-3h3C-15 17 -4 16 -1 8l-2 -3zM-15 80h30v3h-3l-9 8l1 3L0 100l-4 -6l1 -3l-9 -8h-3z',
  glass: 'M-16 31h32l8 13l-11 36h-26l-11 -36z',
  bars: 'M-7 31l-4 13l5 36M7 31l4 13l-5 36M-24 44l7 -5l6 5l11 -9l11 9l6 -5l7 5',
};

function dome(x: number, wall: number, r: number): string {
  const side = (by: number) => `${x + by * r * 1.3} ${-wall - r * 0.95}`;
  const neck = (by: number) => `${x + by * r * 0.25} ${-wall - r * 1.1}`;
  const top = -wall - r * 1.45;
  return `M${x - r} 0V${-wall}C${side(-1)} ${neck(-1)} ${x} ${top}C${neck(1)} ${side(1)} ${x + r} ${-wall}V0z${box(x - 1, top - 14, 2, 18)}${circle(x, top - 6, 3)}`;
}

const minaret = (x: number, height: number) =>
  dome(x, height - 26, 7) +
  box(x - 10, -height * 0.5, 20, height * 0.5) +
  box(x - 14, -height * 0.5, 28, 5) +
  box(x - 12, -height * 0.74, 24, 5);

const mosque = (x: number) =>
  dome(x, 62, 56) +
  [-1, 1]
    .map(
      side =>
        dome(x + side * 92, 46, 30) + minaret(x + side * 152, 190) + dome(x + side * 214, 32, 22),
    )
    .join('');

/** Mosques 200 high on the line y = 0, the middle one at x = 0, far enough to each side for any card. */
export const skyline = () => box(-2000, -28, 4000, 30) + repeated(7, at => mosque((at - 3) * 560));
