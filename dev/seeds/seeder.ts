import type { Day } from '../../src/features/time';
import type { RecordWriter } from '../../src/services/database/records';

/** Writes what a steady user would have stored over the `days` days before `today`. */
export type Seeder = (records: RecordWriter, span: { today: Day; days: number }) => Promise<void>;
