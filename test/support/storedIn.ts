import { INITIAL_SETTINGS } from '../../src/features/settings';
import { takeSnapshot } from '../../src/services/backup/snapshot';
import { readSettings } from '../../src/services/settingsStorage';

/** Every setting and record, read from storage itself. */
export async function storedIn({ database, keyValue }) {
  const { stored, damaged } = await readSettings(keyValue);
  expect(damaged).toEqual([]);
  return takeSnapshot(database, { ...INITIAL_SETTINGS, ...stored });
}
