import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { inProject } from '../../scripts/project';

export type Output = {
  /** A small table that the rules import, as `src/generated/tables/<name>.json`. */
  table: (name: string, value: unknown) => void;
  /** JSON that ships as the asset `<name>.pack` and is opened on first use. */
  pack: (name: string, value: unknown) => void;
  /** Any file below `src/generated`. Those in `assets/` can be read through `ContentSource`. */
  file: (path: string, data: string | Uint8Array) => void;
};

/** What each file in `steps/` exports as `step`. */
export type ContentStep = {
  /** Files and folders that it reads. Its own code and the npm packages are watched already. */
  inputs?: string[];
  /** Throws on a wrong count or checksum, and returns a few words on what it made. */
  build: (out: Output) => string | Promise<string>;
};

export const packageFile = (path: string) => readFileSync(inProject('node_modules', path));

export const packageJson = <T>(path: string) => JSON.parse(packageFile(path).toString()) as T;

export const sha256 = (data: Uint8Array) => createHash('sha256').update(data).digest('hex');
