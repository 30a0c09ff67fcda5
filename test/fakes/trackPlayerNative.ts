import { EventEmitter } from 'node:events';
import { AppKilledPlaybackBehavior } from 'react-native-track-player/src/constants/AppKilledPlaybackBehavior';
import { Event } from 'react-native-track-player/src/constants/Event';
import { State } from 'react-native-track-player/src/constants/State';

const ownNames = new Proxy({}, { get: (_, name) => name });

/**
 * react-native-track-player, with its habits: it refuses calls before set-up and a second set-up,
 * answers late, sends one more progress event from before a seek, and only reports remote buttons.
 * On iOS a seek in a file that never loads is kept for the next file.
 */
export function trackPlayerNative(lengthOf) {
  const events = new EventEmitter();
  const now = {
    isSetUp: false,
    inBackground: false,
    queue: [],
    index: 0,
    position: 0,
    waitingSeek: 0,
    rate: 1,
    wantsToPlay: false,
    state: State.None,
    options: {},
  };

  function setState(state) {
    if (state !== now.state) events.emit(Event.PlaybackState, { state: (now.state = state) });
  }
  const tellProgress = () =>
    events.emit(Event.PlaybackProgressUpdated, {
      track: now.index,
      position: now.position,
      duration: lengthOf(now.queue[now.index].url),
    });
  function moveTo(index, position = 0) {
    Object.assign(now, { index, position });
    events.emit(Event.PlaybackActiveTrackChanged, { index });
    setState(State.Loading);
  }

  const calls = {
    updateOptions: options => (now.options = options),
    setQueue(tracks) {
      now.queue = tracks;
      moveTo(0, now.waitingSeek);
    },
    add: track => now.queue.push(track) - 1,
    removeUpcomingTracks: () => now.queue.splice(now.index + 1),
    skip: moveTo,
    seekTo(position) {
      if (now.state === State.Playing) tellProgress();
      if (now.state === State.Loading) now.waitingSeek = position;
      now.position = position;
    },
    setRate: rate => (now.rate = rate),
    play: () => (now.wantsToPlay = true),
    pause() {
      now.wantsToPlay = false;
      if (now.state === State.Playing) setState(State.Paused);
    },
    reset() {
      now.queue = [];
      setState(State.None);
    },
    getPlayWhenReady: () => now.wantsToPlay,
    getPlaybackState: () => ({ state: now.state }),
  };
  const refuse = code => Promise.reject(Object.assign(new Error(code), { code }));
  const native = {
    addEventListener: (name, listener) => events.on(name, listener),
    registerPlaybackService: factory => (now.startService = factory()),
    async setupPlayer(options) {
      if (now.inBackground) return refuse('android_cannot_setup_player_in_background');
      if (now.isSetUp) return refuse('player_already_initialized');
      Object.assign(now, { isSetUp: true, ...options });
      void now.startService();
    },
  };
  for (const [name, call] of Object.entries(calls)) {
    native[name] = async (...given) =>
      (await now.isSetUp) ? call(...given) : refuse('player_not_initialized');
  }

  return {
    library: {
      default: native,
      Event,
      State,
      AppKilledPlaybackBehavior,
      AndroidAudioContentType: ownNames,
      Capability: ownNames,
      PitchAlgorithm: ownNames,
    },
    now,
    events,
    interrupt: calls.pause,
    pass(seconds) {
      const track = now.queue[now.index];
      if (!track || !now.wantsToPlay || [State.Error, State.Ended].includes(now.state)) return;
      if (!lengthOf(track.url)) {
        setState(State.Error);
        return events.emit(Event.PlaybackError, { error: 'Failed to load' });
      }
      now.waitingSeek = 0;
      setState(State.Playing);
      now.position += seconds * now.rate;
      if (now.position < lengthOf(track.url)) return tellProgress();
      if (now.queue[now.index + 1]) return moveTo(now.index + 1);
      setState(State.Ended);
      events.emit(Event.PlaybackQueueEnded, { track: now.index });
    },
  };
}
