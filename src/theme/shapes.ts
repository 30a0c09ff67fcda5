import { range } from '../utils/numbers';

/** The point at `radius` from a centre, `turn` of a full circle clockwise from above it. */
export function polar(x: number, y: number, radius: number, turn: number): string {
  const angle = 2 * Math.PI * turn;
  return `${(x + radius * Math.sin(angle)).toFixed(2)} ${(y - radius * Math.cos(angle)).toFixed(2)}`;
}

/** An eight-pointed star, as two squares would draw it. */
export function starPath(x: number, y: number, radius: number): string {
  const corners = range(0, 15).map(at => polar(x, y, at % 2 ? radius * 0.7654 : radius, at / 16));
  return `M${corners.join('L')}Z`;
}
