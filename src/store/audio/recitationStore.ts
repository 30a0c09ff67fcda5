import { create } from 'zustand';
import {
  isPlanned,
  isRepeating,
  stepInto,
  STRAIGHT_THROUGH,
  type Plan,
} from '../../features/audio/plan';
import type { VerseRange, VerseRef } from '../../features/quran/surahs';
import { useNowPlaying } from './nowPlayingStore';
import { startProgramme } from './playback';
import { recitationProgramme, type RecitationProgramme } from './recitationProgramme';

type Recited = {
  /** One object for as long as the verse lasts. */
  verse: VerseRef | null;
  /** From 1. Null during the basmala, and wherever the timings name none. */
  word: number | null;
  /** The verse's last word that the timings named, or its first. */
  wordReached: number;
};

export const useRecited = create<Recited>(() => ({ verse: null, word: null, wordReached: 1 }));

function mark(verse: VerseRef | null, word: number | null) {
  const shown = useRecited.getState();
  const isSameVerse = shown.verse?.surah === verse?.surah && shown.verse?.ayah === verse?.ayah;
  if (!isSameVerse) useRecited.setState({ verse, word, wordReached: word ?? 1 });
  else if (shown.word !== word)
    useRecited.setState({ word, wordReached: word ?? shown.wordReached });
}

let programme: RecitationProgramme;

function recite(plan: Plan, { surah, ayah }: VerseRef) {
  programme = recitationProgramme(plan, stepInto({ surah, ayah }), mark);
  startProgramme(programme);
}

function presentRecitation() {
  const { playing } = useNowPlaying.getState();
  return playing?.kind === 'recitation' ? playing : null;
}

/** Moves to a verse of the plan that is playing. */
export function moveToVerse({ surah, ayah }: VerseRef): void {
  const present = presentRecitation();
  if (present) programme.goTo(stepInto({ surah, ayah }, present.step.round));
}

/** Recites on to the end of the Quran. Within a range that is being repeated, the repeat stays. */
export function playFromVerse(verse: VerseRef): void {
  const plan = presentRecitation()?.plan;
  const isInRepeat = plan && isRepeating(plan) && isPlanned(plan, verse);
  if (isInRepeat || plan === STRAIGHT_THROUGH) moveToVerse(verse);
  else recite(STRAIGHT_THROUGH, verse);
}

/** Recites a range `rounds` times, which may be Infinity, and then stops. */
export function playRange(range: VerseRange, { rounds }: { rounds: number }): void {
  recite({ range, rounds, takes: 1 }, range.from);
}

export function changePlan(plan: Plan): void {
  if (presentRecitation()) programme.replan(plan);
}
