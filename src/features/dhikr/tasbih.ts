import * as v from 'valibot';
import type { Dhikr, GuidedProgram } from '../texts';
import type { Day } from '../time/days';
import { daySchema, idSchema, momentSchema, wholeNumber, type Language } from '../values';

export const PROGRAM_LIMITS = { name: 80, phrase: 1000, steps: 50, count: 10_000 };

export const FIRST_PROGRAM = 'subhanallah-33';

/** The counter with no words, whose goal is a setting. */
export const FREE_COUNT = 'free';

const words = (most: number) => v.pipe(v.string(), v.nonEmpty(), v.maxLength(most));

export const goalSchema = wholeNumber(1, PROGRAM_LIMITS.count);

export const ownProgramSchema = v.object({
  id: idSchema,
  name: words(PROGRAM_LIMITS.name),
  steps: v.pipe(
    v.array(v.object({ phrase: words(PROGRAM_LIMITS.phrase), count: goalSchema })),
    v.nonEmpty(),
    v.maxLength(PROGRAM_LIMITS.steps),
  ),
  createdAt: momentSchema,
});

export type OwnProgram = v.InferOutput<typeof ownProgramSchema>;

/** A guided step also has its text, with a meaning and a source. */
export type Step = { phrase: string; count: number; text?: Dhikr };

/** What the counter runs, whoever wrote it. */
export type Program = { id: string; name: string; steps: Step[]; guide?: GuidedProgram };

export const programOfGuide = (guide: GuidedProgram, language: Language): Program => ({
  id: guide.id,
  name: guide.title[language],
  steps: guide.steps.map(text => ({ phrase: text.title[language], count: text.count, text })),
  guide,
});

/** A program's taps as of `day`. The step and the round follow from that one number. */
export const tallySchema = v.object({
  programId: idSchema,
  taps: wholeNumber(1, Number.MAX_SAFE_INTEGER),
  day: daySchema,
});

type Tally = v.InferOutput<typeof tallySchema>;

export const roundLength = ({ steps }: Pick<Program, 'steps'>): number =>
  steps.reduce((sum, step) => sum + step.count, 0);

/** A new day drops the finished rounds and keeps an unfinished one. */
export function tapsOn(today: Day, tallies: Tally[], program: Program): number {
  const tally = tallies.find(({ programId }) => programId === program.id);
  if (!tally) return 0;
  return tally.day === today ? tally.taps : tally.taps % roundLength(program);
}

export const withoutTally = (tallies: Tally[], programId: string): Tally[] =>
  tallies.filter(tally => tally.programId !== programId);

export const withTally = (tallies: Tally[], tally: Tally): Tally[] =>
  withoutTally(tallies, tally.programId).concat(tally.taps > 0 ? tally : []);

type Bead = {
  stepIndex: number;
  count: number;
  rounds: number;
  /** What the last tap finished. */
  reached: 'step' | 'round' | null;
};

/** A finished step gives way to the next at once. A finished round stays full until the next tap. */
export function beadAt(program: Program, taps: number): Bead {
  const { steps } = program;
  const length = roundLength(program);
  const rounds = Math.floor(taps / length);
  let count = taps % length;
  if (count === 0 && rounds > 0) {
    return { stepIndex: steps.length - 1, count: steps.at(-1)!.count, rounds, reached: 'round' };
  }
  let stepIndex = 0;
  while (count >= steps[stepIndex]!.count) count -= steps[stepIndex++]!.count;
  return { stepIndex, count, rounds, reached: count === 0 && stepIndex > 0 ? 'step' : null };
}
