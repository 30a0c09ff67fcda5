import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT = path.join(__dirname, '..');

export const inProject = (...parts: string[]) => path.resolve(ROOT, ...parts);

const load = createRequire(__filename);

export type FolderModule<T> = { name: string; file: string; load: () => T };

/** The modules of a folder, or those whose names start with one of `only`. */
export function modulesIn<T>(folder: string, only: string[] = []): FolderModule<T>[] {
  return (existsSync(inProject(folder)) ? readdirSync(inProject(folder)) : [])
    .filter(name => name.endsWith('.ts'))
    .filter(name => only.length === 0 || only.some(wanted => name.startsWith(wanted)))
    .map(name => {
      const file = inProject(folder, name);
      return { name: path.basename(name, '.ts'), file, load: () => load(file) as T };
    });
}

/** A loaded module's file and every project file that it imports, at any depth. */
export function importedFiles(file: string, found = new Set<string>()): Set<string> {
  if (found.has(file) || file.includes('node_modules')) return found;
  found.add(file);
  for (const child of load.cache[file]?.children ?? []) importedFiles(child.filename, found);
  return found;
}

/** Runs a script's body, and ends with its message and a failure code if it throws. */
export function runScript(body: () => Promise<void>): void {
  body().catch((error: unknown) => {
    console.error(error instanceof Error && error.name === 'Error' ? error.message : error);
    process.exit(1);
  });
}
