import {
  isPlanned,
  stepAfter,
  stepBeside,
  stepInto,
  type Plan,
  type Step,
} from '../../features/audio/plan';
import { isTooShort, runsInto } from '../../features/audio/spans';
import { wordAt } from '../../features/audio/timings';
import type { VerseRef } from '../../features/quran/surahs';
import { useSettings } from '../settingsStore';
import { boundServices, useNowPlaying } from './nowPlayingStore';
import { cue, failTrack, hold, isSounding, playTrack, queueTrack, stopPlayback } from './playback';
import type { Programme } from './programme';
import { createCues, type Cue } from './recitationCues';
import { isSleepDue } from './sleepTimer';

export type RecitationProgramme = Programme<Cue> & {
  goTo(step: Step): void;
  /** Counts from 1 again. The verse plays on if the new plan holds it. */
  replan(plan: Plan): void;
};

export function recitationProgramme(
  plan: Plan,
  step: Step,
  mark: (verse: VerseRef | null, word: number | null) => void,
): RecitationProgramme {
  const { cueOf, fallBack, isMistimed } = createCues(boundServices());
  let { reciterId } = useSettings.getState();
  let reciter: Cue['reciter'] | null = null;
  let current: Cue | null = null;
  /** What follows `current`. Its cue is missing while it is looked up. */
  let ahead: { cue?: Cue } = {};

  const following = () => stepAfter(plan, step, useSettings.getState().repeatPause > 0);
  const stopsHere = () => isSleepDue() && step.kind !== 'basmala';

  function show() {
    useNowPlaying.setState({ playing: { kind: 'recitation', reciter, plan, step } });
    mark(step.verse, current && wordAt(current.marks, current.start));
  }

  function forgetCues() {
    current = null;
    return (ahead = {});
  }

  function standAt(next: Step) {
    step = next;
    forgetCues();
    show();
  }

  function goTo(next: Step | null) {
    if (!next) return stopPlayback();
    standAt(next);
    void cue();
  }

  async function lookAhead() {
    const [playing, next] = [current, following()];
    if (!playing) return;
    const mine: typeof ahead = (ahead = {});
    if (next && !stopsHere()) mine.cue = await cueOf(next).catch(() => undefined);
    if (mine !== ahead) return;
    const isInOpenFile = mine.cue?.url === playing.url && playing.end !== undefined;
    queueTrack(mine.cue && !isInOpenFile ? mine.cue : null);
  }

  function onTrack(begun: Cue) {
    current = begun;
    ({ step, reciter } = begun);
    show();
    void lookAhead();
    void isMistimed(begun).then(
      differs => differs && current === begun && isSounding() && failTrack(),
    );
  }

  const playsOn = () => !!current && !!ahead.cue && runsInto(current, ahead.cue);

  function moveOn() {
    const next = following();
    if (next && stopsHere()) {
      standAt(next);
      hold();
    } else if (!ahead.cue) goTo(next);
    else if (playsOn()) onTrack(ahead.cue);
    else playTrack(ahead.cue);
  }

  async function changeReciter() {
    if (isSounding()) return goTo(step);
    hold();
    const mine = forgetCues();
    const found = await cueOf(step).catch(() => null);
    if (mine !== ahead || !found) return;
    reciter = found.reciter;
    show();
  }

  return {
    show,
    goTo,
    onTrack,
    track: () => cueOf(step),
    onProgress(position, duration) {
      if (current && isTooShort(current, duration)) failTrack();
      else if (position >= (current?.end ?? Infinity)) moveOn();
      else mark(step.verse, wordAt(current?.marks, position));
    },
    // A surah file that ends with verses still to come was cut short.
    onEnded: () => (playsOn() ? failTrack() : moveOn()),
    fallBack: () => !!current && fallBack(current),
    skip: by => goTo(stepBeside(plan, step, by)),
    onSleepDue: lookAhead,
    onChoices() {
      const before = reciterId;
      ({ reciterId } = useSettings.getState());
      void (reciterId === before ? lookAhead() : changeReciter());
    },
    replan(next) {
      plan = next;
      const isKept = isPlanned(plan, step.verse);
      if (!isKept || !current) return goTo(stepInto(isKept ? step.verse : plan.range.from));
      step = { ...step, take: 1, round: 1 };
      show();
      void lookAhead();
    },
    onClose() {
      forgetCues();
      mark(null, null);
    },
  };
}
