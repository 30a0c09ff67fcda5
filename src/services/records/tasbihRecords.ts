import type { Day } from '../../features/time';
import type { RecordReader, RecordWriter } from '../database/records';
import { TASBIH_PROGRAMS } from '../database/tables';
import { removeById } from './byId';
import { removeFromWird } from './wirdRecords';

export const readOwnPrograms = (records: RecordReader) =>
  records.all(TASBIH_PROGRAMS, 'ORDER BY createdAt');

export async function deleteOwnProgram(records: RecordWriter, today: Day, id: string) {
  await removeById(records, TASBIH_PROGRAMS, id);
  await removeFromWird(records, today, { type: 'tasbih', refId: id });
}
