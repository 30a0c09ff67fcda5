import { MOST_PACKED, packed, type MushafPack } from '../../../src/features/mushaf';
import { verseAt } from '../../../src/features/quran';
import { expectEqual } from '../expectations';
import { glyphLayers } from '../mushaf/glyphLayers';
import { justify } from '../mushaf/justify';
import { printedLines, spellingsOf } from '../mushaf/printedLines';
import { createShapeTable } from '../mushaf/shapeTable';
import { HAFS_FONT_FILE, hafsText } from '../quranSources';
import { packageFile, sha256, type ContentStep } from '../step';

/** The tables of glyph and contour numbers hold for this file only. */
const FONT_SHA256 = 'aa68bffce289b4c0ebac68e90502eb69e42356abcd1603cb2b8e99c2c723f145';

export const step: ContentStep = {
  async build(out) {
    const font = packageFile(HAFS_FONT_FILE);
    expectEqual('Checksum of the Hafs font', sha256(font), FONT_SHA256);
    const text = hafsText();
    const table = await createShapeTable(font);
    const verses = text.map((verse, at) =>
      packed(spellingsOf(verse, verseAt(at).ayah).map(spelling => table.idOf(spelling))),
    );
    const pages = printedLines(text).map(lines => lines.map(line => justify(table, line)));
    const { pieces, shapes, spellings } = table;
    const layers = glyphLayers(
      font,
      pieces.map(([glyph]) => glyph),
    );

    const count = (...kinds: string[]) =>
      pages.flat().filter(([kind]) => kinds.includes(kind)).length;
    expectEqual('Lines of text', count('full', 'centred'), 8820);
    expectEqual('Surah titles', count('title'), 114);
    expectEqual('Basmalas', count('basmala'), 112);
    expectEqual('Shapes fit the pack', shapes.length <= MOST_PACKED, true);
    out.pack('mushaf', { pieces, shapes, spellings, verses, pages, layers } satisfies MushafPack);
    out.file('assets/hafs.ttf', font);
    return `${pages.length} pages from ${shapes.length} shapes`;
  },
};
