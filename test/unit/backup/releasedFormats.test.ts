import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { readEnvelope } from '../../../src/features/backup/envelope';
import { openBackup } from '../../../src/services/backup/backupFile';
import { createUserDatabase } from '../../../src/services/database/userDatabase';
import { memoryKeyValue } from '../../fakes/memoryKeyValue';
import { nodeSqlite } from '../../support/nodeSqlite';
import { storedIn } from '../../support/storedIn';
import { testServices } from '../../support/testServices';

const fixture = name => readFileSync(`test/fixtures/${name}`, 'utf8');

/** All the version 1 fixtures hold these same settings and records. */
const { data } = JSON.parse(fixture('backup-v1.json'));

test('a version 1 database and its settings open whole', async () => {
  const folder = mkdtempSync(`${tmpdir()}/munis-`);
  copyFileSync('test/fixtures/database-v1.sqlite', `${folder}/munis.db`);
  const sql = nodeSqlite(`${folder}/munis.db`);
  const stored = await storedIn({
    database: createUserDatabase(async () => sql),
    keyValue: memoryKeyValue(JSON.parse(fixture('settings-v1.json'))),
  });
  sql.close();
  rmSync(folder, { recursive: true });
  expect(stored).toMatchObject(data);
});

test.each(['backup-v1.json', 'backup-v1-protected.json'])('%s opens whole', async name => {
  expect(
    await openBackup(testServices().cipher, readEnvelope(fixture(name)), 'كلمة السر'),
  ).toMatchObject(data);
});
