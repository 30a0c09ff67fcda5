import { range } from '../../utils/numbers';
import { opensWithBasmala, surahOf, verseKey } from '../quran/surahs';
import { addressOf, type Reciter } from './catalogue';
import type { SurahTimings, WordMarks } from './timings';

/** A stretch of an audio file, in seconds. Without an `end` it lasts as long as the file. */
export type Span = {
  /** What the file holds. */
  kind: 'surah' | 'verse';
  url: string;
  start: number;
  end?: number;
  marks?: WordMarks;
  reciter: Reciter;
  /** The size that the file must have for these times to fit it. */
  fileBytes?: number;
  /** Where the file's timings end. */
  fileEnd?: number;
};

/** `basmala` is null where there is none, or where verse 1 has it inside. */
export type SurahSpans = { basmala: Span | null; verses: Span[] };

/** Nobody says the basmala faster, so a file whose first verse starts sooner lacks it. */
export const SHORTEST_BASMALA = 1.5;

const verseFile = (reciter: Reciter, surah: number, ayah: number): Span => ({
  kind: 'verse',
  url: addressOf(reciter.verseUrl!, surah, ayah),
  start: 0,
  reciter,
});

export function spansInSurahFile(
  reciter: Reciter,
  surah: number,
  { fileBytes, verses }: SurahTimings,
): SurahSpans {
  const url = addressOf(reciter.surahUrl!, surah);
  const file = { kind: 'surah', url, reciter, fileBytes, fileEnd: verses.at(-1)!.end } as const;
  const opening = verses[0]!.start;

  function basmala(): Span | null {
    if (!opensWithBasmala(surah)) return null;
    if (opening >= SHORTEST_BASMALA) return { ...file, start: 0, end: opening };
    return reciter.verseUrl ? verseFile(reciter, 1, 1) : null;
  }
  return {
    basmala: basmala(),
    verses: verses.map(({ start, end, marks }, at) => ({
      ...file,
      start,
      end: at < verses.length - 1 ? end : undefined,
      marks,
    })),
  };
}

/** A verse is never left out: `substitute` recites those whose own file is faulty. */
export function spansInVerseFiles(
  reciter: Reciter,
  surah: number,
  timings: SurahTimings | null,
  substitute: Reciter,
): SurahSpans {
  const needsBasmala = opensWithBasmala(surah) && !reciter.basmalaInVerseOne;
  return {
    basmala: needsBasmala ? verseFile(reciter, 1, 1) : null,
    verses: range(1, surahOf(surah).verses).map(ayah => {
      const timing = timings?.verses[ayah - 1];
      return reciter.faultyVerses?.includes(verseKey({ surah, ayah }))
        ? verseFile(substitute, surah, ayah)
        : { ...verseFile(reciter, surah, ayah), marks: timing?.marks, fileEnd: timing?.end };
    }),
  };
}

/** The second span starts where the first ends, so the file simply plays on. */
export const runsInto = (first: Span, second: Span) =>
  first.url === second.url && first.end === second.start;

/** A surah file that is much shorter than its timings is another recording, or a part of one. */
export const isTooShort = ({ kind, fileEnd = 0 }: Span, duration: number) =>
  kind === 'surah' && duration > 0 && duration < fileEnd * 0.9 - 2;
