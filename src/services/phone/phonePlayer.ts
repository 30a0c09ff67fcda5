import { createQueue, loadedOnce } from '../../utils/async';
import { createSignal } from '../../utils/signal';
import { speedOf, type AudioPlayer, type PlayerEvent, type Track } from '../audio/audioPlayer';
import { optionsFor, registerRemote, setUp, stateOf, type TrackLibrary } from './trackPlayerSetup';

/** A track and its place in the native queue, by which events name it. */
type Entry = { track: Track; index: number };

/** Progress from before a seek can still arrive after it. */
function isFromBeforeSeek(reported: number, from: number, to: number): boolean {
  const moved = Math.abs(reported - from);
  return moved < 3 && Math.abs(reported - to) > Math.max(0.3, moved);
}

export function phonePlayer(
  library: TrackLibrary,
  localCopy: (url: string, signal: AbortSignal) => Promise<string>,
): AudioPlayer {
  const { default: native, Event } = library;
  const { emit, subscribe } = createSignal<PlayerEvent>();
  const inTurn = createQueue();
  const ready = loadedOnce(setUp);
  let front: Entry | null = null;
  let back: Entry | null = null;

  let speed = 1;
  let turn = 0;
  let queueing = new AbortController();
  let position = 0;

  let soughtTo: number | null = null;

  function end(type: 'ended' | 'error') {
    front = back = null;
    emit({ type });
  }

  /** Native calls run in order, and not at all once another file has been chosen. */
  function send(job: (isWanted: () => boolean) => Promise<unknown>) {
    const mine = turn;
    const isWanted = () => mine === turn;

    inTurn(async () => isWanted() && job(isWanted)).catch(() => {
      if (!isWanted()) return;
      turn++;
      end('error');
    });
  }

  const described = ({ kind, title, artist }: Track, url: string) => ({
    url,
    title,
    artist,
    isLiveStream: kind === 'live',
    pitchAlgorithm: library.PitchAlgorithm.Voice,
  });

  function open(track: Track) {
    turn++;

    front = back = null;
    send(async isWanted => {
      await ready(library);
      await native.pause();
      await native.updateOptions(optionsFor(library, track));
      // Not `reset`, which on Android waits 300 ms.
      await native.setQueue([described(track, track.url)]);
      // Also to 0: iOS would otherwise apply the seek of an earlier file that never loaded.
      await native.seekTo(track.start);
      await native.setRate(speedOf(track, speed));
      if (!isWanted()) return;
      front = { track, index: 0 };
      [position, soughtTo] = [0, track.start];
      await native.play();
    });
  }

  function seek(seconds: number) {
    soughtTo = seconds;
    send(() => native.seekTo(seconds));
  }

  async function queue(track: Track | null) {
    queueing.abort();
    const { signal } = (queueing = new AbortController());
    send(async () => {
      if (back) await native.removeUpcomingTracks();
      back = null;
    });
    if (!track) return;
    const url = track.kind === 'verse' ? await localCopy(track.url, signal) : track.url;
    send(async () => {
      if (signal.aborted || !front) return;
      back = { track, index: front.index + 1 };
      await native.add(described(track, url));
    });
  }

  /** Asks anew, since an event may be about an earlier file. */
  const tellState = () =>
    send(async isWanted => {
      const state = await stateOf(library);
      if (state && front && isWanted()) emit({ type: 'state', state });
    });

  function resume() {
    send(() => native.play());
    tellState();
  }

  registerRemote(library, emit);
  native.addEventListener(Event.PlaybackState, tellState);
  native.addEventListener(Event.PlaybackError, () => front && end('error'));
  native.addEventListener(Event.PlaybackQueueEnded, ({ track }) => {
    if (track === front?.index) end('ended');
  });
  native.addEventListener(Event.PlaybackActiveTrackChanged, ({ index }) => {
    if (!back || index !== back.index) return;
    [front, back, position, soughtTo] = [back, null, 0, null];
    if (front.track.start > 0) seek(front.track.start);
    emit({ type: 'advanced', track: front.track });
  });
  native.addEventListener(Event.PlaybackProgressUpdated, event => {
    const isLate = soughtTo !== null && isFromBeforeSeek(event.position, position, soughtTo);
    if (event.track !== front?.index || isLate) return;
    [position, soughtTo] = [event.position, null];
    emit({ type: 'progress', position, duration: Math.max(0, event.duration) });
  });

  return {
    subscribe,
    seek,
    resume,
    queue: track => void queue(track),
    play(track) {
      if (back?.track === track) {
        const { index } = back;
        [front, back, position, soughtTo] = [back, null, 0, track.start];
        send(() => native.skip(index, track.start));
        return resume();
      }
      void queue(null);
      if (front?.track.url !== track.url || track.kind === 'live') return open(track);
      seek(track.start);
      resume();
    },
    pause: () => send(() => native.pause().catch(() => {})),
    stop() {
      turn++;
      queueing.abort();
      front = back = null;
      send(() => native.reset().catch(() => {}));
    },
    setSpeed(chosen) {
      speed = chosen;
      send(async () => front && native.setRate(speedOf(front.track, speed)));
    },
  };
}
