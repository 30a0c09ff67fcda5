import type { Reciter, Station, Talk } from '../../features/audio/catalogue';
import { decodeTimings, timingsFile } from '../../features/audio/timings';
import { loadedOnce } from '../../utils/async';
import { packReader, readPack, type ContentSource } from './contentSource';

/** Played between repeats: a phone suspends an app in the background that plays nothing. */
export const SILENCE_FILE = 'silence.wav';

export const loadStations = packReader<Station[]>('stations');

export const loadTalks = packReader<Talk[]>('talks');

/** The reciters as this build can play them. Without its timings, a surah file is of no use. */
export const loadReciters = loadedOnce(async (content: ContentSource) =>
  (await readPack<Reciter[]>(content, 'reciters')).flatMap((reciter): Reciter[] => {
    if (content.has(timingsFile(reciter.id))) return [reciter];
    const { timings, surahUrl, ...untimed } = reciter;
    return untimed.verseUrl ? [untimed] : [];
  }),
);

let lastOpened: { reciter: Reciter; pack: Uint8Array } | undefined;

export async function loadTimings(content: ContentSource, reciter: Reciter, surah: number) {
  if (!reciter.timings) return null;
  if (lastOpened?.reciter !== reciter) {
    lastOpened = { reciter, pack: await content.bytes(timingsFile(reciter.id)) };
  }
  return decodeTimings(lastOpened.pack, surah);
}
