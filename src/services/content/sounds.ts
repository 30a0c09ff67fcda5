import type { Prayer } from '../../features/prayer/prayers';
import type { ContentSource } from './contentSource';

export const SOUND_FILES = { tone: 'tone.wav', full: 'adhan_full.mp3', fajr: 'adhan_fajr.mp3' };

/** The file of a prayer's whole adhan, or undefined in a build without recordings. */
export const adhanFile = (content: ContentSource, prayer: Prayer) =>
  [...(prayer === 'fajr' ? [SOUND_FILES.fajr] : []), SOUND_FILES.full].find(file =>
    content.has(file),
  );
