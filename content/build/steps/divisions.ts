import { expectEqual } from '../expectations';
import { hafsText, printedSurahs } from '../quranSources';
import type { ContentStep } from '../step';

/** Where surahs, pages, juz and quarters start, as verse indices counted from 0. */
export const step: ContentStep = {
  async build(out) {
    const meta = await import('quran-meta/hafs');
    const printed = printedSurahs();
    const surahs = printed.map(({ name, ayas }, index) => {
      const facts = meta.getSurahMeta((index + 1) as 1);
      expectEqual(`Verses of surah ${index + 1}`, ayas.length - 2, facts.ayahCount);
      return { arabic: name.replace('سورة ', ''), verses: facts.ayahCount, meccan: facts.isMeccan };
    });

    const pageOfVerse = printed.flatMap(({ ayas }) => ayas.slice(2).map(verse => verse.p));
    const pages = pageOfVerse.flatMap((page, at) => (page === pageOfVerse[at - 1] ? [] : [at]));
    const startsOf = (ids: readonly number[]) => ids.slice(1, -1).map(id => id - 1);
    const juz = startsOf(meta.JuzList);
    // The package starts a quarter at 15:50; the print has its sign at 15:49.
    const misplaced = meta.findAyahIdBySurah(15, 50) - 1;
    const quarters = startsOf(meta.HizbQuarterList).map(at => (at === misplaced ? at - 1 : at));
    const text = hafsText();
    const sajdahs = text.flatMap((verse, at) => (verse.includes('۩') ? [at] : []));
    const straySigns = text.filter((verse, at) => verse.includes('۞') && !quarters.includes(at));

    expectEqual('Verses', pageOfVerse.length, 6236);
    expectEqual('Pages', pages.length, 604);
    expectEqual('Juz', juz.length, 30);
    expectEqual('Quarters', quarters.length, 240);
    expectEqual('Quarter signs outside the table', straySigns.length, 0);
    expectEqual('Sajdahs', sajdahs.length, 15);
    out.table('divisions', { surahs, pages, juz, quarters, sajdahs });
    return '114 surahs, 604 pages, 30 juz';
  },
};
