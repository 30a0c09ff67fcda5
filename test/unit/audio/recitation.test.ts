import { WHOLE_QURAN } from '../../../src/features/audio/plan';
import { surahRange } from '../../../src/features/quran';
import { loadReciters } from '../../../src/services/content/audioCatalogues';
import { useNowPlaying } from '../../../src/store/audio/nowPlayingStore';
import { playAdhan, skip, stopPlayback, togglePlayback } from '../../../src/store/audio/playback';
import {
  changePlan,
  playFromVerse,
  playRange,
  useRecited,
} from '../../../src/store/audio/recitationStore';
import { saveSettings } from '../../../src/store/settingsStore';
import { setSleepTimer } from '../../../src/store/audio/sleepTimer';
import { testServices } from '../../support/testServices';
import { between, listening, settled, status, verse } from './listening';

const recited = () => useRecited.getState();

describe.each([
  ['surah files', 'alafasy'],
  ['verse files', 'sudais'],
])('with %s', (_, reciterId) => {
  let hear, player;
  beforeEach(async () => void ({ hear, player } = await listening({ reciterId })));

  test.each([
    ['2:1', '2:2', ['basmala', '2:1', '2:2']],
    ['1:1', '1:3', ['1:1', '1:2', '1:3']],
    ['1:7', '2:1', ['1:7', 'basmala', '2:1']],
    ['8:75', '9:1', ['8:75', '9:1']],
    ['112:1', '112:4', ['basmala', '112:1', '112:2', '112:3', '112:4']],
  ])('%s to %s is %j, and then it stops', async (from, to, expected) => {
    playRange(between(from, to), { rounds: 1 });
    expect(await hear()).toEqual(expected);
    expect([player.now.track, useNowPlaying.getState().playing, recited().verse]).toEqual([
      null,
      null,
      null,
    ]);
  });

  test.each([
    ['112:1', ['basmala', '112:1', '112:1', '112:1']],
    ['13:43', ['13:43', '13:43', '13:43']],
  ])('%s three times is %j, however it is asked for', async (key, expected) => {
    const range = between(key, key);
    playFromVerse(verse(key));
    changePlan({ range, takes: 3, rounds: 1 });
    expect(await hear()).toEqual(expected);
    playRange(range, { rounds: 3 });
    expect(await hear()).toEqual(expected);
  });

  test('each loop of a surah opens with the basmala', async () => {
    playRange(surahRange(37), { rounds: Infinity });
    const heard = await hear(900);
    expect([0, 182, 183, 184, 366].map(at => heard[at])).toEqual([
      'basmala',
      '37:182',
      'basmala',
      '37:1',
      'basmala',
    ]);
  });

  test('a pause falls between the rounds only, and lasts 3 s at any speed', async () => {
    await saveSettings({ repeatPause: 3, playbackSpeed: 2 });
    const round = ['basmala', '2:1', '2:2', '2:3', '2:4', '2:5'];
    playRange(between('2:1', '2:5'), { rounds: 2 });
    expect(await hear()).toEqual([...round, 'pause', ...round]);
    playRange(between('1:3', '1:3'), { rounds: 2 });
    expect([await hear(0.5), await hear(3), await hear()]).toEqual([['1:3'], ['pause'], ['1:3']]);
  });

  test('a verse is repeated exactly 30 times before the next', async () => {
    playFromVerse(verse('1:3'));
    changePlan({ range: WHOLE_QURAN, takes: 30, rounds: 1 });
    expect(await hear(30.5)).toEqual([...Array(30).fill('1:3'), '1:4']);
  });

  test('the word follows the audio at 1.25×, within one verse object', async () => {
    await saveSettings({ playbackSpeed: 1.25 });
    playFromVerse(verse('2:255'));
    await settled();
    const first = recited();
    await hear(2.25);
    expect([first.word, recited().word]).toEqual([1, 6]);
    expect(recited().verse).toBe(first.verse);
  });

  test('the sleep timer stops at the end of the verse, and Play goes on from the next', async () => {
    jest.useFakeTimers();
    playFromVerse(verse('2:255'));
    setSleepTimer(15);
    await hear(3);
    jest.advanceTimersByTime(15 * 60_000);
    expect(await hear()).toEqual(['2:255']);
    expect([status(), player.now.isPlaying, useNowPlaying.getState().sleep]).toEqual([
      'paused',
      false,
      null,
    ]);
    togglePlayback();
    expect(await hear(15)).toEqual(['2:256', '2:257']);
  });

  test('quick taps leave the last choice playing, and a stop leaves none', async () => {
    const play = jest.spyOn(player, 'play');
    ['2:255', '36:2', '18:10', '55:13'].forEach(key => playFromVerse(verse(key)));
    expect(await hear(1)).toEqual(['55:13']);
    playFromVerse(verse('3:7'));
    stopPlayback();
    await settled();
    expect(play).toHaveBeenCalledTimes(1);
  });

  test('the next surah is loaded ahead, and the Quran ends at 114:6', async () => {
    playFromVerse(verse('113:5'));
    await settled();
    expect(player.now.queued).toMatchObject({ title: 'Surah An-Nas', start: 0 });
    expect((await hear()).at(-1)).toBe('114:6');
  });

  test('Next, Previous and a tap stay within a repeated range', async () => {
    playRange(between('1:2', '1:4'), { rounds: 2 });
    skip(-1);
    playFromVerse(verse('1:4'));
    player.emit({ type: 'remote', command: 'next' });
    expect(await hear()).toEqual(['1:2', '1:3', '1:4']);
  });
});

