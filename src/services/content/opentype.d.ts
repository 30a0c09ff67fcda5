/** The package ships no types. This is the part of it that Munis uses. */
declare module 'opentype.js' {
  type Glyph = {
    path: { commands: import('../../features/mushaf/outlines').OutlineStep[] };
    /** Known once `path` has been read. */
    components?: { glyphIndex: number }[];
  };

  export function parse(
    file: ArrayBufferLike,
    options?: { lowMemory: boolean },
  ): { glyphs: { get(index: number): Glyph; glyphs: Record<number, unknown> } };
}
