import * as v from 'valibot';
import { inChunks } from '../../utils/lists';
import type { SqlConnection, SqlValue } from './sqlConnection';
import type { Table } from './table';

/** `clause` is SQL of ours, such as `WHERE date >= ? ORDER BY date`. Values go in `params`. */
export interface RecordReader {
  all<Row>(table: Table<Row>, clause?: string, params?: SqlValue[]): Promise<Row[]>;
  /** Any other SELECT, such as a count, with the schema of its rows. */
  query<Row>(
    schema: v.GenericSchema<unknown, Row>,
    select: string,
    params?: SqlValue[],
  ): Promise<Row[]>;
}

export interface RecordWriter extends RecordReader {
  /** Adds records, or updates those that have the same key. */
  put<Row>(table: Table<Row>, records: NoInfer<Row> | NoInfer<Row>[]): Promise<void>;
  remove(table: Table<unknown>, clause: string, params?: SqlValue[]): Promise<void>;
}

const ROWS_A_STATEMENT = 200;

const quoted = (names: string[]) => names.map(name => `"${name}"`).join(', ');

function upsert({ name, key, columns }: Table<unknown>, rows: number): string {
  const values = Array(rows).fill(`(${columns.map(() => '?')})`);
  const updates = columns.map(column => `"${column}" = excluded."${column}"`);
  return `INSERT INTO ${name} (${quoted(columns)}) VALUES ${values}
    ON CONFLICT (${quoted(key)}) DO UPDATE SET ${updates}`;
}

export const recordsOn = (sql: SqlConnection, changed: Set<string>): RecordWriter => ({
  async all(table, clause = '', params = []) {
    const select = `SELECT ${quoted(table.columns)} FROM ${table.name} ${clause}`;
    return (await sql.getAllAsync<Record<string, SqlValue>>(select, params)).map(table.fromCells);
  },
  query: async (schema, select, params = []) =>
    (await sql.getAllAsync(select, params)).map(row => v.parse(schema, row)),
  async put(table, records) {
    changed.add(table.name);
    for (const rows of inChunks([records].flat(), ROWS_A_STATEMENT)) {
      await sql.runAsync(upsert(table, rows.length), rows.flatMap(table.toCells));
    }
  },
  async remove(table, clause, params = []) {
    changed.add(table.name);
    await sql.runAsync(`DELETE FROM ${table.name} ${clause}`, params);
  },
});
