import { OVERHANG, packed, type Piece } from '../../../src/features/mushaf';

export type ShapeTable = Awaited<ReturnType<typeof createShapeTable>>;

/** Shapes each distinct text once with HarfBuzz, and numbers the results. */
export async function createShapeTable(fontFile: Uint8Array) {
  const harfBuzz = await import('harfbuzzjs');
  const font = new harfBuzz.Font(new harfBuzz.Face(new harfBuzz.Blob(fontFile)));
  const buffer = new harfBuzz.Buffer();
  const pieces: Piece[] = [];
  const inks: { left: number; right: number }[] = [];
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

  function pieceId(piece: Piece): number {
    const key = piece.join();
    if (!pieceIds.has(key)) {
      const { xBearing, width } = font.glyphExtents(piece[0])!;
      inks.push({ left: piece[1] + xBearing, right: piece[1] + xBearing + width });
      pieceIds.set(key, pieces.push(piece) - 1);
    }
    return pieceIds.get(key)!;
  }

  /** `drawn` is the spelling with any elongation. */
  function idOf(spelling: string, drawn = spelling): number {
    if (shapeIds.has(drawn)) return shapeIds.get(drawn)!;
    const ids = piecesOf(drawn).map(pieceId);
    let [pen, left, right] = [0, 0, 0];
    for (const id of ids) {
      left = Math.min(left, pen + inks[id]!.left + OVERHANG);
      right = Math.max(right, pen + inks[id]!.right - OVERHANG);
      pen += pieces[id]![3];
    }
    shapeIds.set(drawn, shapes.length);
    spellings.push(spelling);
    return shapes.push(packed([Math.max(pen, right) - left, -left, ...ids])) - 1;
  }

  return { pieces, shapes, spellings, piecesOf, idOf };
}
