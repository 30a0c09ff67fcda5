import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { RecordReader, RecordWriter } from '../services/database/records';
import type { Table } from '../services/database/table';
import { reportFailedSave } from '../store/settingsStore';
import { useServices } from './useServices';

/** Reads user records, and reads them again after any write to one of `tables`. */
export function useRecords<T>(
  key: readonly unknown[],
  tables: Table<unknown>[],
  read: (records: RecordReader) => Promise<T>,
  { keepPrevious = false, paused = false } = {},
): UseQueryResult<T> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['records', ...key],
    queryFn: () => database.read(read),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    subscribed: !paused,
    meta: { tables: tables.map(table => table.name) },
  });
}

/** Gives a function that runs one transaction. If that fails, it says so and gives false. */
export function useWrite() {
  const { database } = useServices();
  return useCallback(
    async (work: (records: RecordWriter) => Promise<unknown>): Promise<boolean> => {
      try {
        await database.write(work);
        return true;
      } catch {
        reportFailedSave();
        return false;
      }
    },
    [database],
  );
}
