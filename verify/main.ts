import { existsSync } from 'node:fs';
import { buildContent } from '../content/build/buildContent';
import { modulesIn, runScript } from '../scripts/project';
import type { Check } from './figure';

runScript(async () => {
  const [reference, ...only] = process.argv.slice(2);
  if (!reference || !existsSync(reference)) {
    throw new Error('Name the folder of reference data: npm run verify -- DIR [CHECK...]');
  }
  await buildContent();

  const counts = { passed: 0, failed: 0 };
  for (const { load } of modulesIn<{ check: Check }>('verify/checks', only)) {
    for (const { name, value, ok } of await load().check(reference)) {
      console.log(`${ok ? 'ok  ' : 'MISS'} ${name}: ${value}`);
      counts[ok ? 'passed' : 'failed']++;
    }
  }
  console.log(`verify: ${counts.passed} passed, ${counts.failed} failed`);
  process.exitCode = counts.failed ? 1 : 0;
});
