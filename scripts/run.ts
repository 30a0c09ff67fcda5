import { buildContent } from '../content/build/buildContent';
import { fetchDownloads, reportMissingDownloads } from '../content/fetch/fetchDownloads';
import { runExpo } from './expo';
import { runScript } from './project';

const COMMANDS: Record<string, string[]> = {
  dev: ['start', 'dev', '--localhost'],
  desktop: ['start', '--localhost'],
  android: ['run:android'],
  ios: ['run:ios'],
};

runScript(async () => {
  const [target = '', ...options] = process.argv.slice(2);
  const command = COMMANDS[target];
  if (!command) throw new Error(`Choose one of: ${Object.keys(COMMANDS).join(', ')}`);

  if (!options.includes('--offline')) {
    await fetchDownloads().catch((error: Error) => console.warn(error.message));
  }
  reportMissingDownloads();
  await buildContent();
  await runExpo([...command, ...options.filter(option => option !== '--offline')]);
});
