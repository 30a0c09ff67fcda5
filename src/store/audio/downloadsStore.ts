import { create } from 'zustand';
import { downloadId, type Downloadable } from '../../features/audio/downloads';
import { DiskFullError } from '../../services/audio/audioFiles';
import { addToLibrary, readLibrary, removeFromLibrary } from '../../services/audio/audioLibrary';
import type { Services } from '../../services/services';
import { createQueue, loadedOnce } from '../../utils/async';
import { inform } from '../dialogStore';
import { currentLocale } from '../settingsStore';

type Download =
  | { state: 'waiting' | 'offline' | 'full' }
  | { state: 'running'; percent: number }
  | { state: 'saved'; bytes: number };

/** What is on this device or on its way, by `downloadId`. It is filled by `openDownloads`. */
export const useDownloads = create<Partial<Record<string, Download>>>(() => ({}));

const inTurn = createQueue();
const underWay = new Map<string, AbortController>();

function show(id: string, download: Download | null) {
  const { [id]: _, ...others } = useDownloads.getState();
  if (download) useDownloads.setState({ [id]: download });
  else useDownloads.setState(others, true);
}

function tell(problem: 'diskFull' | 'deleteFailed') {
  const { t } = currentLocale();
  const [title, message] = [t(`audio.${problem}.title`), t(`audio.${problem}.message`)];
  void inform({ tone: 'danger', title, message });
}

export const openDownloads = loadedOnce(async ({ audioFiles }: Services) => {
  const sizes = Object.entries(await readLibrary(audioFiles));
  const saved = sizes.map(([id, bytes]) => [id, { state: 'saved', bytes }] as const);
  useDownloads.setState(Object.fromEntries(saved), true);
  return true;
});

async function run(services: Services, item: Downloadable, signal: AbortSignal) {
  const id = downloadId(item);
  let percent = -1;
  function onProgress(fraction: number) {
    if (signal.aborted || percent === Math.floor(fraction * 100)) return;
    percent = Math.floor(fraction * 100);
    show(id, { state: 'running', percent });
  }
  onProgress(0);
  const outcome = await addToLibrary(services, item, { signal, onProgress }).then(
    (bytes): Download => ({ state: 'saved', bytes }),
    (error): Download => ({ state: error instanceof DiskFullError ? 'full' : 'offline' }),
  );
  if (signal.aborted) {
    const bytes = outcome.state === 'saved' ? outcome.bytes : 0;
    // What cannot be removed now is cleared away at the next launch.
    return removeFromLibrary(services.audioFiles, id, bytes).catch(() => {});
  }
  underWay.delete(id);
  show(id, outcome);
  if (outcome.state !== 'full') return;
  for (const waiting of [...underWay.keys()]) cancel(waiting, outcome);
  tell('diskFull');
}

function cancel(id: string, leaves: Download | null) {
  underWay.get(id)?.abort();
  underWay.delete(id);
  show(id, leaves);
}

/** Downloads wait their turn. Asking for a failed one again goes on from the files that it has. */
export async function startDownloads(services: Services, items: Downloadable[]): Promise<void> {
  await openDownloads(services);
  for (const item of items) {
    const id = downloadId(item);
    if (underWay.has(id) || useDownloads.getState()[id]?.state === 'saved') continue;
    const control = new AbortController();
    underWay.set(id, control);
    show(id, { state: 'waiting' });
    void inTurn(async () => control.signal.aborted || run(services, item, control.signal));
  }
}

/** Cancels a download that is under way, or deletes one that has ended. */
export async function discardDownload({ audioFiles }: Services, id: string): Promise<void> {
  if (underWay.has(id)) return cancel(id, null);
  const download = useDownloads.getState()[id];
  await removeFromLibrary(audioFiles, id, download?.state === 'saved' ? download.bytes : 0).then(
    () => show(id, null),
    () => tell('deleteFailed'),
  );
}
