import type {
  PlayerEvent,
  PlayerState,
  RemoteCommand,
  Track,
} from '../../services/audio/audioPlayer';
import { clamp } from '../../utils/numbers';
import type { Unsubscribe } from '../../utils/signal';
import { currentLocale, useSettings } from '../settingsStore';
import { boundServices, showPlayedTime, useNowPlaying, usePlayedTime } from './nowPlayingStore';
import type { Programme } from './programme';

/** Players wait for a dead connection far longer than a listener does. */
const PATIENCE_MS = 20_000;

let programme: Programme | null = null;
/** What the player holds. While it is null, the player's events are about something older. */
let loaded: Track | null = null;
/** Counts choices, so that one that was overtaken while it loaded is dropped. */
let turn = 0;
let beforeAdhan: Programme | null = null;
let subscriptions: Unsubscribe[] = [];
let patience: ReturnType<typeof setTimeout> | undefined;

const player = () => boundServices().player;

export const isSounding = (status = useNowPlaying.getState().status) =>
  status === 'playing' || status === 'loading';

export const currentProgramme = () => programme;

function setStatus(status: PlayerState | 'offline') {
  clearTimeout(patience);
  if (status === 'loading') patience = setTimeout(failTrack, PATIENCE_MS);
  useNowPlaying.setState({ status });
  if (!isSounding(status)) programme?.onRest?.();
}

/** Falls silent. Resuming asks the programme for its track anew. */
export function hold(status: 'paused' | 'offline' = 'paused') {
  turn++;
  loaded = null;
  player().pause();
  setStatus(status);
}

export function failTrack() {
  if (programme?.fallBack?.()) void cue();
  else hold('offline');
}

export function playTrack(track: Track) {
  loaded = track;
  player().play(track);
  programme?.onTrack?.(track);
}

export const queueTrack = (track: Track | null) => void (loaded && player().queue(track));

/** Plays from where the programme stands. */
export async function cue() {
  const mine = ++turn;
  loaded = null;
  setStatus('loading');
  try {
    const track = await programme!.track();
    if (mine === turn) playTrack(track);
  } catch {
    if (mine === turn) hold('offline');
  }
}

const REMOTE: Record<RemoteCommand, () => void> = {
  play: () => resumePlayback(),
  pause: () => pausePlayback(),
  stop: () => stopPlayback(),
  next: () => skip(1),
  previous: () => skip(-1),
};

function onEvent(event: PlayerEvent) {
  if (event.type === 'remote') return REMOTE[event.command]();
  if (event.type === 'remoteSeek') return seekTo(event.position);
  if (!loaded) return;
  switch (event.type) {
    case 'state':
      return setStatus(event.state);
    case 'progress':
      return programme?.onProgress?.(event.position, event.duration);
    case 'advanced':
      loaded = event.track;
      return programme?.onTrack?.(event.track);
    case 'ended':
      return programme?.onEnded();
    case 'error':
      return failTrack();
  }
}

function attach(): Unsubscribe[] {
  player().setSpeed(useSettings.getState().playbackSpeed);
  return [
    player().subscribe(onEvent),
    useSettings.subscribe(({ playbackSpeed, reciterId, repeatPause }, before) => {
      if (playbackSpeed !== before.playbackSpeed) player().setSpeed(playbackSpeed);
      if (reciterId !== before.reciterId || repeatPause !== before.repeatPause) {
        programme?.onChoices?.();
      }
    }),
  ];
}

function switchTo(next: Programme | null) {
  programme?.onRest?.();
  programme?.onClose?.();
  subscriptions.forEach(stop => stop());
  programme = next;
  subscriptions = next ? attach() : [];
  showPlayedTime(0, 0);
  next?.show();
}

export function startProgramme(next: Programme) {
  switchTo(next);
  void cue();
}

const holdsAdhan = () => useNowPlaying.getState().playing?.kind === 'adhan';

/** Whatever an adhan interrupted is back in the player after it, paused. */
export function stopPlayback(): void {
  if (!programme) return;
  const next = holdsAdhan() ? beforeAdhan : null;
  hold();
  player().stop();
  switchTo(next);
  if (!next) useNowPlaying.setState({ playing: null });
}

export function pausePlayback() {
  if (!isSounding()) return;
  if (!loaded) return hold();
  player().pause();
  setStatus('paused');
}

function resumePlayback() {
  if (!programme || isSounding()) return;
  // What a paused station has buffered is no longer live.
  if (!loaded || loaded.kind === 'live') return void cue();
  setStatus('playing');
  player().resume();
}

export const togglePlayback = () => (isSounding() ? pausePlayback() : resumePlayback());

export const skip = (by: 1 | -1) => programme?.skip?.(by);

export function seekTo(seconds: number) {
  if (!programme?.onSeek) return;
  const { duration } = usePlayedTime.getState();
  const position = clamp(seconds, 0, duration || Infinity);
  programme.onSeek(position);
  showPlayedTime(position, duration);
  if (loaded) player().seek(position);
}

export function playAdhan({ url, title }: { url: string; title: string }): void {
  if (!holdsAdhan()) beforeAdhan = programme;
  const artist = currentLocale().t('common.appName');
  startProgramme({
    show: () => useNowPlaying.setState({ playing: { kind: 'adhan', title } }),
    track: () => ({ kind: 'adhan', url, start: 0, title, artist }),
    onProgress: showPlayedTime,
    onEnded: stopPlayback,
    // A sleep timer that was set for what it interrupted must not cut it short.
    onSleepDue() {},
  });
}
