import { readFileSync } from 'node:fs';
import { generatedPath } from '../../../content/build/generated';
import { adhanOpening, toneWav } from '../../../content/build/sounds/alertSounds';
import { adhanFile } from '../../../src/services/content/sounds';

const peakOf = wav =>
  new Int16Array(new Uint8Array(wav.subarray(44)).buffer).reduce(
    (peak, sample) => Math.max(peak, Math.abs(sample)),
    0,
  );

test.each(['tone', 'adhan'])('%s.wav is audible PCM, under 30 seconds, that fades out', name => {
  const wav = readFileSync(generatedPath(`native/res/raw/${name}.wav`));
  expect(wav.toString('latin1', 8, 16)).toBe('WAVEfmt ');
  expect([4, 40].map(at => wav.readUInt32LE(at))).toEqual([wav.length - 8, wav.length - 44]);
  expect(wav.readUInt16LE(20)).toBe(1);
  expect(wav.readUInt32LE(40) / wav.readUInt32LE(28)).toBeLessThan(30);
  expect(peakOf(wav)).toBeGreaterThan(8000);
  expect(wav.readInt16LE(wav.length - 2)).toBe(0);
});

test('a recording in another format is refused', () => {
  const stereo = toneWav();
  stereo.writeUInt16LE(2, 22);
  expect(() => adhanOpening(stereo)).toThrow('format');
});

test('Fajr has an adhan of its own, which no other prayer borrows', () => {
  const having = (...files) => ({ has: file => files.includes(file) });
  expect(adhanFile(having('adhan_full.mp3', 'adhan_fajr.mp3'), 'fajr')).toBe('adhan_fajr.mp3');
  expect(adhanFile(having('adhan_full.mp3'), 'fajr')).toBe('adhan_full.mp3');
  expect(adhanFile(having('adhan_fajr.mp3'), 'asr')).toBeUndefined();
});
