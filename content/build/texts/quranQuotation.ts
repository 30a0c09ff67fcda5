import {
  isVerse,
  opensWithBasmala,
  surahOf,
  verseIndex,
  wordsOf,
} from '../../../src/features/quran';
import type { Quotation, QuranCitation } from '../../../src/features/texts';
import { arabicDigits } from '../../../src/utils/digits';
import { range } from '../../../src/utils/numbers';

/** The cited words, exactly as `quran` has them. Throws if the citation names any that it lacks. */
export function quranQuotation(quran: string[], source: QuranCitation): Quotation {
  const { surah, ayah: first, toAyah: last = first, fromWord, toWord } = source;
  const missing = new Error(`The Quran has no passage ${JSON.stringify(source)}`);
  const runsForward = source.toAyah === undefined || last > first;
  if (!isVerse(source) || !isVerse({ surah, ayah: last }) || !runsForward) throw missing;

  const verses = range(first, last).map(ayah => {
    const words = wordsOf(quran[verseIndex({ surah, ayah })]!);
    const from = ayah === first ? (fromWord ?? 1) : 1;
    const to = ayah === last ? (toWord ?? words.length) : words.length;
    if (from < 1 || from > to || to > words.length) throw missing;
    const text = words.slice(from - 1, to).join(' ');
    // The Hafs font draws bare digits as the verse's medallion.
    return to === words.length ? `${text}\u00a0${arabicDigits(String(ayah))}` : text;
  });

  const isWholeSurah = verses.length === surahOf(surah).verses && !fromWord && !toWord;
  return {
    arabic: verses.join(' '),
    source,
    ...(isWholeSurah && opensWithBasmala(surah) && { basmala: wordsOf(quran[0]!).join(' ') }),
  };
}
