import { parse } from 'opentype.js';
import { relativeOutline, type MushafPack, type Paths, type Script } from '../../features/mushaf';
import { loadedOnce } from '../../utils/async';
import { readPack, type ContentSource } from './contentSource';

/** The font may not be altered or excerpted, so outlines are read from the whole file as needed. */
export const loadScript = loadedOnce(async (content: ContentSource): Promise<Script> => {
  const [pack, file] = await Promise.all([
    readPack<MushafPack>(content, 'mushaf'),
    content.bytes('hafs.ttf'),
  ]);
  const { glyphs } = parse(file.slice().buffer, { lowMemory: true });
  const outlines: Paths[] = [];
  // The 286 medallions have the same gilding, which would be over half of all the outlines.
  const gildings = new Map<string, string>();

  function read(glyph: number): Paths {
    const outline = relativeOutline(glyphs.get(glyph).path.commands, pack.layers[glyph]);
    // A parsed glyph is many times the size of its outline, and is parsed again if it is needed.
    delete glyphs.glyphs[glyph];
    if (!gildings.has(outline.signs)) gildings.set(outline.signs, outline.signs);
    return { ...outline, signs: gildings.get(outline.signs)! };
  }
  return { ...pack, outline: glyph => (outlines[glyph] ??= read(glyph)) };
});
