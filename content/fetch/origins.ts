import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Parser } from 'tar';
import type { Pin } from './pins';

type Origin = (pin: Pin) => Promise<Buffer[]>;

const ANSWER_WITHIN_MS = 8000;
const GITHUB = {
  files: 'https://raw.githubusercontent.com',
  archives: 'https://codeload.github.com',
};

/** A folder laid out as `OWNER/REPOSITORY/COMMIT/PATH`. */
export const mirrorOrigin =
  (folder: string): Origin =>
  ({ repository, commit, paths }) =>
    Promise.all(paths.map(file => readFile(path.join(folder, repository, commit, file))));

async function get(url: string): Promise<Buffer> {
  const silence = new AbortController();
  const timer = setTimeout(() => silence.abort(new Error('no answer')), ANSWER_WITHIN_MS);
  const reply = await fetch(url, { signal: silence.signal }).finally(() => clearTimeout(timer));
  if (!reply.ok) throw new Error(`${url} answered ${reply.status}`);
  return Buffer.from(await reply.arrayBuffer());
}

/** An archive's files, by their paths below its one top folder. */
const unpack = (archive: Buffer) =>
  new Promise<Map<string, Promise<Buffer>>>((resolve, reject) => {
    const files = new Map<string, Promise<Buffer>>();
    new Parser({
      strict: true,
      onReadEntry: entry => files.set(entry.path.replace(/^[^/]*\//, ''), entry.concat()),
    })
      .on('end', () => resolve(files))
      .on('error', reject)
      .end(archive);
  });

/** Sets of 114 files come from their repository's archive, which is requested once. */
export function networkOrigin(hosts = GITHUB): Origin {
  const archives = new Map<string, ReturnType<typeof unpack>>();
  return async ({ repository, commit, paths }) => {
    if (paths.length === 1)
      return [await get(`${hosts.files}/${repository}/${commit}/${paths[0]}`)];
    const url = `${hosts.archives}/${repository}/tar.gz/${commit}`;
    if (!archives.has(url)) archives.set(url, get(url).then(unpack));
    const files = await archives.get(url)!;
    return Promise.all(paths.map(file => files.get(file) ?? Buffer.alloc(0)));
  };
}
