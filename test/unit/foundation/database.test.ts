import * as v from 'valibot';
import { defineTable } from '../../../src/services/database/table';
import { USER_TABLES } from '../../../src/services/database/tables';
import { createUserDatabase } from '../../../src/services/database/userDatabase';
import { nodeSqlite } from '../../support/nodeSqlite';

const notes = defineTable(
  'notes',
  ['id'],
  v.object({ id: v.string(), tags: v.array(v.string()), done: v.boolean() }),
);
const CREATE = 'CREATE TABLE notes (id TEXT PRIMARY KEY, tags TEXT, done INTEGER)';
const note = { id: "x'); DROP TABLE notes; --", tags: ['صبر'], done: true };
const opened = (sql, migrations = [CREATE]) => createUserDatabase(async () => sql, migrations);
const allNotes = database => database.read(records => records.all(notes));

test('overlapping writes all land, and come back as they were put', async () => {
  const database = opened(nodeSqlite());
  const many = Array.from({ length: 30 }, (_, at) => ({ ...note, id: note.id + at }));
  await Promise.all(many.map(one => database.write(records => records.put(notes, one))));
  expect(await allNotes(database)).toEqual(many);
});

test('a write that fails leaves nothing and announces nothing', async () => {
  const database = opened(nodeSqlite());
  const listener = jest.fn();
  database.onChange(listener);
  const write = database.write(async records => {
    await records.put(notes, note);
    await records.put(notes, { id: 7 });
  });
  await expect(write).rejects.toThrow();
  expect(await allNotes(database)).toEqual([]);
  expect(listener).not.toHaveBeenCalled();
});

test('a failed migration, or an older app, leaves the records as they are', async () => {
  const sql = nodeSqlite();
  await opened(sql).write(records => records.put(notes, note));
  await expect(opened(sql, [CREATE, 'DELETE FROM notes; NONSENSE']).open()).rejects.toThrow();
  await expect(opened(sql, []).open()).rejects.toMatchObject({ reason: 'storageNewer' });
  expect(await allNotes(opened(sql, [CREATE, 'ALTER TABLE notes ADD extra TEXT']))).toEqual([note]);
});

test('the migrations make each declared table, with its columns and key', async () => {
  const sql = nodeSqlite();
  await createUserDatabase(async () => sql).open();
  for (const { name, columns, key } of USER_TABLES) {
    const made = await sql.getAllAsync(`PRAGMA table_info(${name})`, []);
    expect([name, made.map(column => column.name).sort()]).toEqual([name, [...columns].sort()]);
    expect(
      made
        .filter(column => column.pk)
        .map(column => column.name)
        .sort(),
    ).toEqual([...key].sort());
  }
});
