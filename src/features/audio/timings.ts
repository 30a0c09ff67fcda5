import { lastAtOrBelow } from '../../utils/numbers';
import { SURAHS, surahOf } from '../quran/surahs';

/** From each of `times` on, the word at the same place in `words` is recited. Word 0 is none. */
export type WordMarks = { times: number[]; words: number[] };

/** Seconds into the verse's audio file. */
export type VerseTiming = { start: number; end: number; marks: WordMarks };

/** `fileBytes` is the size of the file that was timed, or 0 if that is unknown. */
export type SurahTimings = { fileBytes: number; verses: VerseTiming[] };

export const TICKS_A_SECOND = 100;
export const TIMINGS_HEADER_BYTES = (SURAHS.length + 1) * 4;
/** Opens a mark that is not for the next word. No number starts with this byte. */
export const OUT_OF_TURN = 128;

export const timingsFile = (reciterId: string) => `timings_${reciterId.replace(/-/g, '_')}.pack`;

/** Reads one surah of a pack (docs/audio.md has the format). Null if the pack leaves it out. */
export function decodeTimings(pack: Uint8Array, surah: number): SurahTimings | null {
  const offsets = new DataView(pack.buffer, pack.byteOffset, TIMINGS_HEADER_BYTES);
  let at = offsets.getUint32((surah - 1) * 4);
  if (at === offsets.getUint32(surah * 4)) return null;

  function readNumber(): number {
    let value = 0;
    while (pack[at]! >= 128) value = (value + pack[at++]! - 128) * 128;
    return value + pack[at++]!;
  }
  function readVerse(): VerseTiming {
    const start = readNumber();
    const end = start + readNumber();
    const marks: WordMarks = { times: [], words: [] };
    for (let left = readNumber(), time = start, lastWord = 0; left > 0; left--) {
      let word = lastWord + 1;
      if (pack[at] === OUT_OF_TURN) {
        at++;
        word = readNumber();
      }
      lastWord = word || lastWord;
      time += readNumber();
      marks.times.push(time / TICKS_A_SECOND);
      marks.words.push(word);
    }
    return { start: start / TICKS_A_SECOND, end: end / TICKS_A_SECOND, marks };
  }
  return {
    fileBytes: readNumber(),
    verses: Array.from({ length: surahOf(surah).verses }, readVerse),
  };
}

export const wordAt = (marks: WordMarks | undefined, seconds: number): number | null =>
  marks?.words[lastAtOrBelow(marks.times, seconds)] || null;
