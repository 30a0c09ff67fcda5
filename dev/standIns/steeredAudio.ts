import type { AudioPlayer } from '../../src/services/audio/audioPlayer';
import type { Services } from '../../src/services/services';
import { allOf } from '../../src/utils/signal';
import type { Panel } from '../panel';
import { withEvenTimings } from './evenTimings';
import { DOWNLOAD_OUTCOMES, pretendAudioFiles } from './pretendAudioFiles';
import { likelyLength, silentPlayer } from './silentPlayer';

const TICK_MS = 50;
const CATALOGUES = ['reciters.pack', 'stations.pack', 'talks.pack'];

/** Passes each call to whichever implementation is picked at that moment. */
const switched = <T extends object>(pick: () => T, own: Partial<T> = {}) =>
  new Proxy(own, { get: (_, name) => Reflect.get(name in own ? own : pick(), name) }) as T;

/** The real player and downloads, or silent ones, as the panel says. */
export function steeredAudio(panel: Panel, real: Services) {
  const mode = panel.choice('Audio', ['real', 'silent']);
  const behaviour = panel.choice('Silent player', ['runs', 'stands still', 'fails']);
  const outcome = panel.choice('Silent downloads', DOWNLOAD_OUTCOMES);
  const timings = panel.choice('Word timings', ['bundled', 'even']);
  /** With a server named here, `https://host/path` is asked of it as `/host/path`. */
  const server = panel.text('Audio server', '');
  const isSilent = () => mode() === 'silent';

  const silent = silentPlayer(likelyLength);
  silent.fails = () => behaviour() === 'fails';
  panel.button('End the silent track', silent.finish);
  panel.expose('player', silent);

  let active: AudioPlayer = silent;
  let ticker: ReturnType<typeof setInterval> | undefined;
  const both = [silent, real.player];
  const player = switched(() => active, {
    play(track) {
      const chosen = isSilent() ? silent : real.player;
      if (chosen !== active) active.stop();
      active = chosen;
      ticker ??= setInterval(() => behaviour() === 'runs' && silent.pass(TICK_MS / 1000), TICK_MS);
      active.play(track);
    },
    setSpeed: speed => both.forEach(each => each.setSpeed(speed)),
    subscribe(listener) {
      const stops = both.map(each => each.subscribe(listener));
      return allOf(stops);
    },
  });

  const wait = () => new Promise<void>(resolve => setTimeout(resolve, 150));
  const pretended = pretendAudioFiles({ outcome, wait });
  const needsEven = (file: string) =>
    timings() === 'even' || (isSilent() && !real.content.has(file));

  return {
    player,
    audioFiles: switched(() => (isSilent() ? pretended : real.audioFiles)),
    content: {
      ...withEvenTimings(real.content, needsEven),
      async text(file: string) {
        const text = await real.content.text(file);
        const isRedirected = CATALOGUES.includes(file) && server();
        return isRedirected ? text.replaceAll('"https://', `"${server()}/`) : text;
      },
    },
  };
}
