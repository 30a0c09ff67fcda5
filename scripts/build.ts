import { buildContent } from '../content/build/buildContent';
import { reportMissingDownloads } from '../content/fetch/fetchDownloads';
import { BUILDS, type BuildName } from './builds';
import { runScript } from './project';

runScript(async () => {
  reportMissingDownloads();
  await buildContent();
  const names = process.argv.slice(2) as BuildName[];
  if (!names.every(name => name in BUILDS))
    throw new Error(`Choose from: ${Object.keys(BUILDS).join(', ')}`);
  // Side by side, since Metro uses only one of two cores.
  await Promise.all(names.map(name => BUILDS[name]()));
});
