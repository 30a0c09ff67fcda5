import { createSignal } from '../../utils/signal';
import {
  isRecited,
  speedOf,
  type AudioPlayer,
  type PlayerEvent,
  type PlayerState,
  type Track,
} from '../audio/audioPlayer';
import { createHeadStart } from './headStart';
import { showInMediaSession } from './mediaSession';

type Deck = { audio: HTMLAudioElement; track: Track };

const TICK_MS = { recited: 20, other: 250 };

/** Two audio elements: one plays while the other loads what follows. */
export function browserPlayer(): AudioPlayer {
  const { emit, subscribe } = createSignal<PlayerEvent>();
  const headStart = createHeadStart();
  let front: Deck | null = null;
  let back: Deck | null = null;
  let speed = 1;
  let ticker: ReturnType<typeof setTimeout> | undefined;

  function load(track: Track): Deck {
    const audio = Object.assign(new Audio(track.url), { preload: 'auto' });
    if (track.start > 0) audio.currentTime = track.start;
    const on = (name: keyof HTMLMediaElementEventMap, act: () => unknown) =>
      audio.addEventListener(name, () => audio === front?.audio && act());
    const tell = (state: PlayerState) => emit({ type: 'state', state });
    on('playing', () => audio.paused || tell('playing'));
    on('waiting', () => audio.paused || tell('loading'));
    on('pause', () => audio.paused && !audio.ended && !audio.error && tell('paused'));
    on('play', tick);
    on('error', () => emit({ type: 'error' }));
    on('ended', () => audio.ended && (back ? advance() : emit({ type: 'ended' })));
    return { audio, track };
  }

  function release(deck: Deck | null) {
    deck?.audio.removeAttribute('src');
    deck?.audio.load();
  }

  function resume() {
    const deck = front;
    if (!deck) return;
    deck.audio.playbackRate = speedOf(deck.track, speed);
    deck.audio.play().catch((error: Error) => {
      // The browser wants a tap first. Other failures arrive as the element's `error`.
      const needsTap = error.name === 'NotAllowedError' && deck === front;
      if (needsTap) emit({ type: 'state', state: 'paused' });
    });
  }

  /** Gives the decks that are no longer needed. */
  function bringForward(track: Track, candidates: (Deck | null)[]) {
    const held = [front, back];
    const usable = candidates.find(
      deck => deck?.track.url === track.url && track.kind !== 'live' && !deck.audio.error,
    );
    const { audio } = usable ?? load(track);
    if (audio.currentTime !== track.start) audio.currentTime = track.start;
    [front, back] = [{ audio, track }, null];
    resume();
    showInMediaSession(track, emit);
    return held.filter(deck => deck !== usable);
  }

  function advance() {
    const [ending, { track }] = [front!, back!];
    for (const deck of bringForward(track, [back])) {
      if (deck === ending && !ending.audio.ended) ending.audio.onended = () => release(ending);
      else release(deck);
    }
    emit({ type: 'advanced', track });
  }

  function tick() {
    clearTimeout(ticker);
    if (!front || front.audio.paused) return;
    const { currentTime, duration, playbackRate, readyState } = front.audio;
    const length = Number.isFinite(duration) ? duration : 0;
    const isNextReady = length > 0 && back && back.audio.readyState >= back.audio.HAVE_FUTURE_DATA;
    const msOf = (seconds: number) => (seconds / playbackRate) * 1000;
    const untilNext = isNextReady ? msOf(length - currentTime) - headStart.ms() : Infinity;
    headStart.observe(performance.now(), msOf(currentTime - front.track.start));
    if (untilNext < 1) {
      headStart.expectAt(performance.now() + msOf(length - currentTime));
      return advance();
    }
    const interval = TICK_MS[isRecited(front.track) ? 'recited' : 'other'];
    ticker = setTimeout(tick, Math.min(interval, untilNext));
    if (readyState > 0) emit({ type: 'progress', position: currentTime, duration: length });
  }

  return {
    subscribe,
    resume,
    play(track) {
      // An element that is starved of data may be waiting on a dead connection.
      const isFed = front && front.audio.readyState >= front.audio.HAVE_FUTURE_DATA;
      front?.audio.pause();
      bringForward(track, [back, isFed ? front : null]).forEach(release);
    },
    queue(track) {
      release(back);
      back = track && load(track);
    },
    pause: () => front?.audio.pause(),
    seek(seconds) {
      if (front) front.audio.currentTime = seconds;
    },
    stop() {
      [front, back].forEach(release);
      front = back = null;
      showInMediaSession(null, emit);
    },
    setSpeed(chosen) {
      speed = chosen;
      if (front) front.audio.playbackRate = speedOf(front.track, speed);
    },
  };
}
