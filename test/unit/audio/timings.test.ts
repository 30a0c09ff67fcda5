import fc from 'fast-check';
import { encodeTimings } from '../../../content/build/timings/encodeTimings';
import { readTimingSet } from '../../../content/build/timings/readTimingSet';
import { surahTimings } from '../../../content/build/timings/surahTimings';
import { timedWords } from '../../../content/build/timings/timedWords';
import { decodeTimings, wordAt } from '../../../src/features/audio/timings';
import { opensWithBasmala, SURAHS } from '../../../src/features/quran';
import { surahSources } from '../../../src/services/audio/surahSources';
import { loadReciters } from '../../../src/services/content/audioCatalogues';
import { playFromVerse } from '../../../src/store/audio/recitationStore';
import { testServices } from '../../support/testServices';
import { listening, verse } from './listening';

const packOf = (surah, timings) =>
  encodeTimings(SURAHS.map(({ number }) => (number === surah ? timings : null)));

/** Al-Kawthar as if each of its three verses had two words. */
function kawthar(mots, { name = 'ahzab/abbad', ...rest } = {}) {
  const fileOf = ({ number }) => ({
    octets: 5000,
    versets: [],
    ...(number === 108 && { mots, versets: [[], [], []], ...rest }),
  });
  const files = SURAHS.map(surah => Buffer.from(JSON.stringify(fileOf(surah))));
  return surahTimings(
    { name, hasSurahFiles: true, ...readTimingSet(name, files) },
    108,
    Array(6236).fill(2),
  );
}
const WORDS = [
  [3000, 4000, 4000, 5000],
  [6000, 7000, 7000, 8000],
  [30_000, 31_000, 35_000, 36_000],
];
const boundsOf = timings => timings.verses.map(({ start, end }) => [start, end]);

test('a pack gives back what was put in', () => {
  const anyVerse = fc
    .tuple(fc.nat(3e6), fc.array(fc.tuple(fc.nat(20_000), fc.nat(128))))
    .map(([first, marks]) => {
      let time = first;
      const times = marks.map(([gap]) => (time += gap) / 100);
      return {
        start: first / 100,
        end: time / 100,
        marks: { times, words: marks.map(([, word]) => word) },
      };
    });
  fc.assert(
    fc.property(
      fc.record({ fileBytes: fc.nat(), verses: fc.tuple(anyVerse, anyVerse, anyVerse) }),
      timings => {
        const pack = packOf(108, timings);
        expect([107, 108, 114].map(surah => decodeTimings(pack, surah))).toEqual([
          null,
          timings,
          null,
        ]);
      },
    ),
  );
});

test.each([
  ['qua-gz/husary', '15:7', [1, 2, 3], 7, [1, 1, 2]],
  ['align/sudais', '2:181', [2, 3, 4], 14, [2, 3, 5]],
  ['qua-gz/husary', '2:181', [2, 3, 4], 14, [2, 3, 4]],
  ['align/tablawi', '10:1', [1, 3, 4, 5, 6], 5, [1, 2, 3, 4, 5]],
  ['align/tablawi', '13:1', [1, 5, 18], 17, []],
])('in %s at %s, source words %j of %i are %j', (set, key, source, count, expected) => {
  const segments = source.map((word, at) => ({ first: word, last: word, start: at, end: at + 1 }));
  expect(timedWords(set, key, segments, count).map(({ word }) => word)).toEqual(expected);
});

test('verses meet end to end, except before stray audio', () => {
  expect(boundsOf(kawthar(WORDS))).toEqual([
    [3, 5.75],
    [5.75, 29.75],
    [29.75, 36],
  ]);
  expect(boundsOf(kawthar(WORDS, { sauts: [2] }))[1]).toEqual([5.75, 8.25]);
});

test('a verse with no words takes the gap between its neighbours, if that fits it', () => {
  expect(boundsOf(kawthar([WORDS[0], null, [7000, 8000, 8000, 9000]]))[1]).toEqual([5, 7]);
});

test('verse bounds are read only where they carry a licence', () => {
  const versets = [
    [2000, 5500],
    [5500, 9000],
    [9000, 37_000],
  ];
  expect(boundsOf(kawthar(WORDS, { versets, name: 'ahzab/juhani' }))[0]).toEqual([2, 5.5]);
  expect(kawthar(WORDS, { versets })).toEqual(kawthar(WORDS));
});

test('no word is guessed at: not an untimed one, nor one in a long pause', () => {
  const { verses } = kawthar([WORDS[0], [-1, -1, 7000, 8000], WORDS[2]]);
  expect(verses[1].start).toBe(5);
  expect([6.5, 7.5, 9].map(time => wordAt(verses[1].marks, time))).toEqual([null, 2, null]);
  expect([30.5, 33, 35].map(time => wordAt(verses[2].marks, time))).toEqual([1, null, 2]);
});

test.each([
  ['has no words, in a gap too long for it', [WORDS[0], null, WORDS[2]]],
  ['cannot be told from the basmala', [[-1, -1, 4000, 5000], WORDS[1], WORDS[2]]],
  ['is out of order', [WORDS[0], WORDS[2], WORDS[1]]],
])('a surah is left to its verse files if a verse %s', (_, words) => {
  expect(kawthar(words)).toBeNull();
});

describe('a surah file that lacks the basmala', () => {
  const pack = packOf(108, kawthar([[100, 1000, 1000, 2000], WORDS[1], WORDS[2]]));
  const start = () =>
    listening(
      {},
      { content: { ...testServices().content, has: () => true, bytes: async () => pack } },
    );

  test('is preceded by the reciter’s own', async () => {
    const { hear, file } = await start();
    playFromVerse(verse('108:1'));
    expect([await hear(1), file()]).toEqual([['basmala'], 'Alafasy_128kbps/001001.mp3']);
    expect([await hear(4), file()]).toEqual([['basmala', '108:1'], 'afs/108.mp3']);
  });

  test.each([
    [5000, 'afs/108.mp3'],
    [5001, 'Alafasy_128kbps/108002.mp3'],
  ])('timed at 5000 bytes and served at %i plays %s', async (served, expected) => {
    const { services, hear, file } = await start();
    services.audioFiles.servedSize = async () => served;
    playFromVerse(verse('108:2'));
    await hear(1);
    expect(file()).toBe(expected);
  });
});

test('every reciter of this build has every verse, and a basmala where one belongs', async () => {
  const { content } = testServices();
  const faults = [];
  for (const reciter of await loadReciters(content)) {
    for (const { number, verses } of SURAHS) {
      const [best] = await surahSources(content, reciter, number);
      const isInside = reciter.basmalaInVerseOne && best.verses[0].kind === 'verse';
      const isRight =
        best?.verses.length === verses &&
        !!best.basmala === (opensWithBasmala(number) && !isInside);
      if (!isRight) faults.push(`${reciter.id} ${number}`);
    }
  }
  expect(faults).toEqual([]);
});
