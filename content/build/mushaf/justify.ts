import {
  MEASURE,
  OVERHANG,
  packed,
  shapeWidth,
  type PackedLine,
} from '../../../src/features/mushaf';
import { clamp } from '../../../src/utils/numbers';
import type { PrintedLine } from './printedLines';
import type { ShapeTable } from './shapeTable';

const GAP = { least: 2 * OVERHANG + 40, natural: 450, easy: 560 };
const MOST_STRETCH = 1.12;
const MOST_KASHIDAS = 4;
const KASHIDA = 'ـ';

/** A letter that joins the next one, with its marks. Lam is left as it is. */
const JOIN = /[ئبت-خس-غفقكمنهي]\p{M}*(?=[آ-غف-يٱ])/gu;

/** The word with its last join lengthened, unless that would take a ligature apart. */
function elongated(table: ShapeTable, word: string, kashidas: number): string {
  const glyphs = table.piecesOf(word).length + kashidas;
  const lengthened = [...word.matchAll(JOIN)]
    .map(match => match.index + match[0].length)
    .map(at => word.slice(0, at) + KASHIDA.repeat(kashidas) + word.slice(at));
  return lengthened.findLast(text => table.piecesOf(text).length === glyphs) ?? word;
}

/**
 * Brings a line near the measure as a calligrapher would: a short one by lengthening joins, a long
 * one by closing its gaps. The app scales it sideways by what is left.
 */
export function justify(table: ShapeTable, { kind, spellings }: PrintedLine): PackedLine {
  const shapes = spellings.map(spelling => table.idOf(spelling));
  if (kind !== 'full') return [kind, packed(shapes), GAP.natural];

  const gapToFill = (measure: number) =>
    shapes.reduce((left, shape) => left - shapeWidth(table, shape), measure) / (shapes.length - 1);

  for (let kashidas = 1; kashidas <= MOST_KASHIDAS; kashidas++) {
    for (let at = shapes.length - 1; at >= 0 && gapToFill(MEASURE) > GAP.easy; at--) {
      shapes[at] = table.idOf(spellings[at]!, elongated(table, spellings[at]!, kashidas));
    }
  }
  const gap = Math.max(
    clamp(gapToFill(MEASURE), GAP.least, GAP.natural),
    gapToFill(MEASURE / MOST_STRETCH),
  );
  return [kind, packed(shapes), Math.ceil(gap)];
}
