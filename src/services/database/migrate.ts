import { StorageError } from '../storageError';
import { inTransaction, type SqlConnection } from './sqlConnection';

/** Runs the migrations that the file has not had. Each is applied wholly or not at all. */
export async function migrate(sql: SqlConnection, migrations: string[]): Promise<void> {
  const [header] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const stored = header?.user_version ?? 0;
  if (stored > migrations.length) throw new StorageError('storageNewer');
  for (let version = stored + 1; version <= migrations.length; version++) {
    await inTransaction(sql, () =>
      sql.execAsync(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}
