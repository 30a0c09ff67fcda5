import { buildContent } from '../content/build/buildContent';
import { reportMissingDownloads } from '../content/fetch/fetchDownloads';
import { BUILDS, type BuildName } from './builds';
import { runScript } from './project';

runScript(async () => {
  reportMissingDownloads();
  await buildContent();
  for (const name of process.argv.slice(2)) {
    const build = BUILDS[name as BuildName];
    if (!build) throw new Error(`Choose from: ${Object.keys(BUILDS).join(', ')}`);
    await build();
  }
});
