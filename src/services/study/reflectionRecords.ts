import * as v from 'valibot';
import type { RecordReader } from '../database/records';

/** The `verseKey` of every verse with a reflection. One row crosses the bridge, however many. */
export async function readReflectedVerses(records: RecordReader): Promise<ReadonlySet<string>> {
  const [row] = await records.query(
    v.object({ keys: v.nullable(v.string()) }),
    `SELECT group_concat(surah || ':' || ayah) AS keys
      FROM (SELECT DISTINCT surah, ayah FROM reflections)`,
  );
  return new Set(row?.keys?.split(','));
}
