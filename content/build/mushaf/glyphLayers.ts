import { parse } from 'opentype.js';
import { LAYERS, type Layer, type OutlineStep } from '../../../src/features/mushaf';
import { range } from '../../../src/utils/numbers';

/**
 * Glyphs of Hafs v2.2 that are vowel marks: short vowels, tanwin and its small mim, shadda, sukun,
 * madda and the dagger alif. Hamzas, pause signs and small letters are marks to the font, but are
 * not vowels.
 */
const VOWELS = [
  ...range(101, 109),
  112,
  113,
  120,
  138,
  250,
  251,
  252,
  290,
  291,
  ...range(1551, 1562),
];

/** The medallion's ring, the quarter sign and the sajdah sign. */
const SIGNS = [247, 248, 259];

/** Ligatures that carry their own vowel marks, and which of their contours those are. */
// prettier-ignore
const VOWEL_CONTOURS: Record<number, number[]> = {
  60: [1], 292: [1], 293: [1, 2], 294: [1], 302: [1], 392: [0, 4, 5], 576: [1, 2, 3, 7, 8],
  578: [3, 4], 579: [0, 4], 580: [3, 4], 581: [3, 4, 5], 582: [2, 3], 583: [1, 2, 3], 584: [1, 2],
  585: [2, 3], 586: [2, 3, 4], 587: [1, 2, 3], 588: [1, 2], 589: [3, 4], 590: [1, 2], 591: [1, 2],
  592: [2, 3, 4, 5], 593: [2, 3, 4], 594: [0, 1, 2], 595: [1, 2, 3], 596: [1, 2, 3, 4],
  597: [2, 3, 4], 598: [0], 599: [2], 600: [3, 4, 5], 601: [3, 4], 602: [2, 3, 4, 5], 604: [2],
  606: [1], 607: [2, 3], 609: [3, 4, 5], 610: [0, 2, 3, 4], 611: [0, 2, 3, 5],
  612: [0, 1, 2, 6, 7, 8, 12], 613: [2, 4], 614: [2], 615: [1, 2, 3, 4],
  617: [1, 2, 3], 618: [1, 2, 3], 619: [4, 5], 909: range(7, 13), 910: [1, 2, 5, 6],
  911: range(3, 8), 912: range(7, 12), 913: [8, 9, 11, 12, 13, 14], 914: [1, 3, 4, 5, 8, 9],
  915: [4, 5, 6, 7, 9, 11], 916: [3, 4, 5], 917: [0, 2, 6, 7, 13, 14, 15], 918: [4, 5, 7],
  919: [...range(3, 8), 12, 13], 920: [1, 2, 3], 921: [4, 5, 6, 7],
  922: [0, 2, 5, 6, 11, 12, 13, 17], 923: [6, 7, 8, 9],
};

const startsContour = (step: OutlineStep) => step.type === 'M';

/** The pack's `layers`, for the glyphs that are used. */
export function glyphLayers(fontFile: Uint8Array, used: number[]): Record<number, string> {
  const { glyphs } = parse(new Uint8Array(fontFile).buffer);

  function layersOf(id: number): Layer[] {
    const glyph = glyphs.get(id);
    const contours = glyph.path.commands.filter(startsContour);
    const parts = glyph.components?.map(({ glyphIndex }) => glyphIndex) ?? [];
    if (parts.some(part => SIGNS.includes(part))) return parts.flatMap(layersOf);
    return contours.map((_, at) => {
      if (SIGNS.includes(id)) return 'signs';
      return VOWELS.includes(id) || VOWEL_CONTOURS[id]?.includes(at) ? 'vowels' : 'letters';
    });
  }

  const entries = [...new Set(used)].map(
    id =>
      [
        id,
        layersOf(id)
          .map(layer => LAYERS.indexOf(layer))
          .join(''),
      ] as const,
  );
  return Object.fromEntries(entries.filter(([, digits]) => /[^0]/.test(digits)));
}
