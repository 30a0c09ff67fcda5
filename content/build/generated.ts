import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { inProject } from '../../scripts/project';
import type { ContentSource } from '../../src/services/content/contentSource';

export const generatedPath = (...parts: string[]) => inProject('src/generated', ...parts);

/** Leaves an unchanged file alone, so that a running bundler does not reload for it. */
export function writeGenerated(name: string, data: string | Uint8Array): void {
  const file = generatedPath(name);
  if (existsSync(file) && readFileSync(file).equals(Buffer.from(data))) return;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, data);
}

/** Metro ships only the files that a module requires by name, so this writes such a module. */
export function writeModuleOf(folder: string, module: string, constant: string): void {
  mkdirSync(generatedPath(folder), { recursive: true });
  const lines = readdirSync(generatedPath(folder)).map(
    name => `  '${name}': () => require('./${folder}/${name}'),\n`,
  );
  writeGenerated(
    module,
    `export const ${constant}: Record<string, () => number | string> = {\n${lines.join('')}};\n`,
  );
}

/** The built content as the app reads it, for checks, benchmarks and tests. */
export const builtContent = (): ContentSource => ({
  has: file => existsSync(generatedPath('assets', file)),
  text: file => readFile(generatedPath('assets', file), 'utf8'),
  bytes: async file => new Uint8Array(await readFile(generatedPath('assets', file))),
  url: async file => pathToFileURL(generatedPath('assets', file)).href,
});
