import { useContent } from '../../../hooks/useContent';
import { useServices } from '../../../hooks/useServices';
import { loadReciters, loadTalks } from '../../../services/content/audioCatalogues';
import { openDownloads } from '../../../store/audio/downloadsStore';

/** What can be downloaded. Once it is read, so is the list of what has been. */
export function useLibrary() {
  const services = useServices();
  return useContent(['audio library'], async content => {
    const [reciters, talks] = await Promise.all([
      loadReciters(content),
      loadTalks(content),
      openDownloads(services),
    ]);
    return { reciters, talks };
  });
}
