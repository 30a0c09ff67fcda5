import {
  opensWithBasmala,
  verseAt,
  verseIndex,
  type VerseRange,
  type VerseRef,
} from '../quran/surahs';

/** What to recite: the range `rounds` times, and each verse `takes` times. Either may be Infinity. */
export type Plan = { range: VerseRange; rounds: number; takes: number };

/** A place in a plan. A basmala or a pause names the verse that it leads to. */
export type Step = {
  kind: 'basmala' | 'verse' | 'pause';
  verse: VerseRef;
  take: number;
  round: number;
};

export const WHOLE_QURAN: VerseRange = { from: { surah: 1, ayah: 1 }, to: { surah: 114, ayah: 6 } };

export const STRAIGHT_THROUGH: Plan = { range: WHOLE_QURAN, rounds: 1, takes: 1 };

export const isRepeating = (plan: Plan) => plan.rounds > 1 || plan.takes > 1;

export const isPlanned = ({ range }: Plan, verse: VerseRef) =>
  verseIndex(range.from) <= verseIndex(verse) && verseIndex(verse) <= verseIndex(range.to);

/** Where a verse begins: at the basmala, if it opens a surah. */
export function stepInto(verse: VerseRef, round = 1): Step {
  const hasBasmala = verse.ayah === 1 && opensWithBasmala(verse.surah);
  return { kind: hasBasmala ? 'basmala' : 'verse', verse, take: 1, round };
}

/** A passage opens with its basmala in every round. A single verse is repeated without it. */
function repeatOf({ range }: Plan, step: Step): Step {
  const isOneVerse = step.take > 1 || verseIndex(range.from) === verseIndex(range.to);
  return isOneVerse ? { ...step, kind: 'verse' } : stepInto(step.verse, step.round);
}

/** Null at the end of the plan. */
export function stepAfter(plan: Plan, step: Step, pauses: boolean): Step | null {
  const { kind, verse, take, round } = step;
  if (kind === 'basmala') return { ...step, kind: 'verse' };
  if (kind === 'pause') return repeatOf(plan, step);

  const repeat = (again: Step): Step =>
    pauses ? { ...again, kind: 'pause' } : repeatOf(plan, again);
  if (take < plan.takes) return repeat({ ...step, take: take + 1 });
  const index = verseIndex(verse);
  if (index < verseIndex(plan.range.to)) return stepInto(verseAt(index + 1), round);
  return round < plan.rounds ? repeat(stepInto(plan.range.from, round + 1)) : null;
}

/** Where Next and Previous lead. Next leaves a verse's remaining takes behind. */
export function stepBeside(plan: Plan, step: Step, by: 1 | -1): Step | null {
  if (by === 1) return stepAfter(plan, { ...step, kind: 'verse', take: Infinity }, false);
  const index = Math.max(verseIndex(plan.range.from), verseIndex(step.verse) - 1);
  return stepInto(verseAt(index), step.round);
}
