export type SqlValue = string | number | null;

/** The part of an expo-sqlite database that the app uses. */
export interface SqlConnection {
  execAsync(statements: string): Promise<void>;
  runAsync(statement: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, params: SqlValue[]): Promise<Row[]>;
}

export const DATABASE_FILE = 'munis.db';

export async function inTransaction<T>(sql: SqlConnection, work: () => Promise<T>): Promise<T> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some faults, such as a full disk, SQLite has rolled back already.
    await sql.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
