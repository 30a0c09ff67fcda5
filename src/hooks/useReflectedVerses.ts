import { REFLECTIONS } from '../services/database/tables/study';
import { readReflectedVerses } from '../services/study/reflectionRecords';
import { useRecords } from './useRecords';

const NONE: ReadonlySet<string> = new Set();

/** The `verseKey` of each verse that has a reflection. It is empty until they are read. */
export const useReflectedVerses = (): ReadonlySet<string> =>
  useRecords(['reflectedVerses'], [REFLECTIONS], readReflectedVerses).data ?? NONE;
