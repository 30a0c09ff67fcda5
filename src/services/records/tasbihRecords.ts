import type { Day } from '../../features/time';
import type { RecordReader, RecordWriter } from '../database/records';
import { TASBIH_PROGRAMS } from '../database/tables';
import { readById, removeById } from './byId';
import { addToWird, removeFromWird } from './wirdRecords';

export const readOwnPrograms = (records: RecordReader) =>
  records.all(TASBIH_PROGRAMS, 'ORDER BY createdAt');

/** Deletes a program with its item in the wird, and gives what `restoreOwnProgram` puts back. */
export async function deleteOwnProgram(records: RecordWriter, today: Day, id: string) {
  const program = await readById(records, TASBIH_PROGRAMS, id);
  if (!program) return null;
  await removeById(records, TASBIH_PROGRAMS, id);
  return { program, items: await removeFromWird(records, today, { type: 'tasbih', refId: id }) };
}

export type DeletedProgram = NonNullable<Awaited<ReturnType<typeof deleteOwnProgram>>>;

export async function restoreOwnProgram(
  records: RecordWriter,
  today: Day,
  { program, items }: DeletedProgram,
) {
  await records.put(TASBIH_PROGRAMS, program);
  await addToWird(records, today, items);
}
