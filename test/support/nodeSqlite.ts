import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection } from '../../src/services/database/sqlConnection';

/** Real SQLite behind the calls that expo-sqlite offers. Without a file it lives in memory. */
export function nodeSqlite(file?: string): SqlConnection & { close: () => void } {
  const database = new Database(file);
  return {
    execAsync: async statements => database.exec(statements),
    runAsync: async (statement, params) => database.run(statement, params),
    getAllAsync: async (statement, params) => database.all(statement, params) as never,
    close: () => database.close(),
  };
}
