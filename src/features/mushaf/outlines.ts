import type { SetLine, Token } from './lines';
import { EM, LAYERS, packedAt, type Layer, type MushafPack } from './pack';

/** A step of a TrueType outline, in font units with y upwards. */
export type OutlineStep =
  | { type: 'M' | 'L'; x: number; y: number }
  | { type: 'Q'; x: number; y: number; x1: number; y1: number }
  | { type: 'Z' };

/** SVG path data for each layer. */
export type Paths = Record<Layer, string>;

/** The typeset text with the font's outlines: all that it takes to draw any part of the Quran. */
export type Script = MushafPack & { outline: (glyph: number) => Paths };

/** TrueType has points halfway between units, so paths count in halves to stay whole numbers. */
const HALVES = 2;

const pair = (x: number, y: number) => (y < 0 ? `${x}${y}` : `${x} ${y}`);

/** A glyph as relative paths, so that putting it anywhere takes only a move before it. */
export function relativeOutline(steps: OutlineStep[], layerOfContour = ''): Paths {
  const parts = LAYERS.map(() => ({ data: [] as string[], x: 0, y: 0 }));
  let part = parts[0]!;
  let contour = 0;
  let pen = { x: 0, y: 0 };
  let mirrored: typeof pen | undefined;

  for (const step of steps) {
    if (step.type === 'Z') {
      part.data.push('z');
      continue;
    }
    const to = { x: Math.round(step.x * HALVES), y: Math.round(-step.y * HALVES) };
    const move = pair(to.x - pen.x, to.y - pen.y);
    if (step.type === 'Q') {
      const x = Math.round(step.x1 * HALVES);
      const y = Math.round(-step.y1 * HALVES);
      const isSmooth = mirrored?.x === x && mirrored.y === y;
      part.data.push(isSmooth ? `t${move}` : `q${pair(x - pen.x, y - pen.y)} ${move}`);
      mirrored = { x: 2 * to.x - x, y: 2 * to.y - y };
    } else if (step.type === 'M') {
      part = parts[Number(layerOfContour[contour++] ?? 0)]!;
      part.data.push(`m${pair(to.x - part.x, to.y - part.y)}`);
      Object.assign(part, to);
      mirrored = undefined;
    } else if (to.x !== pen.x || to.y !== pen.y) {
      part.data.push(`l${move}`);
      mirrored = undefined;
    }
    pen = to;
  }
  const [letters = '', vowels = '', signs = ''] = parts.map(({ data }) => data.join(''));
  return { letters, vowels, signs };
}

/** A line's three paths. A hidden word leaves its place empty, but for a sajdah sign. */
export function linePaths(
  script: Script,
  line: SetLine,
  isHidden?: (token: Token) => boolean,
): Paths {
  const paths = { letters: '', vowels: '', signs: '' };
  for (const token of line.tokens) {
    const isShown = !isHidden?.(token);
    const shape = script.shapes[token.shape]!;
    let pen = token.x + packedAt(shape, 1);
    // This runs a thousand times a page, so it makes no lists or iterators.
    for (let at = 2; at < shape.length; at++) {
      const { 0: glyph, 1: dx, 2: dy, 3: advance } = script.pieces[packedAt(shape, at)]!;
      const { letters, vowels, signs } = script.outline(glyph);
      const move = `M${pair((pen + dx) * HALVES, -dy * HALVES)}`;
      if (letters && isShown) paths.letters += move + letters;
      if (vowels && isShown) paths.vowels += move + vowels;
      if (signs) paths.signs += move + signs;
      pen += advance;
    }
  }
  return paths;
}

type Matrix = [number, number, number, number, number, number];

/** The SVG matrix that takes a line's paths to its place. */
export function lineMatrix({ left, baseline, size, stretch }: SetLine): Matrix {
  const scale = size / EM / HALVES;
  return [scale * stretch, 0, 0, scale, left, baseline];
}
