import * as v from 'valibot';
import { parseOrRefuse } from '../../features/backup/envelope';
import { BackupRefusal } from '../../features/backup/refusal';
import { INITIAL_SETTINGS, SETTING_NAMES, SETTINGS, type Settings } from '../../features/settings';
import type { Table } from '../database/table';
import { USER_TABLES } from '../database/tables';
import type { UserDatabase } from '../database/userDatabase';

type Row = Record<string, unknown>;

/** Everything that a user has stored. `records` is keyed by table name. */
export type Snapshot = { settings: Settings; records: Record<string, Row[]> };

export const takeSnapshot = (database: UserDatabase, settings: Settings): Promise<Snapshot> =>
  database.read(async stored => {
    const records: Snapshot['records'] = {};
    for (const table of USER_TABLES) records[table.name] = await stored.all(table);
    return { settings, records };
  });

const outline = v.object({
  settings: v.record(v.string(), v.unknown()),
  records: v.record(v.string(), v.unknown()),
});

function checkedRows(table: Table, given: unknown = []): Row[] {
  const rows = parseOrRefuse(v.array(table.schema), given);
  const keys = new Set(rows.map(row => JSON.stringify(table.key.map(column => row[column]))));
  if (keys.size < rows.length) throw new BackupRefusal('damaged');
  return rows;
}

/** Checks every setting and record of a file. What this version has no place for is not dropped: the file is refused. */
export function checkedSnapshot(data: unknown): Snapshot {
  const given = parseOrRefuse(outline, data);
  const holdsOnly = (holder: object, names: string[]) =>
    Object.keys(holder).every(name => names.includes(name));
  const tableNames = USER_TABLES.map(table => table.name);
  if (!holdsOnly(given.settings, SETTING_NAMES) || !holdsOnly(given.records, tableNames))
    throw new BackupRefusal('newer');

  const values = { ...INITIAL_SETTINGS, ...given.settings };
  const settings = SETTING_NAMES.map(name => [
    name,
    parseOrRefuse<unknown>(SETTINGS[name].schema, values[name]),
  ]);
  const records = USER_TABLES.map(table => [
    table.name,
    checkedRows(table, given.records[table.name]),
  ]);
  return { settings: Object.fromEntries(settings), records: Object.fromEntries(records) };
}
