import { expectEqual } from '../expectations';
import { HEADER_BYTES, waveHeader } from './waveHeader';

/** Mono 16-bit PCM, which both phone systems accept as a notification's sound. */
const FORMAT = { rate: 22_050, sampleBytes: 2 } as const;
const FULL_SCALE = 32_767;

/** The recording pauses here, between two phrases. iOS refuses a sound of 30 seconds or more. */
const OPENING_SECONDS = 17.5;
const FADE_SECONDS = 0.3;

const TONE_SECONDS = 2;
const CHIMES = [
  { hertz: 587.33, startsAt: 0 },
  { hertz: 880, startsAt: 0.22 },
];

/** A WAV file that fades out, so that it ends with no click. */
function wavOf(seconds: number, sampleAt: (index: number) => number): Buffer {
  const count = Math.round(seconds * FORMAT.rate);
  const data = Buffer.alloc(count * 2);
  for (let index = 0; index < count; index++) {
    const fade = Math.min(1, (count - 1 - index) / (FADE_SECONDS * FORMAT.rate));
    data.writeInt16LE(Math.round(sampleAt(index) * fade), index * 2);
  }
  return Buffer.concat([waveHeader(FORMAT, data.length), data]);
}

function chime(hertz: number, age: number): number {
  if (age < 0) return 0;
  const phase = 2 * Math.PI * hertz * age;
  const attack = Math.min(1, age / 0.008);
  return attack * Math.exp(-3 * age) * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
}

/** Our tone: two soft chimes, a rising fifth apart. */
export const toneWav = (): Buffer =>
  wavOf(TONE_SECONDS, index =>
    CHIMES.reduce(
      (sum, { hertz, startsAt }) =>
        sum + 0.5 * FULL_SCALE * chime(hertz, index / FORMAT.rate - startsAt),
      0,
    ),
  );

export function adhanOpening(recording: Buffer): Buffer {
  const formatOf = (wav: Buffer) => wav.toString('hex', 8, 40);
  expectEqual('The adhan excerpt’s format', formatOf(recording), formatOf(waveHeader(FORMAT, 0)));
  return wavOf(OPENING_SECONDS, index => recording.readInt16LE(HEADER_BYTES + index * 2));
}
