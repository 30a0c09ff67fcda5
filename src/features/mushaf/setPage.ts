import { PAGES, verseIndex } from '../quran';
import { setLine, tokenCounter, type SetLine } from './lines';
import { EM, MEASURE, unpacked, type MushafPack } from './pack';

const LINES = 15;

/** In ems: the page with its margins, and the least and the most from one line to the next. */
const PAGE_WIDTH = MEASURE / EM + 1.1;
const PITCH = { least: 1.72, most: 2.2 };

/** The further margin, in ems, that the frame of the two opening pages takes. */
const FRAME_WIDTH = 0.7;

/** A title has no vowel marks, and must fit within its banner. */
const TITLE = { scale: 0.9, lift: 0.1 };

export const isOpeningPage = (page: number): boolean => page <= 2;

/** The height over the width of a page whose lines are as close as they may be. */
export const PAGE_PROPORTION = (LINES * PITCH.least) / PAGE_WIDTH;

/** A page's lines, as large as the box allows and centred in it. */
export function setPage(pack: MushafPack, page: number, width: number, height: number): SetLine[] {
  const ems = PAGE_WIDTH + (isOpeningPage(page) ? FRAME_WIDTH : 0);
  const size = Math.min(width, height / PAGE_PROPORTION) / ems;
  const pitch = Math.min(height / LINES, size * PITCH.most);
  const measure = (size * MEASURE) / EM;
  const lines = pack.pages[page - 1]!;
  const top = (height - pitch * lines.length) / 2;
  const count = tokenCounter(pack, verseIndex(PAGES.range(page).from));

  return lines.map(([kind, shapes, gap], at) => {
    const isHeading = kind === 'title' || kind === 'basmala';
    const tokens = unpacked(shapes).map(shape =>
      isHeading ? { shape, verse: -1, word: 0 } : count(shape),
    );
    const room = {
      left: (width - measure) / 2,
      width: measure,
      top: top + at * pitch,
      height: pitch,
    };
    if (kind !== 'title') return setLine(pack, tokens, { kind, gap, size, room });
    const title = setLine(pack, tokens, { kind, gap, size: size * TITLE.scale, room });
    return { ...title, baseline: title.baseline - size * TITLE.lift };
  });
}
