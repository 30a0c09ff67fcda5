import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  importedFiles,
  inProject,
  modulesIn,
  ROOT,
  type FolderModule,
} from '../../scripts/project';
import { generatedPath, writeGenerated, writeModuleOf } from './generated';
import type { ContentStep } from './step';

type Stamp = { fingerprint: string; outputs: string[] };

/** These write the tables that the rules import, and other steps import the rules. */
const TABLE_STEPS = ['zones', 'hijri', 'divisions'];

function filesBelow(input: string): string[] {
  if (!existsSync(input)) return [];
  if (!statSync(input).isDirectory()) return [input];
  return readdirSync(input).flatMap(name => filesBelow(path.join(input, name)));
}

function fingerprintOf(inputs: string[]): string {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap(input => filesBelow(inProject(input))).sort()) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function readStamp(name: string): Stamp {
  const file = generatedPath(name);
  if (!existsSync(file)) return { fingerprint: '', outputs: [] };
  return JSON.parse(readFileSync(file, 'utf8')) as Stamp;
}

async function buildIfStale({ name, file, load }: FolderModule<{ step: ContentStep }>) {
  const { step } = load();
  const stampName = `stamps/${name}.json`;
  const last = readStamp(stampName);
  const fingerprint = fingerprintOf([
    ...importedFiles(file),
    ...(step.inputs ?? []),
    'package-lock.json',
  ]);
  const isWhole = last.outputs.every(output => existsSync(generatedPath(output)));
  if (last.fingerprint === fingerprint && isWhole) return;

  process.stdout.write(`content: ${name}… `);
  rmSync(generatedPath(stampName), { force: true });
  const outputs: string[] = [];
  const write = (output: string, data: string | Uint8Array) => {
    writeGenerated(output, data);
    outputs.push(output);
  };
  const summary = await step.build({
    table: (table, value) => write(`tables/${table}.json`, JSON.stringify(value)),
    pack: (pack, value) => write(`assets/${pack}.pack`, JSON.stringify(value)),
    file: write,
  });
  for (const stale of last.outputs.filter(output => !outputs.includes(output))) {
    rmSync(generatedPath(stale), { force: true });
  }
  writeGenerated(stampName, JSON.stringify({ fingerprint, outputs } satisfies Stamp));
  console.log(summary);
}

/** Runs every step, or the named ones, whose code or inputs changed since it last ran. */
export async function buildContent(only: string[] = []): Promise<void> {
  const rank = ({ name }: { name: string }) => (TABLE_STEPS.includes(name) ? 0 : 1);
  const steps = modulesIn<{ step: ContentStep }>('content/build/steps', only);
  for (const step of steps.sort((a, b) => rank(a) - rank(b))) await buildIfStale(step);
  writeModuleOf('assets', 'assetModules.ts', 'ASSET_MODULES');
  writeModuleOf('native/assets/fonts', 'fontModules.ts', 'FONT_MODULES');
  console.log('content: up to date');
}
