import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_FILE, type SqlConnection } from '../database/sqlConnection';
import { StorageError } from '../storageError';

/** Long enough for a page that is being reloaded to let go. */
const LOCK_WAIT_MS = 3000;

let isOnlyTab = false;

/** The lock is never released: the browser takes it back when the tab closes. */
const becomeOnlyTab = () =>
  new Promise<void>((resolve, reject) => {
    const patience = new AbortController();
    setTimeout(() => patience.abort(), LOCK_WAIT_MS);
    navigator.locks
      .request(DATABASE_FILE, { signal: patience.signal }, () => new Promise(() => resolve()))
      .catch(() => reject(new StorageError('storageBusy')));
  });

export async function connectInBrowser(): Promise<SqlConnection> {
  if (!isOnlyTab) await becomeOnlyTab();
  isOnlyTab = true;
  return openDatabaseAsync(DATABASE_FILE);
}
