import { parseWhole } from '../../utils/digits';
import { verseKey, verseOfKey, type VerseRef } from '../quran';
import type { Bilingual } from '../values';

export const GREETINGS = ['jumuah', 'ramadan', 'fitr', 'adha'] as const;

type GreetingId = (typeof GREETINGS)[number];

export type Greetings = Record<GreetingId, { title: Bilingual; wish: Bilingual }>;

/** What a card is about. Each kind is also the name of a link's parameter. */
export type Subject =
  | { kind: 'verse'; id: VerseRef }
  | { kind: 'text'; id: string }
  | { kind: 'name'; id: number }
  | { kind: 'greeting'; id: GreetingId };

/** What each kind starts with. */
export const FIRST_SUBJECTS: [Subject, ...Subject[]] = [
  { kind: 'verse', id: { surah: 2, ayah: 152 } },
  { kind: 'text', id: 'salawat-ibrahimiyyah' },
  { kind: 'name', id: 2 },
  { kind: 'greeting', id: 'jumuah' },
];

type Params = Partial<Record<string, string>>;

/** Null for a link that cannot name anything. */
export function subjectOf({ verse, text, name, greeting }: Params): Subject | null {
  if (verse !== undefined) {
    const id = verseOfKey(verse);
    return id && { kind: 'verse', id };
  }
  if (name !== undefined) {
    const id = parseWhole(name);
    return id === null ? null : { kind: 'name', id };
  }
  if (greeting !== undefined) {
    const id = GREETINGS.find(known => known === greeting);
    return id ? { kind: 'greeting', id } : null;
  }
  return text === undefined ? FIRST_SUBJECTS[0] : { kind: 'text', id: text };
}

const keyOf = ({ kind, id }: Subject) => (kind === 'verse' ? verseKey(id) : String(id));

/** Sets the subject's own parameter and clears the others. */
export const paramsOf = (subject: Subject): Params =>
  Object.fromEntries(
    FIRST_SUBJECTS.map(({ kind }) => [kind, kind === subject.kind ? keyOf(subject) : undefined]),
  );

export const pictureName = (subject: Subject): string =>
  `munis-${subject.kind}-${keyOf(subject).replace(':', '-')}`;
