import type {
  AzkarSet,
  DivineNames,
  DuaCollection,
  GuidedProgram,
  Remembrance,
  WirdTemplate,
} from '../../features/texts';
import { packReader, type ContentSource } from './contentSource';

export const loadAzkarSets = packReader<AzkarSet[]>('azkar');

export const loadDuas = packReader<DuaCollection>('duas');

export const loadDivineNames = packReader<DivineNames>('names');

export const loadGuidedPrograms = packReader<GuidedProgram[]>('tasbih_programs');

export const loadWirdTemplates = packReader<WirdTemplate[]>('wird_templates');

/** Any du'a or dhikr, or null for an unknown id. A pack is opened only if the last one lacks it. */
export async function loadRemembrance(
  content: ContentSource,
  id: string,
): Promise<Remembrance | null> {
  const among = (texts: Remembrance[]) => texts.find(text => text.id === id);
  return (
    among((await loadDuas(content)).duas) ??
    among((await loadAzkarSets(content)).flatMap(set => set.items)) ??
    among((await loadGuidedPrograms(content)).flatMap(program => program.steps)) ??
    null
  );
}
