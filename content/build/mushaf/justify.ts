import { EM, MEASURE, OVERHANG, packed, type PackedLine } from '../../../src/features/mushaf';
import { clamp } from '../../../src/utils/numbers';
import type { PrintedLine } from './printedLines';
import type { ShapeTable } from './shapeTable';

const GAP = { least: 2 * OVERHANG + 40, natural: 450, easy: 560, most: EM };
const MOST_STRETCH = 1.12;
const MOST_KASHIDAS = 3;
const KASHIDA = 'ـ';

/** A letter that joins the next one, with its marks. Lam is left as it is. */
const JOIN = /[ئبت-خس-غفقكمنهي]\p{M}*(?=[آ-غف-يٱ])/gu;

/**
 * The word with its last join lengthened, if the font has a long form of the letter for it: then
 * letters and marks follow one another as before, with no bare stroke and no ligature taken apart.
 */
function elongated(table: ShapeTable, word: string, kashidas: number): string | undefined {
  const [stroke] = table.piecesOf(KASHIDA)[0]!;
  const patternOf = (text: string) =>
    table
      .piecesOf(text)
      .map(([glyph, , , advance]) => (glyph === stroke ? 'stroke' : advance > 0))
      .join();
  return [...word.matchAll(JOIN)]
    .map(match => match.index + match[0].length)
    .map(at => word.slice(0, at) + KASHIDA.repeat(kashidas) + word.slice(at))
    .findLast(text => patternOf(text) === patternOf(word));
}

/**
 * Brings a line near the measure as a calligrapher would: a short one by lengthening letters, a
 * long one by closing its gaps. The app scales it sideways by what is left.
 */
export function justify(table: ShapeTable, { kind, spellings }: PrintedLine): PackedLine {
  const shapesOf = (texts: string[]) =>
    packed(texts.map((text, at) => table.idOf(spellings[at]!, text)));
  if (kind !== 'full') return [kind, shapesOf(spellings), GAP.natural];

  const drawn = [...spellings];
  const gapToFill = (measure: number) =>
    drawn.reduce((left, text) => left - table.widthOf(text), measure) / (drawn.length - 1);

  for (let kashidas = 1; kashidas <= MOST_KASHIDAS; kashidas++) {
    for (let at = drawn.length - 1; at >= 0 && gapToFill(MEASURE) > GAP.easy; at--) {
      drawn[at] = elongated(table, spellings[at]!, kashidas) ?? drawn[at]!;
    }
  }
  const gap = Math.max(
    clamp(gapToFill(MEASURE), GAP.least, GAP.natural),
    gapToFill(MEASURE / MOST_STRETCH),
  );
  if (gap > GAP.most) return justify(table, { kind: 'centred', spellings });
  return [kind, shapesOf(drawn), Math.ceil(gap)];
}
