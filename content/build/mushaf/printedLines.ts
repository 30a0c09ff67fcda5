import { QUARTER_SIGN, isOpeningPage, type LineKind } from '../../../src/features/mushaf';
import {
  opensWithBasmala,
  PAGES,
  verseIndex,
  verseKey,
  wordsOf,
} from '../../../src/features/quran';
import { arabicDigits } from '../../../src/utils/digits';
import { expectEqual } from '../expectations';
import { printedSurahs } from '../quranSources';

export type PrintedLine = { kind: LineKind; spellings: string[] };

/** Where the layout's source writes as two words what the text has as one: that word's number. */
const JOINED: Record<string, number> = { '15:7': 1, '27:20': 4, '36:22': 1 };

/** The source starts a line with this word, which in the print ends the line before. */
const PULLED_UP: Record<string, number> = { '13:37': 9 };

/** All that is drawn for a verse: any quarter sign, its words and its medallion. */
export const spellingsOf = (verse: string, ayah: number): string[] => [
  ...(verse.startsWith(QUARTER_SIGN) ? [QUARTER_SIGN] : []),
  ...wordsOf(verse),
  arabicDigits(String(ayah)),
];

/** The line of each word of a verse, and then of its medallion. */
function lineNumbers(key: string, parts: { l: number; t: string }[]): number[] {
  const lines = parts.flatMap(({ l, t }) => wordsOf(t.replaceAll('ـ', '')).map(() => l));
  const [joined, pulledUp] = [JOINED[key], PULLED_UP[key]];
  if (joined) lines.splice(joined, 1);
  if (pulledUp) lines[pulledUp - 1]!--;
  return [...lines, parts.at(-1)!.l];
}

/** Our text, broken into pages and lines as the Madinah print is. */
export function printedLines(text: string[]): PrintedLine[][] {
  const pages = Array.from({ length: PAGES.count }, (): PrintedLine[] => []);

  printedSurahs().forEach(({ name, ayas: [title, basmala, ...verses] }, index) => {
    const surah = index + 1;
    pages[title!.p - 1]![title!.r[0]!.l - 1] = { kind: 'title', spellings: name.split(' ') };
    if (opensWithBasmala(surah)) {
      pages[basmala!.p - 1]![basmala!.r[0]!.l - 1] = {
        kind: 'basmala',
        spellings: wordsOf(text[0]!),
      };
    }

    verses.forEach(({ p: page, r: parts }, at) => {
      const verse = { surah, ayah: at + 1 };
      const spellings = spellingsOf(text[verseIndex(verse)]!, verse.ayah);
      const lines = lineNumbers(verseKey(verse), parts);
      if (spellings[0] === QUARTER_SIGN) lines.unshift(lines[0]!);
      expectEqual(`Words laid out in ${verseKey(verse)}`, lines.length, spellings.length);
      lines.forEach((line, token) => {
        const isCentred = isOpeningPage(page) || parts.some(({ l, s }) => l === line && s === -1);
        pages[page - 1]![line - 1] ??= { kind: isCentred ? 'centred' : 'full', spellings: [] };
        pages[page - 1]![line - 1]!.spellings.push(spellings[token]!);
      });
    });
  });

  pages.forEach((lines, at) =>
    expectEqual(
      `Lines of page ${at + 1}`,
      lines.filter(Boolean).length,
      isOpeningPage(at + 1) ? 8 : 15,
    ),
  );
  return pages;
}
