import { gunzipSync } from 'node:zlib';

/** Source words `first` to `last`, counted from 1, and their time in milliseconds. */
export type Segment = { first: number; last: number; start: number; end: number };

export type SourceVerse = {
  segments: Segment[];
  bounds?: [start: number, end: number];
  /** Audio that belongs to no verse follows it. */
  precedesStrayAudio?: boolean;
};

/** One published set, with its verses by key. */
export type TimingSet = { verses: Map<string, SourceVerse>; fileBytes?: number[] };

type Word = [word: number, start: number, end: number];
type AlignedVerse = { surah: number; ayah: number; segments: [number, number, number, number][] };
type AhzabSurah = {
  octets: number;
  versets: ([number, number] | [] | null)[];
  mots: (number[] | null)[];
  sauts?: number[];
};

/** Only the word times of these sets carry a licence, so their verse bounds are not read. */
const WORDS_ONLY = /\/(abbad|ajmi|qahtani|suwaisi|nuaina)$/;

const segmentOf = ([word, start, end]: Word): Segment => ({ first: word, last: word, start, end });

function byKey<Entry>(json: Buffer, read: (entry: Entry) => SourceVerse): TimingSet {
  const { _meta, ...entries } = JSON.parse(json.toString()) as Record<string, Entry>;
  return { verses: new Map(Object.entries(entries).map(([key, entry]) => [key, read(entry)])) };
}

function readAligned(file: Buffer): TimingSet {
  const text = gunzipSync(file).toString();
  // One file begins with the aligner's log.
  const verses = JSON.parse(text.slice(text.indexOf('[{'))) as AlignedVerse[];
  return {
    verses: new Map(
      verses.map(({ surah, ayah, segments }) => [
        `${surah}:${ayah}`,
        {
          segments: segments.map(([from, last, start, end]) => ({
            first: from + 1,
            last,
            start,
            end,
          })),
        },
      ]),
    ),
  };
}

function readAhzab(files: Buffer[], readsBounds: boolean): TimingSet {
  const surahs = files.map(file => JSON.parse(file.toString()) as AhzabSurah);
  const verses = new Map<string, SourceVerse>();
  surahs.forEach(({ versets, mots, sauts }, surah) =>
    versets.forEach((bounds, verse) => {
      const times = mots[verse] ?? [];
      verses.set(`${surah + 1}:${verse + 1}`, {
        segments: Array.from({ length: times.length / 2 }, (_, word) =>
          segmentOf([word + 1, times[2 * word]!, times[2 * word + 1]!]),
        ),
        bounds: readsBounds && bounds?.length ? bounds : undefined,
        precedesStrayAudio: sauts?.includes(verse + 1),
      });
    }),
  );
  return { verses, fileBytes: surahs.map(surah => surah.octets) };
}

/** A set's name is its format, a slash and its reciter. */
export function readTimingSet(name: string, files: Buffer[]): TimingSet {
  switch (name.split('/')[0]) {
    case 'align':
      return readAligned(files[0]!);
    case 'ahzab':
      return readAhzab(files, !WORDS_ONLY.test(name));
    case 'qua-flat':
      return byKey<Word[]>(files[0]!, words => ({ segments: words.map(segmentOf) }));
    case 'qua-gz':
      return byKey<[[number, number], Word[]]>(gunzipSync(files[0]!), ([bounds, words]) => ({
        bounds,
        segments: words.map(segmentOf),
      }));
    default:
      throw new Error(`No reader for the timings ${name}`);
  }
}
