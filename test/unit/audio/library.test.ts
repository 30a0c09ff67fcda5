import { pretendAudioFiles } from '../../../dev/standIns/pretendAudioFiles';
import { pinnedFirst } from '../../../src/features/audio/catalogue';
import { catalogueSearch } from '../../../src/features/audio/catalogueSearch';
import { readLibrary } from '../../../src/services/audio/audioLibrary';
import { pinnedStations, togglePin } from '../../../src/services/records/listeningRecords';
import {
  loadReciters,
  loadStations,
  loadTalks,
} from '../../../src/services/content/audioCatalogues';
import { useDialogs } from '../../../src/store/dialogStore';
import {
  discardDownload,
  startDownloads,
  useDownloads,
} from '../../../src/store/audio/downloadsStore';
import { usePlayedTime } from '../../../src/store/audio/nowPlayingStore';
import { seekTo, skip, stopPlayback, togglePlayback } from '../../../src/store/audio/playback';
import { playStation } from '../../../src/store/audio/radio';
import { playFromVerse, useRecited } from '../../../src/store/audio/recitationStore';
import { setSleepTimer } from '../../../src/store/audio/sleepTimer';
import { playTalk } from '../../../src/store/audio/talks';
import { listening, settled, status, verse } from './listening';

let services, player, hear, files, outcome, talks, stations, reciters;
beforeEach(async () => {
  outcome = 'succeed';
  files = pretendAudioFiles({ outcome: () => outcome });
  ({ services, player, hear } = await listening({}, { audioFiles: files }));
  [talks, stations, reciters] = await Promise.all(
    [loadTalks, loadStations, loadReciters].map(load => load(services.content)),
  );
});

const surah = (id, number) => ({
  reciter: reciters.find(reciter => reciter.id === id),
  surah: number,
});
const states = () => Object.values(useDownloads.getState()).map(({ state }) => state);
const download = (...items) => startDownloads(services, items).then(settled);

describe('talks', () => {
  test('each resumes where it was left, and starts again once heard through', async () => {
    async function startOf(talk) {
      playTalk(talk);
      await settled();
      return player.now.position;
    }
    await startOf(talks[0]);
    await hear(1);
    seekTo(600);
    skip(-1);
    expect([await startOf(talks[1]), await startOf(talks[0])]).toEqual([0, 585]);
    expect(usePlayedTime.getState()).toEqual({ position: 585, duration: 2700 });
    player.finish();
    expect(await startOf(talks[0])).toBe(0);
  });

  test('a retry goes on from where the connection dropped', async () => {
    playTalk(talks[0]);
    await hear(4);
    player.emit({ type: 'error' });
    expect(status()).toBe('offline');
    togglePlayback();
    await settled();
    expect([status(), player.now.position]).toEqual(['playing', 4]);
  });
});

describe('radio', () => {
  test('the second address is tried before it is offline, and a pause reconnects', async () => {
    const station = stations.find(({ urls }) => urls.length === 2);
    const play = jest.spyOn(player, 'play');
    player.fails = () => true;
    playStation(station);
    await settled();
    expect([status(), play.mock.calls.map(([{ url }]) => url)]).toEqual(['offline', station.urls]);
    player.fails = () => false;
    for (let presses = 0; presses < 3; presses++) await settled(togglePlayback());
    expect([status(), play.mock.calls.length]).toEqual(['playing', 4]);
  });

  test('the sleep timer pauses it, and is forgotten after a stop', async () => {
    jest.useFakeTimers();
    for (const isStopped of [false, true]) {
      playStation(stations[0]);
      setSleepTimer(5);
      if (isStopped) stopPlayback();
      playStation(stations[1]);
      await settled();
      jest.advanceTimersByTime(5 * 60_000);
      expect(player.now.isPlaying).toBe(isStopped);
    }
  });

  test('pins keep their order when the clock is set back', async () => {
    const pins = [
      ['maher', 9000],
      ['cairo', 5000],
      ['mix', 5000],
      ['cairo', 1],
      ['cairo', 1],
    ];
    for (const [id, now] of pins)
      await services.database.write(records => togglePin(records, id, now));
    const listed = pinnedFirst(stations, await services.database.read(pinnedStations));
    expect(listed.slice(0, 3).map(({ id }) => id)).toEqual(['maher', 'mix', 'cairo']);
    expect(listed).toHaveLength(stations.length);
  });
});

