import type { Khatma } from '../../features/khatma/khatma';
import type { RecordReader, RecordWriter } from '../database/records';
import { KHATMAS } from '../database/tables';

export async function readActiveKhatma(records: RecordReader): Promise<Khatma | null> {
  const [active] = await records.all(KHATMAS, 'WHERE endedOn IS NULL ORDER BY startDate LIMIT 1');
  return active ?? null;
}

/** The latest to end comes first. */
export const readPastKhatmas = (records: RecordReader, limit: number): Promise<Khatma[]> =>
  records.all(KHATMAS, 'WHERE endedOn NOT NULL ORDER BY endedOn DESC, rowid DESC LIMIT ?', [limit]);

/** Stores it, unless that would make two active at once. */
export async function storeKhatma(records: RecordWriter, khatma: Khatma): Promise<void> {
  const active = await readActiveKhatma(records);
  if (khatma.status === 'active' && active && active.id !== khatma.id) return;
  await records.put(KHATMAS, khatma);
}
