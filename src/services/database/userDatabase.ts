import { createQueue } from '../../utils/async';
import { createSignal, type Unsubscribe } from '../../utils/signal';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import { recordsOn, type RecordReader, type RecordWriter } from './records';
import { inTransaction, type SqlConnection } from './sqlConnection';

export interface UserDatabase {
  /** Opens and migrates the file. After a failure, the next call tries again. */
  open(): Promise<void>;
  /** Sees no write half done. Inside `work`, use its argument and not the database. */
  read<T>(work: (records: RecordReader) => Promise<T>): Promise<T>;
  /** One transaction: all of it is stored, or none. */
  write<T>(work: (records: RecordWriter) => Promise<T>): Promise<T>;
  /** Told the names of the tables that each stored write touched. */
  onChange(listener: (tables: ReadonlySet<string>) => void): Unsubscribe;
}

export function createUserDatabase(
  connect: () => Promise<SqlConnection>,
  migrations = MIGRATIONS,
): UserDatabase {
  const inTurn = createQueue();
  const changes = createSignal<ReadonlySet<string>>();
  let connection: SqlConnection | undefined;
  let isMigrated = false;

  const whenOpen = <T>(work: (sql: SqlConnection) => Promise<T>) =>
    inTurn(async () => {
      connection ??= await connect();
      if (!isMigrated) await migrate(connection, migrations);
      isMigrated = true;
      return work(connection);
    });

  return {
    open: () => whenOpen(async () => {}),
    read: work => whenOpen(sql => work(recordsOn(sql, new Set()))),
    async write(work) {
      const changed = new Set<string>();
      const result = await whenOpen(sql => inTransaction(sql, () => work(recordsOn(sql, changed))));
      if (changed.size > 0) changes.emit(changed);
      return result;
    },
    onChange: changes.subscribe,
  };
}
