import { SHORTEST_BASMALA } from '../../../src/features/audio/spans';
import type { SurahTimings, VerseTiming } from '../../../src/features/audio/timings';
import { opensWithBasmala, surahOf, verseIndex } from '../../../src/features/quran';
import { range } from '../../../src/utils/numbers';
import type { TimingSet } from './readTimingSet';
import { timedWords, type TimedWord } from './timedWords';

/** `start` and `end` are missing where the set does not tell. All in milliseconds. */
type Heard = {
  words: TimedWord[];
  wordCount: number;
  start?: number;
  end?: number;
  precedesStrayAudio?: boolean;
};

/** Kept of the silence around a verse, so that its first and last sounds are whole. */
const MARGIN = 250;
/** The underline stays on a word through a pause up to this long. */
const LINGER = 1000;
const SHORTEST_VERSE = 400;
const A_WORD = { least: 400, most: 3000 };

function timingOf({ words }: Heard, start: number, end: number): VerseTiming {
  const inside = words.filter(word => word.end > start && word.start < end);
  const marks = inside.flatMap(({ word, ...time }, at): [number, number][] => {
    const next = inside[at + 1];
    const rest = (next?.start ?? end) - time.end;
    const lifts = rest > (next?.word === word + 1 ? LINGER : 0);
    const begins: [number, number] = [Math.max(start, time.start), word];
    return lifts ? [begins, [time.end, 0]] : [begins];
  });
  return {
    start: start / 1000,
    end: end / 1000,
    marks: { times: marks.map(([time]) => time / 1000), words: marks.map(([, word]) => word) },
  };
}

/** Where a verse takes over from what ended at `before`. NaN if nothing tells. */
function cutBefore({ start }: Heard, before: number | undefined): number {
  if (start === undefined) return before ?? NaN;
  return start - Math.max(0, Math.min(MARGIN, (start - (before ?? start)) / 2));
}

/** A verse with no times is placed only if its neighbours leave about the room that it needs. */
function isLost(verses: Heard[], at: number): boolean {
  const { words, start, wordCount } = verses[at]!;
  if (words.length > 0 || start !== undefined) return false;
  const room = (verses[at + 1]?.start ?? NaN) - (at > 0 ? (verses[at - 1]!.end ?? NaN) : 0);
  const fits = room >= wordCount * A_WORD.least && room <= wordCount * A_WORD.most;
  return !fits || [-1, 0, 1].some(by => verses[at + by]?.precedesStrayAudio);
}

/** Verses that meet end to end in one file. Null if one cannot be found in it. */
function inOneFile(verses: Heard[], surah: number): VerseTiming[] | null {
  if (verses.some((_, at) => isLost(verses, at))) return null;
  const opening = verses[0]!.start ?? (opensWithBasmala(surah) ? NaN : 0);
  const starts = verses.map((verse, at) => {
    if (at > 0) return cutBefore(verse, verses[at - 1]!.end);
    return opening < SHORTEST_BASMALA * 1000 ? 0 : opening;
  });
  const ends = verses.map(({ end, words, precedesStrayAudio }, at) => {
    const next = starts[at + 1] ?? end ?? words.at(-1)?.end ?? starts[at]! + SHORTEST_VERSE;
    return precedesStrayAudio && end ? Math.min(next, end + MARGIN) : next;
  });
  const isWhole = starts.every((start, at) => ends[at]! - start >= SHORTEST_VERSE);
  return isWhole ? verses.map((verse, at) => timingOf(verse, starts[at]!, ends[at]!)) : null;
}

type Source = TimingSet & { name: string; hasSurahFiles: boolean };

export function surahTimings(
  source: Source,
  surah: number,
  wordCounts: number[],
): SurahTimings | null {
  const heard = range(1, surahOf(surah).verses).map((ayah): Heard => {
    const key = `${surah}:${ayah}`;
    const { segments = [], bounds, precedesStrayAudio } = source.verses.get(key) ?? {};
    const count = wordCounts[verseIndex({ surah, ayah })]!;
    const words = timedWords(source.name, key, segments, count);
    const isTimed = (word: number) => words.some(timed => timed.word === word);
    return {
      words,
      wordCount: count,
      precedesStrayAudio,
      start: bounds?.[0] ?? (isTimed(1) ? words[0]!.start : undefined),
      end: bounds?.[1] ?? (isTimed(count) ? words.at(-1)!.end : undefined),
    };
  });
  const verses = source.hasSurahFiles
    ? inOneFile(heard, surah)
    : heard.map(verse => timingOf(verse, 0, (verse.words.at(-1)?.end ?? 0) + MARGIN));
  return verses && { fileBytes: source.fileBytes?.[surah - 1] ?? 0, verses };
}