test('a surah file plays through its verses untouched', async () => {
  const { hear, player } = await listening();
  const play = jest.spyOn(player, 'play');
  playRange(between('113:1', '114:6'), { rounds: 1 });
  expect(await hear()).toHaveLength(13);
  expect(play).toHaveBeenCalledTimes(1);
});

test('changing reciter keeps the verse, and stays paused if it was', async () => {
  const { hear, file } = await listening();
  playFromVerse(verse('2:255'));
  await hear(1);
  await saveSettings({ reciterId: 'tunaiji' });
  await hear(1);
  expect([file(), recited()]).toEqual([
    'khalefa_al_tunaiji_64kbps/002255.mp3',
    { verse: verse('2:255'), word: null, wordReached: 3 },
  ]);
  togglePlayback();
  await saveSettings({ reciterId: 'husary' });
  await settled();
  expect(useNowPlaying.getState()).toMatchObject({
    status: 'paused',
    playing: { reciter: { id: 'husary' } },
  });
  togglePlayback();
  expect([await hear(1), file()]).toEqual([['2:255'], 'husr/002.mp3']);
});

test.each([
  ['fails', player => player.emit({ type: 'error' })],
  ['ends early', player => player.finish()],
  [
    'is too short for its timings',
    player => player.emit({ type: 'progress', position: 1, duration: 60 }),
  ],
  [
    'stalls',
    player => (player.emit({ type: 'state', state: 'loading' }), jest.advanceTimersByTime(20_000)),
  ],
])('when a surah file %s, its verse files carry on without an underline', async (_, spoil) => {
  const { hear, player, file } = await listening();
  jest.useFakeTimers();
  playFromVerse(verse('2:255'));
  await hear(1);
  spoil(player);
  await hear(1);
  expect([file(), status(), recited().word]).toEqual([
    'Alafasy_128kbps/002255.mp3',
    'playing',
    null,
  ]);
});

test('with no connection it is offline, and a retry returns to the surah file', async () => {
  const { hear, player, file } = await listening();
  player.fails = () => true;
  playFromVerse(verse('2:255'));
  await settled();
  expect(status()).toBe('offline');
  player.fails = () => false;
  togglePlayback();
  expect([await hear(1), file()]).toEqual([['2:255'], 'afs/002.mp3']);
});

test('a basmala inside verse 1 is not doubled, and a missing verse is not skipped', async () => {
  const { hear, file } = await listening({ reciterId: 'parhizgar' });
  playRange(between('112:1', '112:1'), { rounds: 1 });
  expect(await hear()).toEqual(['112:1']);
  await saveSettings({ reciterId: 'nabil' });
  playFromVerse(verse('102:8'));
  await settled();
  expect([file(), useNowPlaying.getState().playing.reciter.id]).toEqual([
    'Alafasy_128kbps/102008.mp3',
    'alafasy',
  ]);
});

test('a build with no timings still has 40 people, and marks verses', async () => {
  const content = { ...testServices().content, has: () => false };
  const { hear, file } = await listening({ reciterId: 'balila' }, { content });
  expect(
    new Set((await loadReciters(content)).map(({ name }) => name.en)).size,
  ).toBeGreaterThanOrEqual(40);
  playFromVerse(verse('2:255'));
  await hear(1);
  expect([file(), recited().word]).toEqual(['Alafasy_128kbps/002255.mp3', null]);
});

test('the sleep timer lets an adhan finish', async () => {
  const { hear, player } = await listening();
  jest.useFakeTimers();
  playFromVerse(verse('2:255'));
  setSleepTimer(5);
  playAdhan({ url: 'file:///adhan.mp3', title: 'Isha' });
  await hear(1);
  jest.advanceTimersByTime(5 * 60_000);
  expect([player.now.track.title, player.now.isPlaying]).toEqual(['Isha', true]);
  player.finish();
  expect([status(), useNowPlaying.getState().sleep]).toEqual(['paused', null]);
});

test('while no word is underlined, the verse keeps the word that it reached', async () => {
  const { hear, player } = await listening();
  playFromVerse(verse('2:282'));
  await hear(2.25);
  const { word } = recited();
  player.emit({ type: 'progress', position: 0, duration: 0 });
  expect(word).toBeGreaterThan(1);
  expect(recited()).toMatchObject({ word: null, wordReached: word });
  skip(1);
  expect(recited()).toEqual({ verse: verse('2:283'), word: null, wordReached: 1 });
});

test('after the adhan, the recitation is back where it was, paused', async () => {
  const { hear, player } = await listening();
  playFromVerse(verse('2:255'));
  await hear(1);
  playAdhan({ url: 'file:///adhan.mp3', title: 'Asr' });
  await hear(1);
  expect([player.now.track.title, recited().verse]).toEqual(['Asr', null]);
  player.finish();
  expect([status(), recited().verse]).toEqual(['paused', verse('2:255')]);
  togglePlayback();
  expect(await hear(1)).toEqual(['2:255']);
});
