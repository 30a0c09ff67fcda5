import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { networkOrigin } from './origins';
import { cachedFiles, cachedPaths, DOWNLOADS, matchesPin, PINS } from './pins';

export const missingDownloads = (pins = PINS, cache = DOWNLOADS) =>
  pins.filter(pin => !cachedFiles(pin, cache));

/** Brings each missing download into the cache, and stops at the first that fails. */
export async function fetchDownloads({
  origin = networkOrigin(),
  pins = PINS,
  cache = DOWNLOADS,
  log = console.log,
} = {}): Promise<void> {
  const missing = missingDownloads(pins, cache);
  for (const [index, pin] of missing.entries()) {
    log(`download ${index + 1} of ${missing.length}: ${pin.name}`);
    const files = await origin(pin).catch((error: Error) => {
      throw new Error(`Could not bring ${pin.name}: ${error.message}`);
    });
    if (!matchesPin(pin, files)) {
      throw new Error(`${pin.name} does not match its pinned checksum, so it was not kept.`);
    }
    mkdirSync(path.join(cache, pin.name), { recursive: true });
    cachedPaths(pin, cache).forEach((file, at) => writeFileSync(file, files[at]!));
  }
}

const KINDS: Record<string, string> = { adhan: 'adhan recordings', tafsir: 'English tafsir' };

export function reportMissingDownloads(): void {
  const kinds = missingDownloads().map(pin => KINDS[path.dirname(pin.name)] ?? 'word timings');
  if (kinds.length === 0) return;
  console.warn(
    `Going on without ${[...new Set(kinds)].join(', ')} (${kinds.length} downloads). ` +
      '`npm run content:fetch` brings them.',
  );
}
