import type { AudioFiles } from '../audio/audioFiles';

const FOLDER = 'verses';
/** The verse that plays, the one that follows, and a few for a short range that repeats. */
const COPIES_KEPT = 12;

/** iOS opens a file only when the last has ended, so the coming verse is fetched ahead of it. */
export function verseCopies(cache: AudioFiles) {
  const paths = new Map<string, string>();
  let cleared: Promise<void> | undefined;
  let made = 0;

  async function copyOf(url: string, signal: AbortSignal): Promise<string> {
    await (cleared ??= cache.remove(FOLDER));
    const path = paths.get(url) ?? `${FOLDER}/${made++}.mp3`;
    if (!paths.delete(url)) await cache.download(url, path, { signal });
    paths.set(url, path);
    for (const [oldUrl, oldPath] of [...paths].slice(0, -COPIES_KEPT)) {
      paths.delete(oldUrl);
      await cache.remove(oldPath);
    }
    return cache.urlOf(path);
  }

  /** The address of a local copy, or the same address if none can be made. */
  return async (url: string, signal: AbortSignal) =>
    url.startsWith('http') ? copyOf(url, signal).catch(() => url) : url;
}
