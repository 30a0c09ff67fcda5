import fc from 'fast-check';
import * as v from 'valibot';
import { plantSeed } from '../../../dev/seeds';
import { readEnvelope } from '../../../src/features/backup/envelope';
import { INITIAL_SETTINGS } from '../../../src/features/settings';
import { openBackup, writeBackup } from '../../../src/services/backup/backupFile';
import { restoreSnapshot } from '../../../src/services/backup/restore';
import { USER_TABLES } from '../../../src/services/database/tables';
import { pickBackup, saveBackup } from '../../../src/store/backupActions';
import { loadSettings, useSettings } from '../../../src/store/settingsStore';
import { storedIn } from '../../support/storedIn';
import { testServices } from '../../support/testServices';

const createdAt = '2027-01-07T13:05:00.000Z';
const { cipher } = testServices();
const open = async (text, passphrase) => openBackup(cipher, readEnvelope(text), passphrase);

let services, week, plain, sealed;

beforeAll(async () => {
  services = testServices();
  await plantSeed(services, 'week');
  await loadSettings(services);
  week = await storedIn(services);
  plain = await writeBackup(cipher, { snapshot: week, createdAt });
  sealed = await writeBackup(cipher, {
    snapshot: week,
    createdAt,
    passphrase: '\u0622مين caf\u00e9',
  });
});

test('a backup holds every table of the database and every setting', async () => {
  await saveBackup(services);
  const { name, text } = services.files.save.mock.lastCall[0];
  const { settings, records } = JSON.parse(text).data;
  const tables = await services.database.read(stored =>
    stored.query(
      v.any(),
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'restore_journal'",
    ),
  );
  expect(name).toBe('munis-backup-2027-01-07.json');
  expect(Object.keys(records).sort()).toEqual(tables.map(table => table.name).sort());
  expect(Object.keys(settings).sort()).toEqual(Object.keys(INITIAL_SETTINGS).sort());
  expect(settings).toEqual(useSettings.getState());
});

test('a dismissed save does not count as a backup', async () => {
  const before = useSettings.getState().lastBackupAt;
  services.clock.setTo('2027-02-01T00:00:00Z');
  services.files.save.mockResolvedValueOnce(false);
  expect(await saveBackup(services)).toBe(false);
  expect(useSettings.getState().lastBackupAt).toBe(before);
});

test('any records come back the same on another device', async () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1 }),
    fc.constantFrom(
      'سطر\r\nآخر',
      '"); DROP TABLE bookmarks; --',
      '007',
      '1e3',
      'null',
      '__proto__',
    ),
  );
  const anyLike = value => {
    if (typeof value === 'string') return anyText;
    if (typeof value === 'number') return fc.nat(700);
    return typeof value?.[0] === 'string' ? fc.array(anyText) : fc.constant(value);
  };
  const anyRows = ({ name, key, columns, schema }) => {
    const rows = week.records[name].slice(0, 6);
    const free = columns.filter(column => !key.includes(column));
    const varied = row =>
      fc
        .tuple(...free.map(column => anyLike(row[column])))
        .map(values =>
          values.reduce(
            (kept, value, at) =>
              v.is(schema, { ...kept, [free[at]]: value }) ? { ...kept, [free[at]]: value } : kept,
            row,
          ),
        );
    expect([name, rows.length > 0]).toEqual([name, true]);
    return fc.tuple(...rows.map(varied)).chain(all => fc.shuffledSubarray(all));
  };

  const other = testServices();
  await fc.assert(
    fc.asyncProperty(
      fc.record(Object.fromEntries(USER_TABLES.map(table => [table.name, anyRows(table)]))),
      async records => {
        const snapshot = { settings: week.settings, records };
        await restoreSnapshot(
          other,
          await open(await writeBackup(cipher, { snapshot, createdAt })),
          INITIAL_SETTINGS,
        );
        expect(await storedIn(other)).toEqual(snapshot);
      },
    ),
    { numRuns: 40 },
  );
});

test('a protected file shows nothing, and opens however its passphrase was composed', async () => {
  expect(sealed).not.toContain('London');
  expect(JSON.parse(sealed).encryption).toMatchObject({ rounds: 600_000, cipher: 'AES-256-GCM' });
  expect(await open(sealed, '\u0627\u0653مين cafe\u0301')).toEqual(week);
  await expect(open(sealed, 'another')).rejects.toMatchObject({ reason: 'locked' });
  await expect(open(sealed.replace('2027', '2026'), '\u0622مين caf\u00e9')).rejects.toMatchObject({
    reason: 'locked',
  });
});

test('a byte-order mark, CRLF, spacing and the order of keys make no difference', async () => {
  const reversed = (_, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  expect(
    await open(
      `\ufeff${JSON.stringify(JSON.parse(plain), reversed, 2).replaceAll('\n', '\r\n')}\r\n`,
    ),
  ).toEqual(week);
});

const edited = change => {
  const { checksum, ...file } = JSON.parse(plain);
  change(file.data);
  return JSON.stringify(file);
};

test.each([
  ['an empty file', () => '', 'damaged'],
  ['half a file', () => plain.slice(0, plain.length / 2), 'damaged'],
  ['a changed letter', () => plain.replace('"London"', '"Lundon"'), 'damaged'],
  [
    'a verse that does not exist',
    () => edited(({ records }) => (records.bookmarks[0].ayah = 999)),
    'damaged',
  ],
  [
    'one id twice',
    () => edited(({ records }) => records.bookmarks.push(records.bookmarks[0])),
    'damaged',
  ],
  ['an unknown method', () => edited(({ settings }) => (settings.method = 99)), 'damaged'],
  ['a table that we lack', () => edited(({ records }) => (records.zakat = [{}])), 'newer'],
  ['version 2', () => plain.replace('"version":1', '"version":2'), 'newer'],
  ['another app’s JSON', () => '{"version":1,"bookmarks":[]}', 'foreign'],
  ['a spreadsheet', () => 'Date,Fajr\n1,5:00', 'foreign'],
  ['six billion rounds', () => sealed.replace('600000', '6000000000'), 'keyParameters'],
  ['one round', () => sealed.replace('600000', '1'), 'keyParameters'],
])('%s is refused', (_, text, reason) => expect(open(text())).rejects.toMatchObject({ reason }));

test('a file over 100 MB is refused unread', async () => {
  const text = jest.fn();
  services.files.pick.mockResolvedValueOnce({ name: 'film', bytes: 100_000_001, text });
  await expect(pickBackup(services)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(text).not.toHaveBeenCalled();
});
