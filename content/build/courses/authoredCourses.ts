import * as v from 'valibot';
import { CLAIM_KINDS, COURSE_IDS } from '../../../src/features/learn';
import { hadithCitationSchema, quranCitationSchema } from '../texts/citations';
import { bilingual, english, id, readerOf, vowelled } from '../texts/fields';

export const COURSES_FOLDER = 'content/courses';

const wholeVerses = v.omit(quranCitationSchema, ['fromWord', 'toWord']);

const claim = v.strictObject({
  kind: v.optional(v.picklist(CLAIM_KINDS), 'point'),
  text: bilingual,
  recite: v.optional(v.array(id), []),
  sources: v.array(v.union([id, wholeVerses])),
});

const described = { title: bilingual, summary: bilingual };
const lesson = v.strictObject({ id, ...described, claims: v.array(claim) });
const course = v.strictObject({ ...described, lessons: v.array(lesson) });

const excerpt = v.strictObject({
  id,
  source: hadithCitationSchema,
  narrator: v.optional(bilingual),
  setting: v.optional(bilingual),
  arabic: v.pipe(v.string(), v.regex(/^[ء-غف-\u0652ﷺ ،.:؟…]+$/)),
  english,
});

const sounded = { id, transliteration: english, english };
const recited = v.union([
  v.strictObject({ ...sounded, arabic: vowelled, source: hadithCitationSchema }),
  v.strictObject({ ...sounded, source: quranCitationSchema }),
]);

const read = readerOf(COURSES_FOLDER);

export const readCourses = () => ({
  courses: COURSE_IDS.map(name => ({ id: name, ...read(`${name}.json`, course) })),
  hadith: COURSE_IDS.flatMap(name => read(`hadith/${name}.json`, v.array(excerpt))),
  recited: read('recited.json', v.array(recited)),
});

export type AuthoredCourses = ReturnType<typeof readCourses>;
export type AuthoredClaim = v.InferOutput<typeof claim>;
