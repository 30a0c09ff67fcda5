import { useMemo } from 'react';
import { programOfGuide, type Program } from '../features/dhikr/tasbih';
import { loadGuidedPrograms } from '../services/content/texts';
import { TASBIH_PROGRAMS } from '../services/database/tables';
import { readOwnPrograms } from '../services/records/tasbihRecords';
import { joinReads } from './joinReads';
import { useContent } from './useContent';
import { useLocale } from './useLocale';
import { useRecords } from './useRecords';

export const useOwnPrograms = () => useRecords(['ownPrograms'], [TASBIH_PROGRAMS], readOwnPrograms);

/** The guided tasbih programs, then the user's own. */
export function usePrograms() {
  const { language } = useLocale();
  const guided = useContent(['guidedPrograms'], loadGuidedPrograms);
  const own = useOwnPrograms();
  const programs = useMemo(
    (): Program[] | undefined =>
      own.data && guided.data?.map(guide => programOfGuide(guide, language)).concat(own.data),
    [guided.data, own.data, language],
  );
  return joinReads([guided, own], programs);
}
