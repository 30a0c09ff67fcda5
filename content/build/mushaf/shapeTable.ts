import { OVERHANG, packed, type Piece } from '../../../src/features/mushaf';

export type ShapeTable = Awaited<ReturnType<typeof createShapeTable>>;

/** It reaches over to the next word on purpose, high above its letters. */
const SAJDAH_OVERLINE = '\u06e4';

/** Shapes each distinct text once with HarfBuzz, and numbers the results. */
export async function createShapeTable(fontFile: Uint8Array) {
  const harfBuzz = await import('harfbuzzjs');
  const font = new harfBuzz.Font(new harfBuzz.Face(new harfBuzz.Blob(fontFile)));
  const buffer = new harfBuzz.Buffer();
  const pieces: Piece[] = [];
  const extents: { xBearing: number; width: number }[] = [];
  const shapes: string[] = [];
  const spellings: string[] = [];
  const pieceIds = new Map<string, number>();
  const shapeIds = new Map<string, number>();
  const shaped = new Map<string, Piece[]>();

  function piecesOf(text: string): Piece[] {
    if (shaped.has(text)) return shaped.get(text)!;
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    harfBuzz.shape(font, buffer);
    const places = buffer.getGlyphPositions();
    const found = buffer.getGlyphInfos().map(({ codepoint: glyph }, at): Piece => {
      if (glyph === 0) throw new Error(`The font lacks a glyph of ${text}`);
      return [glyph, places[at]!.xOffset, places[at]!.yOffset, places[at]!.xAdvance];
    });
    shaped.set(text, found);
    return found;
  }

  /** A text's advance, widened where its ink would overhang too far. */
  function boxOf(text: string) {
    let [pen, left, right] = [0, 0, 0];
    for (const [glyph, dx, , advance] of piecesOf(text)) {
      const { xBearing, width } = (extents[glyph] ??= font.glyphExtents(glyph)!);
      left = Math.min(left, pen + dx + xBearing + OVERHANG);
      right = Math.max(right, pen + dx + xBearing + width - OVERHANG);
      pen += advance;
    }
    if (text.includes(SAJDAH_OVERLINE)) return { width: pen, start: 0 };
    return { width: Math.max(pen, right) - left, start: -left };
  }

  function pieceId(piece: Piece): number {
    const key = piece.join();
    if (!pieceIds.has(key)) pieceIds.set(key, pieces.push(piece) - 1);
    return pieceIds.get(key)!;
  }

  /** `drawn` is the spelling with any elongation. */
  function idOf(spelling: string, drawn = spelling): number {
    if (!shapeIds.has(drawn)) {
      const { width, start } = boxOf(drawn);
      shapeIds.set(drawn, shapes.length);
      shapes.push(packed([width, start, ...piecesOf(drawn).map(pieceId)]));
      spellings.push(spelling);
    }
    return shapeIds.get(drawn)!;
  }

  return {
    pieces,
    shapes,
    spellings,
    piecesOf,
    idOf,
    widthOf: (text: string) => boxOf(text).width,
  };
}