test.each([
  ['عبدالباسط', 'abdulbasit'],
  ['abdulbasit', 'abdulbasit'],
  ['الحصرى', 'husary'],
  ['hussary', 'husary'],
  ['al sudays', 'sudais'],
  ['Mishari', 'alafasy'],
  ['menshawy', 'minshawi'],
])('“%s” finds %s', (typed, id) => {
  expect(catalogueSearch(reciters, ({ name }) => [name])(typed)[0].id).toBe(id);
});

describe('downloads', () => {
  test('a downloaded surah plays from the device with its timings, until it is deleted', async () => {
    await download(surah('alafasy', 112), surah('alafasy', 112));
    expect(await readLibrary(files)).toEqual({ 'surah.alafasy.112': 1_800_000 });
    playFromVerse(verse('112:3'));
    await hear(0.75);
    expect([player.now.track.url, useRecited.getState().word]).toEqual([
      'pretend:surah.alafasy.112/112.mp3',
      2,
    ]);
    await discardDownload(services, 'surah.alafasy.112');
    playFromVerse(verse('112:2'));
    await settled();
    expect([player.now.track.url.slice(0, 6), await files.namesIn('')]).toEqual(['https:', []]);
  });

  test('verse files come with their basmala, and a retry asks only for what is missing', async () => {
    const get = jest.spyOn(files, 'download').mockRejectedValueOnce(new Error('Dropped'));
    await download(surah('sudais', 108));
    expect([states(), await files.namesIn('receipts')]).toEqual([['offline'], []]);
    get.mockClear();
    await download(surah('sudais', 108));
    expect(get.mock.calls.map(([, path]) => path)).toEqual(['surah.sudais.108/001001.mp3']);
    expect(useDownloads.getState()).toEqual({
      'surah.sudais.108': { state: 'saved', bytes: 4 * 1_800_000 },
    });
  });

  test('verse files stand in for a surah file that cannot be had, and are then played', async () => {
    jest.spyOn(files, 'download').mockRejectedValueOnce(new Error('404'));
    await download(surah('alafasy', 108));
    playFromVerse(verse('108:2'));
    await settled();
    expect(player.now.track.url).toBe('pretend:surah.alafasy.108/108002.mp3');
  });

  test('a surah file that breaks off midway waits for a retry, to keep its timings', async () => {
    jest.spyOn(files, 'download').mockImplementationOnce(async (_url, _path, { onProgress }) => {
      onProgress(0.4);
      throw new Error('Dropped');
    });
    await download(surah('alafasy', 108));
    expect(states()).toEqual(['offline']);
    await download(surah('alafasy', 108));
    expect(await files.namesIn('surah.alafasy.108')).toEqual(['108.mp3']);
  });

  test('cancelling leaves nothing, whether it runs or waits', async () => {
    await startDownloads(services, [surah('sudais', 2), { talk: talks[0] }]);
    while ((await files.namesIn('')).length === 0);
    expect(states()).toEqual(['running', 'waiting']);
    for (const id of Object.keys(useDownloads.getState())) void discardDownload(services, id);
    await settled();
    expect([states(), await files.namesIn('')]).toEqual([[], []]);
  });

  test('a full disk stops the queue with one message', async () => {
    outcome = 'disk full';
    const get = jest.spyOn(files, 'download');
    await download(surah('alafasy', 1), surah('alafasy', 2));
    expect([states(), get.mock.calls.length]).toEqual([['full', 'full'], 1]);
    expect(useDialogs.getState().waiting).toMatchObject([{ title: 'Not enough space' }]);
  });

  test('neither a folder without a receipt nor a receipt without a folder counts', async () => {
    await download({ talk: talks[0] }, { talk: talks[1] });
    await files.remove(`talk.${talks[0].id}`);
    await files.remove(`receipts/talk.${talks[1].id}@1800000`);
    expect([await readLibrary(files), await files.namesIn('')]).toEqual([{}, []]);
  });
});
