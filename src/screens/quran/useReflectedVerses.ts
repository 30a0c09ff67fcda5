import { useMemo } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { REFLECTIONS } from '../../services/database/tables';
import { readReflectedVerses } from '../../services/records/reflectionRecords';

/** The `verseKey` of each verse that has a reflection. It is empty until they are read. */
export function useReflectedVerses(): ReadonlySet<string> {
  const { data } = useRecords(['reflectedVerses'], [REFLECTIONS], readReflectedVerses);
  return useMemo(() => new Set(data), [data]);
}
