import * as v from 'valibot';
import { isVerse } from '../quran';
import { idSchema, momentSchema, VERSE_FIELDS } from '../values';

export const REFLECTION_LIMITS = { text: 50_000, themes: 20, theme: 40 };

export const themesSchema = v.pipe(
  v.array(v.pipe(v.string(), v.nonEmpty(), v.maxLength(REFLECTION_LIMITS.theme))),
  v.maxLength(REFLECTION_LIMITS.themes),
);

export const reflectionSchema = v.pipe(
  v.object({
    id: idSchema,
    ...VERSE_FIELDS,
    text: v.pipe(v.string(), v.maxLength(REFLECTION_LIMITS.text)),
    themes: themesSchema,
    updatedAt: momentSchema,
  }),
  v.check(reflection => isVerse(reflection)),
);

export type Reflection = v.InferOutput<typeof reflectionSchema>;
