import type { RecordReader, RecordWriter } from '../database/records';
import type { Table } from '../database/table';

type Identified = { id: string };

export const readById = async <Row extends Identified>(
  records: RecordReader,
  table: Table<Row>,
  id: string,
): Promise<Row | null> => (await records.all(table, 'WHERE id = ?', [id]))[0] ?? null;

export const removeById = (records: RecordWriter, table: Table<Identified>, id: string) =>
  records.remove(table, 'WHERE id = ?', [id]);
