import { reciterOrDefault } from '../features/audio/catalogue';
import { loadReciters } from '../services/content/audioCatalogues';
import { useSetting } from '../store/settingsStore';
import { useContent } from './useContent';

/** The catalogue's query, and the user's reciter once it has been read. */
export function useReciters() {
  const query = useContent(['reciters'], loadReciters);
  const id = useSetting('reciterId');
  return { query, chosen: query.data && reciterOrDefault(query.data, id) };
}
