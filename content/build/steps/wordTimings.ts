import { timingsFile } from '../../../src/features/audio/timings';
import { SURAHS, wordsOf } from '../../../src/features/quran';
import reciters from '../../audio/reciters.json';
import { downloaded, DOWNLOADS } from '../../fetch/pins';
import { hafsText } from '../quranSources';
import type { ContentStep } from '../step';
import { encodeTimings } from '../timings/encodeTimings';
import { readTimingSet } from '../timings/readTimingSet';
import { surahTimings } from '../timings/surahTimings';

const timed = reciters.flatMap(({ id, timings, surahUrl }) =>
  timings ? [{ id, name: timings, hasSurahFiles: !!surahUrl }] : [],
);

export const step: ContentStep = {
  inputs: timed.map(({ name }) => `${DOWNLOADS}/${name}`),
  build(out) {
    const wordCounts = hafsText().map(verse => wordsOf(verse).length);
    const made = { sets: 0, bytes: 0 };
    for (const reciter of timed) {
      const files = downloaded(reciter.name);
      if (!files) continue;
      const source = { ...reciter, ...readTimingSet(reciter.name, files) };
      const pack = encodeTimings(
        SURAHS.map(({ number }) => surahTimings(source, number, wordCounts)),
      );
      out.file(`assets/${timingsFile(reciter.id)}`, pack);
      made.sets++;
      made.bytes += pack.length;
    }
    return `${made.sets} of ${timed.length} sets, ${(made.bytes / 1e6).toFixed(1)} MB`;
  },
};
