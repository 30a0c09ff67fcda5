import { parseArgs } from 'node:util';
import { runScript } from '../../scripts/project';
import { fetchDownloads } from './fetchDownloads';
import { mirrorOrigin, networkOrigin } from './origins';
import { PINS } from './pins';

runScript(async () => {
  const { from } = parseArgs({ options: { from: { type: 'string' } } }).values;
  await fetchDownloads({ origin: from ? mirrorOrigin(from) : networkOrigin() });
  console.log(`All ${PINS.length} downloads are in place.`);
});
