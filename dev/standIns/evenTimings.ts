import reciters from '../../content/audio/reciters.json';
import { encodeTimings } from '../../content/build/timings/encodeTimings';
import { timingsFile, type SurahTimings } from '../../src/features/audio/timings';
import { opensWithBasmala, surahOf, SURAHS, verseIndex, wordsOf } from '../../src/features/quran';
import type { ContentSource } from '../../src/services/content/contentSource';
import { loadQuranText } from '../../src/services/content/quranText';
import { range } from '../../src/utils/numbers';

export const WORD_SECONDS = 0.5;
const BASMALA_SECONDS = 2;

export function evenTimings(text: string[], surah: number, inOneFile: boolean): SurahTimings {
  let end = opensWithBasmala(surah) ? BASMALA_SECONDS : 0;
  const verses = range(1, surahOf(surah).verses).map(ayah => {
    const words = range(1, wordsOf(text[verseIndex({ surah, ayah })]!).length);
    const start = inOneFile ? end : 0;
    end = start + words.length * WORD_SECONDS;
    return { start, end, marks: { words, times: words.map((_, at) => start + at * WORD_SECONDS) } };
  });
  return { fileBytes: 0, verses };
}

/** The content with evenly spaced word timings in place of the packs that `replaces` picks. */
export function withEvenTimings(
  real: ContentSource,
  replaces: (file: string) => boolean,
): ContentSource {
  const ownerOf = (file: string) =>
    reciters.find(({ id, timings }) => timings && timingsFile(id) === file && replaces(file));
  return {
    ...real,
    has: file => real.has(file) || !!ownerOf(file),
    async bytes(file) {
      const reciter = ownerOf(file);
      if (!reciter) return real.bytes(file);
      const text = await loadQuranText(real);
      return encodeTimings(
        SURAHS.map(({ number }) => evenTimings(text, number, !!reciter.surahUrl)),
      );
    },
  };
}
