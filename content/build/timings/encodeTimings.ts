import {
  OUT_OF_TURN,
  TICKS_A_SECOND,
  TIMINGS_HEADER_BYTES,
  type SurahTimings,
} from '../../../src/features/audio/timings';

const ticks = (seconds: number) => Math.round(seconds * TICKS_A_SECOND);

/** The pack that `decodeTimings` reads, from the timings of the 114 surahs. */
export function encodeTimings(surahs: (SurahTimings | null)[]): Uint8Array {
  const body: number[] = [];
  const offsets = [0];

  function write(value: number, flag = 0) {
    if (!(value >= 0)) throw new Error(`A timing of surah ${offsets.length} runs backwards`);
    if (value >= 128) write(Math.floor(value / 128), 128);
    body.push((value % 128) + flag);
  }

  for (const surah of surahs) {
    if (surah) write(surah.fileBytes);
    for (const { start, end, marks } of surah?.verses ?? []) {
      write(ticks(start));
      write(ticks(end) - ticks(start));
      write(marks.times.length);
      let lastWord = 0;
      marks.times.forEach((time, at) => {
        const word = marks.words[at]!;
        if (word !== lastWord + 1) {
          body.push(OUT_OF_TURN);
          write(word);
        }
        lastWord = word || lastWord;
        write(ticks(time) - ticks(marks.times[at - 1] ?? start));
      });
    }
    offsets.push(body.length);
  }

  const pack = new Uint8Array(TIMINGS_HEADER_BYTES + body.length);
  const header = new DataView(pack.buffer);
  offsets.forEach((offset, at) => header.setUint32(at * 4, TIMINGS_HEADER_BYTES + offset));
  pack.set(body, TIMINGS_HEADER_BYTES);
  return pack;
}
