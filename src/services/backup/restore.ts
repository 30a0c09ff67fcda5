import * as v from 'valibot';
import type { Settings } from '../../features/settings';
import { defineTable } from '../database/table';
import { USER_TABLES } from '../database/tables';
import type { Services } from '../services';
import { writeSettings } from '../settingsStorage';
import type { Snapshot } from './snapshot';

type Storage = Pick<Services, 'database' | 'keyValue'>;

/** Lets start-up know, without opening the database, whether it must look at the journal. */
const RESTORING_KEY = 'munis.restoring';

const journal = defineTable(
  'restore_journal',
  ['id'],
  v.object({ id: v.literal(1), settings: v.record(v.string(), v.unknown()) }),
);

/** Puts the earlier settings back if a restore stopped before its records were stored. */
export async function undoUnfinishedRestore({ database, keyValue }: Storage): Promise<void> {
  if ((await keyValue.getItem(RESTORING_KEY)) === null) return;
  const [earlier] = await database.read(records => records.all(journal));
  if (earlier) {
    await writeSettings(keyValue, earlier.settings);
    await database.write(records => records.remove(journal, ''));
  }
  await keyValue.removeItem(RESTORING_KEY);
}

/**
 * Replaces all that is stored, wholly or not at all. The present settings wait in a journal while
 * the new ones are written. The transaction that replaces the records also empties the journal, so
 * its commit is the one moment at which the restore takes effect.
 */
export async function restoreSnapshot(
  storage: Storage,
  snapshot: Snapshot,
  present: Settings,
): Promise<void> {
  const { database, keyValue } = storage;
  try {
    await keyValue.setItem(RESTORING_KEY, 'yes');
    await database.write(records => records.put(journal, { id: 1, settings: present }));
    await writeSettings(keyValue, snapshot.settings);
    await database.write(async records => {
      for (const table of USER_TABLES) {
        await records.remove(table, '');
        await records.put(table, snapshot.records[table.name] ?? []);
      }
      await records.remove(journal, '');
    });
  } finally {
    // If this fails too, the next start-up does it.
    await undoUnfinishedRestore(storage).catch(() => {});
  }
}
