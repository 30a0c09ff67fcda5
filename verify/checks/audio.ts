import { builtContent } from '../../content/build/generated';
import { readTimingSet } from '../../content/build/timings/readTimingSet';
import { downloaded } from '../../content/fetch/pins';
import type { Reciter } from '../../src/features/audio/catalogue';
import { decodeTimings, timingsFile, wordAt } from '../../src/features/audio/timings';
import { SURAHS, verseIndex, wordsOf } from '../../src/features/quran';
import { loadStations, loadTalks } from '../../src/services/content/audioCatalogues';
import { readPack } from '../../src/services/content/contentSource';
import { loadQuranText } from '../../src/services/content/quranText';
import type { Check, Figure } from '../figure';

/** Just under the weakest set, which loses whole surahs to verses that cannot be placed. */
const LEAST_COVERAGE = 0.88;
const MOST_BYTES = 14e6;

const atLeast = (name: string, count: number, least: number): Figure => ({
  name,
  value: `${count} (at least ${least})`,
  ok: count >= least,
});

/** Reads a pack as the app does, and holds it against the text and against its source. */
function checkSet({ timings, surahUrl }: Reciter, pack: Uint8Array, wordCounts: number[]): Figure {
  const source = readTimingSet(timings!, downloaded(timings!)!);
  const faults: string[] = [];
  const leftOut: number[] = [];
  const words = { timed: 0, compared: 0, agreeing: 0 };

  for (const { number: surah } of SURAHS) {
    const verses = decodeTimings(pack, surah)?.verses;
    if (!verses) leftOut.push(surah);
    verses?.forEach(({ start, end, marks }, at) => {
      const key = `${surah}:${at + 1}`;
      const count = wordCounts[verseIndex({ surah, ayah: at + 1 })]!;
      const overlaps = !!surahUrl && start < (verses[at - 1]?.end ?? 0);
      const strays = marks.words.some(word => word > count) || marks.times.some(time => time > end);
      if (overlaps || strays || end <= start) faults.push(key);
      words.timed += new Set(marks.words.filter(Boolean)).size;

      const segments = source.verses.get(key)?.segments ?? [];
      if (Math.max(...segments.map(({ last }) => last)) !== count) return;
      for (const heard of segments.filter(
        ({ first, last, ...time }) => first === last && time.end > time.start,
      )) {
        words.compared++;
        if (wordAt(marks, (heard.start + heard.end) / 2000) === heard.first) words.agreeing++;
      }
    });
  }

  const coverage = words.timed / wordCounts.reduce((sum, count) => sum + count);
  const agreement = words.agreeing / words.compared;
  const notes = [
    `${(coverage * 100).toFixed(2)}% of words timed`,
    `${(agreement * 100).toFixed(2)}% as in the source`,
    leftOut.length > 0 && `verse files for surah ${leftOut.join(', ')}`,
    faults.length > 0 && `faults in ${faults.slice(0, 10).join(', ')}`,
  ];
  return {
    name: `Timings ${timings}`,
    value: notes.filter(Boolean).join('; '),
    ok: faults.length === 0 && coverage >= LEAST_COVERAGE && agreement >= 0.999,
  };
}

export const check: Check = async () => {
  const content = builtContent();
  const reciters = await readPack<Reciter[]>(content, 'reciters');
  const wordCounts = (await loadQuranText(content)).map(verse => wordsOf(verse).length);
  const people = (some: Reciter[]) => new Set(some.map(({ name }) => name.en)).size;
  const timed = reciters.filter(({ id }) => content.has(timingsFile(id)));
  const packs = await Promise.all(timed.map(({ id }) => content.bytes(timingsFile(id))));
  const bytes = packs.reduce((sum, pack) => sum + pack.length, 0);

  return [
    atLeast('Reciters', people(reciters), 40),
    atLeast('Reciters with word timings', people(timed), 34),
    atLeast('Reciters on whole-surah files', people(timed.filter(({ surahUrl }) => surahUrl)), 30),
    atLeast('Radio stations', (await loadStations(content)).length, 75),
    atLeast('Talks', (await loadTalks(content)).length, 90),
    atLeast('Timing sets built', timed.length, reciters.filter(({ timings }) => timings).length),
    {
      name: 'Size of the timings',
      value: `${(bytes / 1e6).toFixed(1)} MB`,
      ok: bytes < MOST_BYTES,
    },
    ...timed.map((reciter, at) => checkSet(reciter, packs[at]!, wordCounts)),
  ];
};
