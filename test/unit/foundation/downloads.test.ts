import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { create } from 'tar';
import { sha256 } from '../../../content/build/step';
import { fetchDownloads, missingDownloads } from '../../../content/fetch/fetchDownloads';
import { networkOrigin } from '../../../content/fetch/origins';
import { listen } from '../../../scripts/serve';

const pin = (name, paths, text) => ({
  name,
  repository: 'o/r',
  commit: 'c',
  paths,
  sha256: sha256(Buffer.from(text)),
});

let folder, server, requests;

beforeEach(async () => {
  folder = mkdtempSync(`${tmpdir()}/munis-`);
  mkdirSync(`${folder}/r-c`);
  mkdirSync(`${folder}/cache`);
  writeFileSync(`${folder}/r-c/1`, 'one');
  writeFileSync(`${folder}/r-c/2`, 'two');
  const replies = {
    '/o/r/c/1': 'one',
    '/o/r/tar.gz/c': await create({ gzip: true, cwd: folder }, ['r-c']).concat(),
  };
  requests = [];
  server = await listen(({ url }, reply) => {
    requests.push(url);
    reply.writeHead(replies[url] ? 200 : 404).end(replies[url]);
  });
});

afterEach(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

const bring = pins =>
  fetchDownloads({
    origin: networkOrigin({ files: server.url, archives: server.url }),
    pins,
    cache: `${folder}/cache`,
    log() {},
  });

test('each file and archive is requested once', async () => {
  const pins = [
    pin('a', ['1'], 'one'),
    pin('b', ['1', '2'], 'onetwo'),
    pin('c', ['2', '1'], 'twoone'),
  ];
  await bring(pins);
  await bring(pins);
  expect(missingDownloads(pins, `${folder}/cache`)).toEqual([]);
  expect(requests).toEqual(['/o/r/c/1', '/o/r/tar.gz/c']);
});

test('a wrong checksum or a refusal is named, and nothing is kept', async () => {
  await expect(bring([pin('a', ['1'], 'other')])).rejects.toThrow(
    'a does not match its pinned checksum',
  );
  await expect(bring([pin('b', ['3'], '')])).rejects.toThrow('answered 404');
  expect(readdirSync(`${folder}/cache`)).toEqual([]);
});
