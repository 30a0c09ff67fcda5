import { readdirSync } from 'node:fs';
import * as v from 'valibot';
import { inProject } from '../../../scripts/project';
import { AZKAR_SET_IDS, WIRD_ITEM_TYPES } from '../../../src/features/texts';
import { idSchema, wholeNumber } from '../../../src/features/values';
import {
  anyGradeCitationSchema,
  citationSchema,
  hadithCitationSchema,
  quranCitationSchema,
} from './citations';
import { bilingual, english, id, readerOf, vowelled } from './fields';

export const TEXTS_FOLDER = 'content/texts';

const evidence = v.array(citationSchema);

/** Words of its own, or the key of a wording that many texts share in `notes.json`. */
const note = v.union([id, bilingual]);

const about = {
  id,
  title: bilingual,
  transliteration: english,
  english,
  timing: note,
  virtue: note,
  evidence: v.optional(evidence, []),
};

const text = v.union([
  v.strictObject({ ...about, arabic: vowelled, source: hadithCitationSchema }),
  v.strictObject({ ...about, source: quranCitationSchema }),
  v.strictObject({
    ...about,
    like: id,
    substitutions: v.array(v.strictTuple([vowelled, vowelled])),
  }),
]);

/** A text in a set or a program, with whatever is said of it there and not elsewhere. */
const use = v.strictObject({
  text: id,
  count: wholeNumber(1, 100),
  timing: v.optional(note),
  virtue: v.optional(note),
  evidence: v.optional(evidence),
});
const uses = v.pipe(v.array(use), v.nonEmpty());

const set = v.strictObject({
  id: v.picklist(AZKAR_SET_IDS),
  title: bilingual,
  timing: bilingual,
  items: uses,
});
const program = v.strictObject({ id, title: bilingual, virtue: note, evidence, steps: uses });
const template = v.strictObject({
  id,
  title: bilingual,
  description: bilingual,
  items: v.array(v.strictObject({ type: v.picklist(WIRD_ITEM_TYPES), refId: idSchema })),
});
const names = v.strictObject({
  note: bilingual,
  source: anyGradeCitationSchema,
  evidence,
  names: v.array(
    v.strictObject({ arabic: vowelled, transliteration: english, meaning: bilingual }),
  ),
});

export type AuthoredText = v.InferOutput<typeof text>;
export type TextUse = v.InferOutput<typeof use>;

const read = readerOf(TEXTS_FOLDER);

/** Everything in the folder, each file checked against its schema. */
export const readAuthored = () => ({
  notes: read('notes.json', v.record(id, bilingual)),
  azkar: readdirSync(inProject(TEXTS_FOLDER, 'azkar')).flatMap(file =>
    read(`azkar/${file}`, v.array(text)),
  ),
  topics: read('topics.json', v.array(v.strictObject({ id, title: bilingual }))).map(topic => ({
    ...topic,
    texts: read(`duas/${topic.id}.json`, v.array(text)),
  })),
  sets: read('sets.json', v.array(set)),
  programs: read('programs.json', v.array(program)),
  templates: read('templates.json', v.array(template)),
  names: read('names.json', names),
});

export type Authored = ReturnType<typeof readAuthored>;

export const textsIn = ({ azkar, topics }: Authored): AuthoredText[] => [
  ...azkar,
  ...topics.flatMap(topic => topic.texts),
];
