import type { Track } from '../../services/audio/audioPlayer';

/** What is particular to one kind of listening. `playback.ts` runs one of these at a time. */
export interface Programme<T extends Track = Track> {
  /** Puts itself in the stores that screens read. */
  show(): void;
  /** What to play in order to go on from where it stands. */
  track(): T | Promise<T>;
  /** One of its tracks has begun. */
  onTrack?(track: T): void;
  onProgress?(position: number, duration: number): void;
  onEnded(): void;
  /** A track failed. True if `track` now gives another one to try. */
  fallBack?(): boolean;
  skip?(by: 1 | -1): void;
  onSeek?(position: number): void;
  /** The sleep timer ran out. Without this it pauses at once. */
  onSleepDue?(): void;
  /** The user changed something that bears on what comes next. */
  onChoices?(): void;
  /** It was paused, failed or is about to be closed. */
  onRest?(): void;
  onClose?(): void;
}
