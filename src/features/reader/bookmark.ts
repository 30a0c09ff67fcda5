import * as v from 'valibot';
import { isVerse } from '../quran';
import { idSchema, momentSchema } from '../values';
import { PLACE_FIELDS } from './position';

export const bookmarkSchema = v.pipe(
  v.object({ id: idSchema, ...PLACE_FIELDS, createdAt: momentSchema }),
  v.check(bookmark => isVerse(bookmark)),
);

export type Bookmark = v.InferOutput<typeof bookmarkSchema>;
