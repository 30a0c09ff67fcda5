import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { setImmediate as settled } from 'node:timers/promises';
import { serveAudio } from '../../../dev/audioServer';
import { pretendAudioFiles } from '../../../dev/standIns/pretendAudioFiles';
import { silentPlayer } from '../../../dev/standIns/silentPlayer';
import { DiskFullError } from '../../../src/services/audio/audioFiles';
import { createHeadStart } from '../../../src/services/browser/headStart';
import { phoneAudioFiles } from '../../../src/services/phone/phoneAudioFiles';
import { phonePlayer } from '../../../src/services/phone/phonePlayer';
import { verseCopies } from '../../../src/services/phone/verseCopies';
import { fileSystemNative } from '../../fakes/fileSystemNative';
import { trackPlayerNative } from '../../fakes/trackPlayerNative';
import {
  exerciseFiles,
  exercisePlayer,
  FAULTS,
  FILES_TRANSCRIPT,
  PLAYER_TRANSCRIPT,
} from '../../support/audioContracts';

let server;
let root;
beforeAll(async () => {
  server = await serveAudio();
  for (const fault of Object.entries(FAULTS)) server.faults.set(...fault);
});
afterAll(() => server.stop());
beforeEach(() => void (root = mkdtempSync(`${tmpdir()}/munis-audio-`)));
afterEach(() => rmSync(root, { recursive: true }));

const lengthOf = url => (url.includes('missing') ? 0 : Number(/(\d+)s\.mp3/.exec(url)?.[1] ?? 5));
const track = (name, kind = 'verse') => ({
  kind,
  url: `${server.url}/${name}.mp3`,
  start: 0,
  title: name,
  artist: 'Reciter',
});
const signal = new AbortController().signal;

function onPhone(localCopy = async url => url) {
  const native = trackPlayerNative(lengthOf);
  const player = phonePlayer(native.library, localCopy);
  const heard = [];
  player.subscribe(event => heard.push(event));
  async function tick() {
    await settled();
    native.pass(0.05);
    await settled();
  }
  return { native, player, heard, tick };
}

describe('AudioPlayer', () => {
  test('the silent player keeps the contract', async () => {
    const player = silentPlayer(({ url }) => lengthOf(url));
    player.fails = ({ url }) => !lengthOf(url);
    const tick = () => settled().then(() => player.pass(0.05));
    expect(await exercisePlayer(player, server.url, tick)).toEqual(PLAYER_TRANSCRIPT);
  });

  test('the phone player keeps the contract', async () => {
    const { player, tick } = onPhone();
    expect(await exercisePlayer(player, server.url, tick)).toEqual(PLAYER_TRANSCRIPT);
  });

  test('lock-screen buttons arrive once, and a call shows as a pause', async () => {
    const { native, player, heard, tick } = onPhone();
    player.play(track('60s', 'talk'));
    await tick();
    expect(native.now).toMatchObject({
      autoHandleInterruptions: true,
      androidAudioContentType: 'Speech',
      queue: [{ title: '60s', artist: 'Reciter' }],
    });
    void native.now.startService();
    heard.length = 0;
    native.events.emit('remote-jump-forward');
    native.events.emit('remote-seek', { position: 9 });
    native.interrupt();
    await tick();
    expect(heard).toEqual([
      { type: 'remote', command: 'next' },
      { type: 'remoteSeek', position: 9 },
      { type: 'state', state: 'paused' },
    ]);
  });

  test('a station is live, has no skip buttons and ignores the speed', async () => {
    const { native, player, tick } = onPhone();
    player.setSpeed(1.5);
    player.play(track('60s', 'live'));
    await tick();
    expect(native.now).toMatchObject({
      rate: 1,
      queue: [{ isLiveStream: true }],
      options: { capabilities: ['Play', 'Pause', 'Stop'] },
    });
    player.play(track('50s'));
    await tick();
    expect(native.now.rate).toBe(1.5);
  });

  test('the adhan starts at its beginning after a talk that could not be resumed', async () => {
    const { player, heard, tick } = onPhone();
    player.play({ ...track('missing', 'talk'), start: 1200 });
    await tick();
    player.play(track('200s', 'adhan'));
    await tick();
    expect(heard).toContainEqual({ type: 'progress', position: 0.05, duration: 200 });
  });

  test('a set-up refused in the background is an error, and is tried again', async () => {
    const { native, player, heard, tick } = onPhone();
    native.now.inBackground = true;
    player.play(track('60s'));
    await tick();
    player.pause();
    await tick();
    expect(heard).toEqual([{ type: 'error' }]);
    native.now.inBackground = false;
    player.play(track('60s'));
    await tick();
    expect(heard).toContainEqual({ type: 'state', state: 'playing' });
  });

  test('the coming verse is queued as a local copy, and a surah file as it is', async () => {
    const { native, player, tick } = onPhone(verseCopies(pretendAudioFiles()));
    const [verse, surah] = [track('001002'), track('002', 'surah')];
    player.play(track('60s'));
    player.queue(verse);
    await tick();
    player.play(verse);
    player.queue(surah);
    await tick();
    expect(native.now.index).toBe(1);
    expect(native.now.queue.slice(1).map(({ url }) => url)).toEqual([
      'pretend:verses/0.mp3',
      surah.url,
    ]);
  });

  test('few copies are kept, and a verse that cannot be copied is streamed', async () => {
    const copyOf = verseCopies(phoneAudioFiles(fileSystemNative('ios'), root));
    for (let at = 1; at <= 15; at++) await copyOf(track(`${at}/1s`).url, signal);
    expect(await copyOf(track('15/1s').url, signal)).toBe(`file://${root}/verses/14.mp3`);
    expect(await copyOf(track('missing').url, signal)).toBe(track('missing').url);
    expect(readdirSync(`${root}/verses`)).toHaveLength(12);
  });
});

test.each([20, 120, 250])('a browser learns that its audio takes %i ms to start', delay => {
  const headStart = createHeadStart();
  for (const pausedMs of [0, 0, 0, 0, 0, 0, 5000]) {
    headStart.expectAt(headStart.ms());
    headStart.observe(delay + pausedMs + 400, 400);
  }
  expect(Math.abs(headStart.ms() - delay)).toBeLessThan(5);
});

describe('AudioFiles', () => {
  test('pretended downloads keep the contract, and request nothing', async () => {
    server.requests.length = 0;
    expect(await exerciseFiles(pretendAudioFiles(), server.url, [])).toEqual(FILES_TRANSCRIPT);
    expect(server.requests).toEqual([]);
  });

  test.each(['ios', 'android'])('downloads on %s keep the contract', async platform => {
    const native = fileSystemNative(platform);
    const files = phoneAudioFiles(native, root);
    expect(await exerciseFiles(files, server.url, Object.keys(FAULTS))).toEqual(FILES_TRANSCRIPT);
    expect(native.mkdir).toHaveBeenCalledWith(`${root}/folder`, {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(await files.servedSize(track('2s').url)).toBe(16_044);
    expect(await files.servedSize(track('missing').url)).toBe(0);
  });

  test('a full disk is named as such, and a file of another size is refused', async () => {
    const native = fileSystemNative('android');
    const get = exactBytes =>
      phoneAudioFiles(native, root).download(track('2s').url, 'a/b.mp3', { signal, exactBytes });
    await expect(get(5)).rejects.toThrow('Not a whole audio file');
    native.downloadFile = () => ({ promise: Promise.reject(new Error('write failed: ENOSPC')) });
    await expect(get()).rejects.toBeInstanceOf(DiskFullError);
    expect(readdirSync(`${root}/a`)).toEqual([]);
  });
});
