import * as v from 'valibot';
import { surahOf, verseKey, type VerseRef } from '../../features/quran';
import { isBlank } from '../../features/reflections/draft';
import { themesSchema, type Reflection } from '../../features/reflections/reflection';
import { themeGroups, type ThemeGroup } from '../../features/reflections/themes';
import { listSearch } from '../../utils/text';
import type { RecordReader, RecordWriter } from '../database/records';
import { REFLECTIONS } from '../database/tables';
import { readById, removeById } from './byId';

const NEWEST_FIRST = 'ORDER BY updatedAt DESC';

/** The `verseKey` of every verse with a reflection. One row crosses the bridge, however many. */
export async function readReflectedVerses(records: RecordReader): Promise<string[]> {
  const [row] = await records.query(
    v.object({ keys: v.nullable(v.string()) }),
    `SELECT group_concat(surah || ':' || ayah) AS keys
      FROM (SELECT DISTINCT surah, ayah FROM reflections)`,
  );
  return row?.keys?.split(',') ?? [];
}

export const readReflection = (records: RecordReader, id: string) =>
  readById(records, REFLECTIONS, id);

/** A reflection with no words and no themes is not kept. */
export const storeReflection = (records: RecordWriter, reflection: Reflection) =>
  isBlank(reflection)
    ? removeById(records, REFLECTIONS, reflection.id)
    : records.put(REFLECTIONS, reflection);

export const readOnVerse = (records: RecordReader, { surah, ayah }: VerseRef) =>
  records.all(REFLECTIONS, `WHERE surah = ? AND ayah = ? ${NEWEST_FIRST}`, [surah, ayah]);

const themeCountSchema = v.object({
  themes: v.pipe(v.string(), v.parseJson(), themesSchema),
  count: v.number(),
});

export const readThemeGroups = async (records: RecordReader): Promise<ThemeGroup[]> =>
  themeGroups(
    await records.query(
      themeCountSchema,
      'SELECT themes, count(*) AS count FROM reflections GROUP BY themes',
    ),
  );

export function readInGroup(records: RecordReader, { spellings }: ThemeGroup, limit: number) {
  const belongs =
    spellings.length > 0
      ? `EXISTS (SELECT 1 FROM json_each(themes) WHERE value IN (${spellings.map(() => '?')}))`
      : `themes = '[]'`;
  return records.all(REFLECTIONS, `WHERE ${belongs} ${NEWEST_FIRST} LIMIT ?`, [
    ...spellings,
    limit,
  ]);
}

/** SQLite cannot ignore Arabic vowels, so a search reads every reflection, once. */
export const readReflectionSearch = async (records: RecordReader) =>
  listSearch(await records.all(REFLECTIONS, NEWEST_FIRST), reflection => [
    reflection.text,
    ...reflection.themes,
    ...Object.values(surahOf(reflection.surah).name),
    verseKey(reflection),
  ]);
