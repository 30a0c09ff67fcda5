import { runsForward } from '../quran';
import { surahRange, verseIndex, type VerseRange, type VerseRef } from '../quran/surahs';
import { WHOLE_QURAN, type Plan } from './plan';

export const REPEAT_SCOPES = ['onward', 'verse', 'surah', 'range'] as const;
export const MOST_REPEATS = 100;

const USUAL_ROUNDS = 3;

/** The repeat form. `verse` was playing when it opened; a null is a field that is not yet valid. */
export type RepeatDraft = {
  verse: VerseRef;
  scope: (typeof REPEAT_SCOPES)[number];
  from: VerseRef | null;
  to: VerseRef | null;
  takes: number | null;
  rounds: number | null;
  isEndless: boolean;
};

const rangesAround = (verse: VerseRef) => ({
  onward: WHOLE_QURAN,
  verse: { from: verse, to: verse },
  surah: surahRange(verse.surah),
});

const isSameRange = (a: VerseRange, b: VerseRange) =>
  verseIndex(a.from) === verseIndex(b.from) && verseIndex(a.to) === verseIndex(b.to);

export function draftOf({ range, rounds, takes }: Plan, verse: VerseRef): RepeatDraft {
  const ranges = rangesAround(verse);
  const scope = REPEAT_SCOPES.find(name => name === 'range' || isSameRange(ranges[name], range))!;
  const isEndless = rounds === Infinity;
  return {
    ...(scope === 'onward' ? { from: verse, to: ranges.surah.to } : range),
    rounds: isEndless || scope === 'onward' ? USUAL_ROUNDS : rounds,
    ...{ verse, scope, takes, isEndless },
  };
}

export const runsBackwards = ({ scope, from, to }: RepeatDraft) =>
  scope === 'range' && !!from && !!to && !runsForward({ from, to });

/** Null while a field that the scope shows is not valid. */
export function planOf(draft: RepeatDraft): Plan | null {
  const { scope, from, to } = draft;
  const range = scope === 'range' ? from && to && { from, to } : rangesAround(draft.verse)[scope];
  const takes = scope === 'verse' ? 1 : draft.takes;
  const rounds = scope === 'onward' ? 1 : draft.isEndless ? Infinity : draft.rounds;
  return range && takes && rounds && !runsBackwards(draft) ? { range, takes, rounds } : null;
}
