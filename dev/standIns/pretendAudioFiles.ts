import { DiskFullError, type AudioFiles } from '../../src/services/audio/audioFiles';

export const DOWNLOAD_OUTCOMES = ['succeed', 'offline', 'disk full'] as const;

const PRETEND_BYTES = 1_800_000;

type Options = { outcome?: () => (typeof DOWNLOAD_OUTCOMES)[number]; wait?: () => Promise<void> };

/** Downloads that request nothing, and keep only names and sizes, in memory. */
export function pretendAudioFiles({ outcome, wait }: Options = {}): AudioFiles {
  const sizes = new Map<string, number>();
  const below = (path: string) =>
    [...sizes.keys()].filter(file => !path || `${file}/`.startsWith(`${path}/`));

  return {
    namesIn: async folder => [
      ...new Set(below(folder).map(file => file.split('/')[folder ? 1 : 0]!)),
    ],
    sizeOf: async path => sizes.get(path) ?? 0,
    async download(_url, path, { signal, onProgress, exactBytes }) {
      for (const fraction of [0.25, 0.5, 0.75, 1]) {
        await wait?.();
        if (outcome?.() === 'disk full') throw new DiskFullError();
        if (outcome?.() === 'offline' || signal.aborted) throw new Error('Not downloaded');
        onProgress?.(fraction);
      }
      sizes.set(path, exactBytes || PRETEND_BYTES);
      return sizes.get(path)!;
    },
    createMarker: async path => void sizes.set(path, 1),
    remove: async path => below(path).forEach(file => sizes.delete(file)),
    urlOf: async path => `pretend:${path}`,
    servedSize: async () => 0,
  };
}
