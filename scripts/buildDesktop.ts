import { generateSW } from 'workbox-build';
import { exportWeb } from './expo';
import { inProject } from './project';

/** An update waits until the app is closed, so a running app never meets another version's files. */
export async function buildDesktop(): Promise<void> {
  await exportWeb('.', 'dist/web');
  const { count, size, warnings } = await generateSW({
    globDirectory: inProject('dist/web'),
    globPatterns: ['**/*'],
    // The default would leave out SQLite, whose file is exported below a `node_modules` folder.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 20_000_000,
    swDest: inProject('dist/web/service-worker.js'),
    importScripts: ['/alert-taps.js'],
    navigateFallback: '/index.html',
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`Kept for use offline: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
}
