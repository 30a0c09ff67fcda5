import { plantSeed } from '../../../dev/seeds';
import { restoreSnapshot, undoUnfinishedRestore } from '../../../src/services/backup/restore';
import { createUserDatabase } from '../../../src/services/database/userDatabase';
import { fixedClock } from '../../fakes/fixedClock';
import { memoryKeyValue } from '../../fakes/memoryKeyValue';
import { nodeSqlite } from '../../support/nodeSqlite';
import { storedIn } from '../../support/storedIn';

async function seededOn(time) {
  const sql = nodeSqlite();
  const storage = {
    sql,
    database: createUserDatabase(async () => sql),
    keyValue: memoryKeyValue(),
  };
  await plantSeed({ ...storage, clock: fixedClock(time) }, 'week');
  return storage;
}

/** The same storage, on which each write for which `fails(its number)` holds is not done. */
function faulty({ sql, keyValue }, fails) {
  let writes = 0;
  const guarded =
    write =>
    async (...given) => {
      if (fails(++writes)) throw new Error('fault');
      return write(...given);
    };
  const setItem = guarded(keyValue.setItem);
  async function multiSet(pairs) {
    for (const pair of pairs) await setItem(...pair);
  }
  return {
    writes: () => writes,
    keyValue: { ...keyValue, setItem, multiSet, removeItem: guarded(keyValue.removeItem) },
    database: createUserDatabase(async () => ({
      ...sql,
      execAsync: guarded(sql.execAsync),
      runAsync: guarded(sql.runAsync),
    })),
  };
}

test.each([
  ['one write fails', false],
  ['the app dies at a write', true],
])('when %s, all the data is the old or all is the new', async (_, dies) => {
  const device = await seededOn('2027-01-07T12:00:00Z');
  const old = await storedIn(device);
  const file = await storedIn(await seededOn('2025-05-05T12:00:00Z'));
  Object.assign(file.settings, {
    language: 'ar',
    method: 3,
    lastBackupAt: '2025-05-05T12:00:00.000Z',
  });
  const outcomes = new Set();

  for (let failing = 1, isPastTheEnd = false; !isPastTheEnd; failing++) {
    const storage = faulty(device, write => (dies ? write >= failing : write === failing));
    const isRestored = await restoreSnapshot(storage, file, old.settings).then(
      () => true,
      () => false,
    );
    if (dies) {
      await device.sql.execAsync('ROLLBACK').catch(() => {});
      await undoUnfinishedRestore(device);
    }
    expect(await storedIn(device)).toEqual(isRestored ? file : old);

    outcomes.add(isRestored);
    isPastTheEnd = storage.writes() < failing;
    await restoreSnapshot(device, old, file.settings);
  }
  expect(outcomes).toEqual(new Set([false, true]));
});
