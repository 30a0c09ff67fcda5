/** The Hafs font's units to the em. All lengths in the pack are in these. */
export const EM = 2048;

/** The width of a full line of the mushaf. */
export const MEASURE = 16.25 * EM;

/** A word's ink passes its box by no more than this on either side. */
export const OVERHANG = 110;

/** What a contour of a glyph belongs to. Each layer has a colour of its own. */
export const LAYERS = ['letters', 'vowels', 'signs'] as const;

export type Layer = (typeof LAYERS)[number];

export type LineKind = 'full' | 'centred' | 'title' | 'basmala';

export type PackedLine = [kind: LineKind, shapes: string, gap: number];

/** A glyph as HarfBuzz placed it. */
export type Piece = [glyph: number, dx: number, dy: number, advance: number];

/** A shape is one way of drawing a word, a quarter sign or a verse's medallion. */
export type MushafPack = {
  pieces: Piece[];
  /** For each shape: its width, where its pen starts, and its pieces from left to right. */
  shapes: string[];
  /** For each shape, the text that it draws. */
  spellings: string[];
  /** For each verse, its shapes at their natural widths. */
  verses: string[];
  pages: PackedLine[][];
  /** For a glyph that is not all letters: each contour's position in `LAYERS`, as a digit. */
  layers: Record<number, string>;
};

const FIRST_CODE = 35;

/** A list of small numbers as one character each, which opens much faster than an array. */
export const packed = (numbers: number[]): string =>
  String.fromCharCode(...numbers.map(number => number + FIRST_CODE));

export const packedAt = (text: string, at: number): number => text.charCodeAt(at) - FIRST_CODE;

export function unpacked(text: string): number[] {
  const numbers = [];
  for (let at = 0; at < text.length; at++) numbers.push(packedAt(text, at));
  return numbers;
}

/** Above this, `packed` would write halves of surrogate pairs. */
export const MOST_PACKED = 0xd7ff - FIRST_CODE;

export const shapeWidth = ({ shapes }: MushafPack, shape: number): number =>
  packedAt(shapes[shape]!, 0);

export const QUARTER_SIGN = '۞';

/** The font draws bare Arabic-Indic digits as a verse's medallion. */
export const isMedallion = (spelling: string): boolean =>
  spelling[0]! >= '٠' && spelling[0]! <= '٩';
