import * as v from 'valibot';
import { idSchema, momentSchema } from '../values';

export const DUA_LIMITS = { text: 20_000, people: 100, name: 100 };

export const personalDuaSchema = v.object({
  id: idSchema,
  text: v.pipe(v.string(), v.maxLength(DUA_LIMITS.text)),
  people: v.pipe(
    v.array(v.pipe(v.string(), v.nonEmpty(), v.maxLength(DUA_LIMITS.name))),
    v.maxLength(DUA_LIMITS.people),
  ),
  createdAt: momentSchema,
});

export type PersonalDua = v.InferOutput<typeof personalDuaSchema>;

/** Adds one typed name, or a list of them, leaving out those that are there already. */
export function withNames(people: string[], typed: string): string[] {
  const names = typed.split(/[,،;؛\n]/).map(name => name.trim().replace(/\s+/g, ' '));
  return [...new Set([...people, ...names.filter(Boolean)])];
}

export function peopleProblem(people: string[]): 'people' | 'name' | null {
  if (people.length > DUA_LIMITS.people) return 'people';
  return people.some(name => name.length > DUA_LIMITS.name) ? 'name' : null;
}
