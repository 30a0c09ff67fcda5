import { PROGRAM_LIMITS, type OwnProgram } from './tasbih';

/** `count` is null while what is typed is not a number in range. `key` follows a step that moves. */
export type StepDraft = { key: number; phrase: string; count: number | null };

type ProgramDraft = { name: string; steps: StepDraft[] };

export const withNewStep = (steps: StepDraft[]): StepDraft[] => [
  ...steps,
  { key: Math.max(-1, ...steps.map(step => step.key)) + 1, phrase: '', count: 33 },
];

export const draftOf = (program?: OwnProgram): ProgramDraft => ({
  name: program?.name ?? '',
  steps: program?.steps.map((step, key) => ({ key, ...step })) ?? withNewStep([]),
});

export function wordsProblem(
  field: 'name' | 'phrase',
  typed: string,
): 'missing' | 'tooLong' | null {
  const { length } = typed.trim();
  if (length === 0) return 'missing';
  return length > PROGRAM_LIMITS[field] ? 'tooLong' : null;
}

/** What a draft would store, or null while any of its fields has a problem. */
export function finishedDraft({
  name,
  steps,
}: ProgramDraft): Pick<OwnProgram, 'name' | 'steps'> | null {
  const sound = steps.flatMap(({ phrase, count }) =>
    count && !wordsProblem('phrase', phrase) ? { phrase: phrase.trim(), count } : [],
  );
  return wordsProblem('name', name) || sound.length < steps.length
    ? null
    : { name: name.trim(), steps: sound };
}
