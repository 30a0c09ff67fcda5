import { buildContent } from '../content/build/buildContent';
import { reportMissingDownloads } from '../content/fetch/fetchDownloads';
import { buildDesktop } from './buildDesktop';
import { bundlePhone } from './bundlePhone';
import { exportWeb } from './expo';
import { runScript } from './project';

const TARGETS: Record<string, () => Promise<void>> = {
  dev: () => exportWeb('dev', 'dist/dev'),
  web: buildDesktop,
  android: () => bundlePhone('android'),
  ios: () => bundlePhone('ios'),
};

runScript(async () => {
  reportMissingDownloads();
  await buildContent();
  for (const name of process.argv.slice(2)) {
    const build = TARGETS[name];
    if (!build) throw new Error(`Choose from: ${Object.keys(TARGETS).join(', ')}`);
    await build();
  }
});
