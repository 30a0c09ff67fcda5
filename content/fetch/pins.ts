import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { inProject } from '../../scripts/project';
import { sha256 } from '../build/step';
import repositories from '../downloads.json';

/** Files at one commit of a public repository, with the SHA-256 of their bytes in order. */
export type Pin = {
  name: string;
  repository: string;
  commit: string;
  paths: string[];
  sha256: string;
};

export const DOWNLOADS = inProject('.cache/downloads');

const eachSurah = (pattern: string) =>
  Array.from({ length: 114 }, (_, at) => pattern.replace('{SSS}', `${at + 1}`.padStart(3, '0')));

export const PINS: Pin[] = repositories.flatMap(({ repository, commit, sets }) =>
  sets.map(set => ({
    name: set.name,
    repository,
    commit,
    paths: set.path.includes('{SSS}') ? eachSurah(set.path) : [set.path],
    sha256: set.sha256,
  })),
);

export const matchesPin = (pin: Pin, files: Buffer[]) =>
  sha256(Buffer.concat(files)) === pin.sha256;

export const cachedPaths = (pin: Pin, cache: string) =>
  pin.paths.map(file => path.join(cache, pin.name, path.basename(file)));

/** A pin's files from the cache, or null unless all are there and match its checksum. */
export function cachedFiles(pin: Pin, cache = DOWNLOADS): Buffer[] | null {
  const paths = cachedPaths(pin, cache);
  if (!paths.every(existsSync)) return null;
  const files = paths.map(file => readFileSync(file));
  return matchesPin(pin, files) ? files : null;
}

/** The files of the download `name`, such as `adhan/full`, or null if it has not been fetched. */
export function downloaded(name: string): Buffer[] | null {
  const pin = PINS.find(candidate => candidate.name === name);
  if (!pin) throw new Error(`No download is pinned as ${name}`);
  return cachedFiles(pin);
}
