const SAMPLES_A_SECOND = 8000;
const HEADER_BYTES = 44;

/** A mono 8-bit WAV file of one tone, or of silence. */
export function plainWave(seconds: number, hertz = 0): Buffer {
  const samples = 2 * Math.round((seconds * SAMPLES_A_SECOND) / 2);
  const file = Buffer.alloc(HEADER_BYTES + samples);
  file.write('RIFF    WAVEfmt ');
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(SAMPLES_A_SECOND, 24);
  file.writeUInt32LE(SAMPLES_A_SECOND, 28); // bytes a second
  file.writeUInt16LE(1, 32); // bytes a sample
  file.writeUInt16LE(8, 34); // bits a sample
  file.write('data', 36);
  file.writeUInt32LE(samples, 40);
  for (let at = 0; at < samples; at++) {
    file[HEADER_BYTES + at] = 128 + 40 * Math.sin((2 * Math.PI * hertz * at) / SAMPLES_A_SECOND);
  }
  return file;
}
