import * as v from 'valibot';
import type { SqlValue } from './sqlConnection';

/** One kind of user record. Its fields are its columns, under the same names. */
export type Table<Row = Record<string, unknown>> = {
  name: string;
  key: string[];
  columns: string[];
  schema: v.GenericSchema<unknown, Row>;
  /** Checks a record and gives its cells, in the order of `columns`. */
  toCells: (record: unknown) => SqlValue[];
  fromCells: (cells: Record<string, SqlValue>) => Row;
};

type RecordSchema<Row> = v.GenericSchema<unknown, Row> & { entries: v.ObjectEntries };

/** expo-sqlite ends a text at a NUL, and half a surrogate pair swallows the next letter. */
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

const typeOf = (field: { type: string; wrapped?: { type: string } }) =>
  field.wrapped?.type ?? field.type;

/** Declares a table from an object schema. Booleans are stored as 0 or 1, lists and objects as JSON. */
export function defineTable<Row extends Record<string, unknown>>(
  name: string,
  key: (keyof NoInfer<Row> & string)[],
  schema: RecordSchema<Row>,
): Table<Row> {
  const columns = Object.keys(schema.entries);
  const ofType = (...types: string[]) =>
    columns.filter(column => types.includes(typeOf(schema.entries[column]!)));
  const flags = ofType('boolean');
  const nested = ofType('array', 'object', 'record', 'tuple', 'variant');

  return {
    name,
    key,
    columns,
    schema,
    toCells(record) {
      const row = v.parse(schema, record);
      return columns.map(column => {
        const value = row[column];
        if (nested.includes(column)) return JSON.stringify(value);
        if (typeof value === 'string') return value.replace(UNSTORABLE, '\ufffd');
        return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
      });
    },
    fromCells(cells) {
      const row: Record<string, unknown> = cells;
      for (const column of flags) if (row[column] !== null) row[column] = row[column] === 1;
      for (const column of nested) row[column] = JSON.parse(String(row[column]));
      return v.parse(schema, row);
    },
  };
}
