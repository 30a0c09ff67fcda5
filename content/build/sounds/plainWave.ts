import { waveHeader } from './waveHeader';

const FORMAT = { rate: 8000, sampleBytes: 1 } as const;

/** A small WAV file of one tone, or of silence. */
export function plainWave(seconds: number, hertz = 0): Buffer {
  const data = Buffer.alloc(2 * Math.round((seconds * FORMAT.rate) / 2));
  for (let at = 0; at < data.length; at++) {
    data[at] = 128 + 40 * Math.sin((2 * Math.PI * hertz * at) / FORMAT.rate);
  }
  return Buffer.concat([waveHeader(FORMAT, data.length), data]);
}
