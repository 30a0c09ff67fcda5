/**
 * What every `AudioPlayer` and `AudioFiles` must do. Each function gives a transcript to compare,
 * and uses nothing from outside itself, so that it can also be sent to a browser page.
 */

export async function exercisePlayer(player, server, letTimePass) {
  const events = [];
  const transcript = {};
  const trackOf = (name, start = 0) => ({
    kind: 'verse',
    url: `${server}/${name}.mp3`,
    start,
    title: name,
    artist: '',
  });
  async function next(type, state) {
    for (let tries = 0; tries < 3000; tries++) {
      const at = events.findIndex(event => event.type === type && event.state === state);
      if (at >= 0) return events.splice(0, at + 1).at(-1);
      await letTimePass();
    }
    throw new Error(`No ${type} ${state ?? ''} after ${JSON.stringify(transcript)}`);
  }
  async function after(act) {
    events.length = 0;
    act();
    const { position, duration } = await next('progress');
    return [Math.floor(position / 20) * 20, duration];
  }
  async function quietAfter(act) {
    act();
    for (let turn = 0; turn < 20; turn++) {
      if (turn === 10) events.length = 0;
      await letTimePass();
    }
    return events.every(({ type }) => type === 'state');
  }
  const unsubscribe = player.subscribe(event => events.push(event));

  transcript.startsMidFile = await after(() => player.play(trackOf('100s', 40)));
  transcript.seeks = await after(() => player.seek(80));
  transcript.playsAgainInOpenFile = await after(() => player.play(trackOf('100s', 20)));
  transcript.pauses = await quietAfter(() => player.pause());
  events.length = 0;
  player.resume();
  await next('state', 'playing');
  transcript.lastChoiceWins = await after(() =>
    ['70s', 'missing', '80s', '90s'].forEach(name => player.play(trackOf(name))),
  );

  player.queue(trackOf('50s'));
  player.queue(trackOf('60s', 20));
  await quietAfter(() => {});
  player.seek(89.5);
  transcript.advancesTo = (await next('advanced')).track.title;
  transcript.queuedStart = await after(() => {});
  player.queue(trackOf('50s'));
  player.queue(null);
  player.seek(59.5);
  transcript.ends = (await next('ended')).type;

  player.play(trackOf('missing'));
  transcript.fails = (await next('error')).type;
  transcript.recovers = await after(() => player.play(trackOf('30s')));
  transcript.stops = await quietAfter(() => player.stop());
  unsubscribe();
  return transcript;
}

export const PLAYER_TRANSCRIPT = {
  startsMidFile: [40, 100],
  seeks: [80, 100],
  playsAgainInOpenFile: [20, 100],
  pauses: true,
  lastChoiceWins: [0, 90],
  advancesTo: '60s',
  queuedStart: [20, 60],
  ends: 'ended',
  fails: 'error',
  recovers: [0, 30],
  stops: true,
};

export async function exerciseFiles(files, server, faultyNames) {
  const get = (name, transfer = {}) =>
    files
      .download(`${server}/${name}.mp3`, `folder/${name}.mp3`, {
        signal: new AbortController().signal,
        ...transfer,
      })
      .catch(() => 'refused');
  const fractions = [];
  const cancelled = new AbortController();
  const emptyAtFirst = [await files.namesIn(''), await files.sizeOf('folder/2s.mp3')];

  const bytes = await get('2s', { exactBytes: 16_044, onProgress: part => fractions.push(part) });
  const stopped = get('3s', { signal: cancelled.signal });
  cancelled.abort();
  const refusals = new Set([
    await stopped,
    ...(await Promise.all(faultyNames.map(name => get(name)))),
  ]);
  await files.createMarker('markers/a@1');

  const transcript = {
    emptyAtFirst,
    sizes: [bytes, await files.sizeOf('folder/2s.mp3')],
    lastProgress: fractions.at(-1),
    refusals: [...refusals],
    names: [
      (await files.namesIn('')).sort(),
      await files.namesIn('folder'),
      await files.namesIn('markers'),
    ],
    isLocal: !(await files.urlOf('folder/2s.mp3')).startsWith('http'),
  };
  for (const path of ['folder', 'folder', 'folder/absent.mp3', 'markers']) await files.remove(path);
  return { ...transcript, afterRemoval: await files.namesIn('') };
}

export const FILES_TRANSCRIPT = {
  emptyAtFirst: [[], 0],
  sizes: [16_044, 16_044],
  lastProgress: 1,
  refusals: ['refused'],
  names: [['folder', 'markers'], ['2s.mp3'], ['a@1']],
  isLocal: true,
  afterRemoval: [],
};

export const FAULTS = {
  missing: 'not found',
  portal: 'web page',
  disguised: 'page as audio',
  halved: 'dropped',
};
