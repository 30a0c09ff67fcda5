import * as v from 'valibot';
import type { Portion } from '../../features/hifz/portion';
import type { Day } from '../../features/time';
import type { RecordReader, RecordWriter } from '../database/records';
import { HIFZ_PORTIONS } from '../database/tables';
import { readById } from './byId';

/** `dueOn` in SQL. Its parameter is the ceiling in days. */
const DUE_ON = `min(dueDate, coalesce(date(ratedOn, ? || ' days'), dueDate))`;

const countsSchema = v.object({ total: v.number(), due: v.number() });

/** The first `limit` portions by due date and then in the mushaf's order, and how many there are. */
export async function readSchedule(
  records: RecordReader,
  { today, ceilingDays, limit }: { today: Day; ceilingDays: number; limit: number },
) {
  const [counts] = await records.query(
    countsSchema,
    `SELECT count(*) AS total, total(${DUE_ON} <= ?) AS due FROM hifz_portions`,
    [ceilingDays, today],
  );
  const portions = await records.all(
    HIFZ_PORTIONS,
    `ORDER BY ${DUE_ON}, fromSurah, fromAyah, toSurah, toAyah LIMIT ?`,
    [ceilingDays, limit],
  );
  return { ...counts!, portions };
}

export const readPortion = (records: RecordReader, id: string) =>
  readById(records, HIFZ_PORTIONS, id);

const endsOf = (portion: Portion) =>
  [portion.fromSurah, portion.fromAyah, portion.toSurah, portion.toAyah].join();

/** Leaves out any whose very verses are a portion already, and gives how many it added. */
export async function addPortions(records: RecordWriter, portions: Portion[]): Promise<number> {
  const taken = new Set((await records.all(HIFZ_PORTIONS)).map(endsOf));
  const fresh = portions.filter(portion => !taken.has(endsOf(portion)));
  await records.put(HIFZ_PORTIONS, fresh);
  return fresh.length;
}
