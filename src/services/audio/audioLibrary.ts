import {
  downloadId,
  fileNameOf,
  TALK_FILE,
  type Downloadable,
} from '../../features/audio/downloads';
import { range } from '../../utils/numbers';
import type { Services } from '../services';
import { DiskFullError, type AudioFiles, type Transfer } from './audioFiles';
import { surahSources } from './surahSources';

type Wanted = { url: string; name: string; exactBytes?: number };

/**
 * A download is a folder, and counts only once it has a receipt here, named `id@bytes`. Nothing of
 * this is in the database, so no backup can claim a file that this device lacks.
 */
const RECEIPTS = 'receipts';
const FILES_AT_ONCE = 4;

/** The file is there to be had, so it is worth a retry: a surah's verse files lack its timings. */
class BrokenOffError extends Error {}

/** The size of each download, by id. What an interrupted one left behind is cleared away. */
export async function readLibrary(files: AudioFiles): Promise<Record<string, number>> {
  const unclaimed = new Set(await files.namesIn(''));
  const sizes: Record<string, number> = {};
  for (const receipt of await files.namesIn(RECEIPTS)) {
    const [id = '', bytes] = receipt.split('@');
    if (unclaimed.delete(id)) sizes[id] = Number(bytes);
    else await files.remove(`${RECEIPTS}/${receipt}`);
  }
  unclaimed.delete(RECEIPTS);
  for (const folder of unclaimed) await files.remove(folder);
  return sizes;
}

export async function removeFromLibrary(files: AudioFiles, id: string, bytes = 0) {
  await files.remove(`${RECEIPTS}/${id}@${bytes}`);
  await files.remove(id);
}

/** The sets of files that would each make the item whole, best first. */
async function waysToGet({ content }: Services, item: Downloadable): Promise<Wanted[][]> {
  if ('talk' in item) return [[{ url: item.talk.url, name: TALK_FILE }]];
  return (await surahSources(content, item.reciter, item.surah)).map(({ basmala, verses }) => {
    const spans = basmala ? [basmala, ...verses] : verses;
    const sizes = new Map(spans.map(({ url, fileBytes }) => [url, fileBytes]));
    return [...sizes].map(([url, exactBytes]) => ({ url, name: fileNameOf(url), exactBytes }));
  });
}

/** Files that an earlier try brought are not asked for again. Gives the size of all. */
async function fetchAll(files: AudioFiles, id: string, wanted: Wanted[], transfer: Transfer) {
  const waiting = [...wanted];
  const failures: unknown[] = [];
  let [bytes, done] = [0, 0];

  async function fetchOne({ url, name, exactBytes }: Wanted) {
    const path = `${id}/${name}`;
    let counted = 0;
    function onProgress(fraction: number) {
      done += fraction - counted;
      counted = fraction;
      transfer.onProgress?.(done / wanted.length);
    }
    const download = () =>
      files
        .download(url, path, { signal: transfer.signal, onProgress, exactBytes })
        .catch(error => {
          const wasMidway = counted > 0 && counted < 1;
          throw wasMidway && !(error instanceof DiskFullError) ? new BrokenOffError() : error;
        });
    const size = (await files.sizeOf(path)) || (await download());
    bytes += size;
    onProgress(1);
  }
  async function work() {
    while (waiting.length > 0 && failures.length === 0) {
      await fetchOne(waiting.shift()!).catch(error => failures.push(error));
    }
  }

  await Promise.all(range(1, FILES_AT_ONCE).map(work));
  if (failures.length > 0) throw failures[0];
  return bytes;
}

/** Downloads a talk or a surah, and gives its size. */
export async function addToLibrary(services: Services, item: Downloadable, transfer: Transfer) {
  const id = downloadId(item);
  async function tryInTurn([wanted, ...others]: Wanted[][]): Promise<number> {
    return fetchAll(services.audioFiles, id, wanted!, transfer).catch(error => {
      const isFinal = error instanceof DiskFullError || error instanceof BrokenOffError;
      if (isFinal || others.length === 0 || transfer.signal.aborted) throw error;
      return tryInTurn(others);
    });
  }
  const bytes = await tryInTurn(await waysToGet(services, item));
  await services.audioFiles.createMarker(`${RECEIPTS}/${id}@${bytes}`);
  return bytes;
}
