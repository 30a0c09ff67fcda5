import { useIsInFront } from '../../hooks/useIsInFront';
import { useRecords } from '../../hooks/useRecords';
import type { RecordReader } from '../../services/database/records';
import { REFLECTIONS } from '../../services/database/tables';

/** A read that rests while the editor covers its list, since the editor writes at every key. */
export const useReflections = <T>(key: unknown[], read: (records: RecordReader) => Promise<T>) =>
  useRecords(['reflections', ...key], [REFLECTIONS], read, {
    keepPrevious: true,
    paused: !useIsInFront(),
  });
