import type { Unsubscribe } from '../../utils/signal';

export type Track = {
  /** A surah's or a verse's file reports progress often enough to follow its words. */
  kind: 'surah' | 'verse' | 'talk' | 'adhan' | 'live';
  url: string;
  /** Seconds into the file. */
  start: number;
  title: string;
  artist: string;
};

export type PlayerState = 'loading' | 'playing' | 'paused';

/** A button of the lock screen, a headset or the keyboard. The player itself does not act on it. */
export type RemoteCommand = 'play' | 'pause' | 'stop' | 'next' | 'previous';

export type PlayerEvent =
  /** `duration` is 0 while unknown, and for a live stream. */
  | { type: 'progress'; position: number; duration: number }
  /** Also told when a call or unplugged headphones pause the player. */
  | { type: 'state'; state: PlayerState }
  /** The file ended, and the queued track has taken over. */
  | { type: 'advanced'; track: Track }
  /** The file ended with nothing ready to follow it. */
  | { type: 'ended' }
  | { type: 'error' }
  | { type: 'remote'; command: RemoteCommand }
  | { type: 'remoteSeek'; position: number };

/** Plays one file at a time. No event of an earlier track arrives after `play` or `stop`. */
export interface AudioPlayer {
  /** Replaces what plays and what is queued. Within the open file it only seeks. */
  play(track: Track): void;
  /** Loads the track that follows when this file ends, in place of any queued before. */
  queue(track: Track | null): void;
  pause(): void;
  resume(): void;
  seek(seconds: number): void;
  stop(): void;
  /** Keeps the pitch, and lasts from track to track. See `speedOf`. */
  setSpeed(speed: number): void;
  subscribe(listener: (event: PlayerEvent) => void): Unsubscribe;
}

export const isRecited = ({ kind }: Track) => kind === 'surah' || kind === 'verse';

/** A station and the adhan keep their own pace. */
export const speedOf = ({ kind }: Track, chosen: number) =>
  kind === 'live' || kind === 'adhan' ? 1 : chosen;
