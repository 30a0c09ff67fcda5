import fc from 'fast-check';
import { builtContent } from '../../../content/build/generated';
import { hafsText } from '../../../content/build/quranSources';
import {
  EM,
  flowVerse,
  framesOf,
  isMedallion,
  OVERHANG,
  setPage,
  tokenAt,
  wordsIn,
} from '../../../src/features/mushaf';
import { PAGES, verseAt, verseIndex, wordsOf } from '../../../src/features/quran';
import { loadScript } from '../../../src/services/content/script';
import { arabicDigits } from '../../../src/utils/digits';
import { groupedBy } from '../../../src/utils/lists';
import { range } from '../../../src/utils/numbers';

const text = hafsText();
let script;
let pages;

beforeAll(async () => {
  script = await loadScript(builtContent());
  pages = range(1, 604).map(page => setPage(script, page, 390, 720));
});

const spelled = tokens => tokens.map(token => script.spellings[token.shape]).join(' ');
const kindsOf = page => pages[page - 1].map(line => line.kind[0]).join('');

/** Ink may pass a word's box by `OVERHANG`, so boxes must stand twice that apart. */
const crowds = ({ tokens, size, stretch }) =>
  tokens.some(
    (token, at) =>
      at > 0 &&
      tokens[at - 1].left - token.left - token.width < (2 * OVERHANG * size * stretch) / EM,
  );

describe('the printed pages', () => {
  test('all 6,236 verses read back as the source text, each with its number', () => {
    const verses = [
      ...groupedBy(
        pages.flat().flatMap(line => line.tokens),
        token => token.verse,
      ),
    ].filter(([verse]) => verse >= 0);
    expect(verses.map(([verse, tokens]) => [verse, spelled(tokens)])).toEqual(
      text.map((verse, at) => [
        at,
        `${verse.replaceAll('\u00a0', ' ')} ${arabicDigits(String(verseAt(at).ayah))}`,
      ]),
    );
  });

  test('every word is on exactly one line, of its verse’s page', () => {
    const words = pages.flatMap((lines, at) =>
      lines.flatMap(line =>
        line.tokens.filter(token => token.word > 0).map(token => ({ ...token, page: at + 1 })),
      ),
    );
    expect(words).toHaveLength(77_430);
    expect(new Set(words.map(({ verse, word }) => `${verse} ${word}`)).size).toBe(77_430);
    expect(words.filter(({ verse, page }) => PAGES.of(verseAt(verse)) !== page)).toEqual([]);
  });

  test('no line overflows, crowds its words or is much distorted, and full lines are flush', () => {
    const { left, width } = pages[2][0];
    const isOff = line => {
      const slack = [
        line.tokens.at(-1).left - left,
        left + width - line.tokens[0].left - line.tokens[0].width,
      ];
      return slack.some(by => by < -0.01 || (line.kind === 'full' && by > 0.01));
    };
    const lines = pages.flat();
    expect(left).toBeGreaterThan(8);
    expect(lines.filter(isOff)).toEqual([]);
    expect(lines.filter(crowds)).toEqual([]);
    expect(lines.filter(({ top, height }) => top < 0 || top + height > 720.01)).toEqual([]);
    expect(lines.filter(({ stretch }) => stretch < 0.75 || stretch > 1.13)).toEqual([]);
  });

  test('titles, basmalas and centred lines stand where the print has them', () => {
    expect(kindsOf(1)).toBe('tccccccc');
    expect(kindsOf(2)).toBe('tbcccccc');
    expect(kindsOf(187)).toBe('tffffffffffffff');
    expect(kindsOf(604)).toBe('tbfctbffctbffcc');
    expect(spelled(pages[75][14].tokens)).toBe('سورة النساء');
    expect(spelled(pages[76][0].tokens)).toBe(text[0]);
    expect(pages.filter(lines => lines.at(-1).kind === 'title')).toHaveLength(21);
  });

  test('a tap finds the word under it, and nothing on a title', () => {
    fc.assert(
      fc.property(fc.nat(603), fc.nat(), fc.nat(), (page, row, column) => {
        const line = pages[page][row % pages[page].length];
        const token = line.tokens[column % line.tokens.length];
        expect(tokenAt(pages[page], token.left + token.width / 2, line.baseline)).toBe(
          token.verse < 0 ? undefined : token,
        );
      }),
    );
    expect(tokenAt(pages[0], 5, 5)).toBeUndefined();
  });

  test('a marked verse takes one frame on each of its lines', () => {
    const debt = verseIndex({ surah: 2, ayah: 282 });
    const frames = framesOf(pages[47], token => token.verse === debt);
    expect(frames.map(frame => Math.round(frame.width))).toEqual(
      pages[47].map(line => Math.round(line.width)),
    );
    expect(framesOf(pages[47], token => [1, 2, 4].includes(token.word))).toHaveLength(2);
  });
});

describe('a flowing verse', () => {
  test('keeps its words in order and within any width, and never strands a sign', () => {
    fc.assert(
      fc.property(
        fc.nat(6235),
        fc.integer({ min: 120, max: 900 }),
        fc.integer({ min: 16, max: 60 }),
        (verse, width, size) => {
          const lines = flowVerse(script, verse, { width, size });
          expect(wordsIn(script, lines, verse)).toBe(wordsOf(text[verse]).join(' '));
          expect(
            lines.filter(
              line => line.left < -0.01 || line.left + line.width > width + 0.01 || crowds(line),
            ),
          ).toEqual([]);
          expect(lines.every(line => line.tokens.some(token => token.word > 0))).toBe(true);
        },
      ),
    );
  });

  test('a part has the medallion only if it reaches the end', () => {
    const part = flow =>
      spelled(flowVerse(script, 1, { width: 900, size: 20, ...flow })[0].tokens).split(' ');
    expect(part({ from: 2, to: 3 })).toEqual(wordsOf(text[1]).slice(1, 3));
    expect(part({ from: 4, to: 4 }).map(isMedallion)).toEqual([false, true]);
    expect(part({ medallion: false })).toEqual(wordsOf(text[1]));
  });
});
