import { MINUTE_MS } from '../../features/time';
import { boundServices, useNowPlaying } from './nowPlayingStore';
import { currentProgramme, isSounding, pausePlayback } from './playback';

let isDue = false;
let cancel = () => {};

/** The timer has run out, and the verse is being finished. */
export const isSleepDue = () => isDue;

function runOut() {
  isDue = true;
  const programme = currentProgramme();
  if (!isSounding()) setSleepTimer(null);
  else if (programme?.onSleepDue) programme.onSleepDue();
  else pausePlayback();
}

/** Null switches the timer off. */
export function setSleepTimer(minutes: number | null): void {
  const wasDue = isDue;
  cancel();
  isDue = false;
  const delay = (minutes ?? 0) * MINUTE_MS;
  const sleep = minutes ? { at: boundServices().clock.now() + delay, minutes } : null;
  useNowPlaying.setState({ sleep });
  if (wasDue && isSounding()) currentProgramme()?.onChoices?.();
  if (!sleep) return;

  const timer = setTimeout(runOut, delay);
  const stopWatching = useNowPlaying.subscribe(({ playing, status }, before) => {
    const isOver = !isSounding(status) || playing?.kind !== before.playing?.kind;
    if (!playing || (isDue && isOver)) setSleepTimer(null);
  });
  cancel = () => {
    clearTimeout(timer);
    stopWatching();
  };
}
