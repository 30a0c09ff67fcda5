import type { Span } from '../../src/features/audio/spans';
import {
  speedOf,
  type AudioPlayer,
  type PlayerEvent,
  type Track,
} from '../../src/services/audio/audioPlayer';
import { createSignal } from '../../src/utils/signal';

/** Plays nothing. Time passes when `pass` is called, and `emit` sends any event on demand. */
export function silentPlayer(lengthOf: (track: Track) => number) {
  const { emit, subscribe } = createSignal<PlayerEvent>();
  const now = {
    track: null as Track | null,
    queued: null as Track | null,
    position: 0,
    speed: 1,
    isPlaying: false,
  };

  function resume() {
    const { track } = now;
    now.isPlaying = !!track;
    void Promise.resolve().then(() => {
      if (!track || track !== now.track || !now.isPlaying) return;
      now.isPlaying = !controls.fails(track);
      emit(now.isPlaying ? { type: 'state', state: 'playing' } : { type: 'error' });
    });
  }

  function play(track: Track | null) {
    Object.assign(now, { track, queued: null, position: track?.start ?? 0 });
    resume();
  }

  function finish() {
    const track = now.queued;
    now.isPlaying = false;
    if (track) play(track);
    emit(track ? { type: 'advanced', track } : { type: 'ended' });
  }

  const player: AudioPlayer = {
    subscribe,
    play,
    resume,
    queue: track => void (now.queued = track),
    pause: () => void (now.isPlaying = false),
    seek: seconds => void (now.position = seconds),
    stop: () => play(null),
    setSpeed: speed => void (now.speed = speed),
  };
  const controls = {
    ...player,
    now,
    emit,
    finish,
    /** Replace it to make tracks fail as they start. */
    fails: (_track: Track) => false,
    pass(seconds: number) {
      if (!now.track || !now.isPlaying) return;
      const length = lengthOf(now.track);
      now.position += seconds * speedOf(now.track, now.speed);
      if (now.position >= length) return finish();
      emit({ type: 'progress', position: now.position, duration: length < Infinity ? length : 0 });
    },
  };
  return controls;
}

const LENGTHS = { surah: 4, verse: 4, talk: 2700, adhan: 154, live: Infinity };

/** A likely length for a track. A recited one lasts until its last word is over. */
export function likelyLength(track: Track & Partial<Pick<Span, 'end' | 'fileEnd'>>): number {
  return Math.max(track.fileEnd ?? LENGTHS[track.kind], (track.end ?? 0) + 1);
}
