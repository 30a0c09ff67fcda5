import { useMemo } from 'react';
import { LONGEST_QUERY } from '../../features/search/hits';
import { findPlaces } from '../../features/search/places';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { loadVerseSearch } from '../../services/content/quranSearch';
import { useSetting } from '../../store/settingsStore';
import { folded, scriptOf } from '../../utils/text';

/** The packs of the app's language open with the screen, so that the first letters need not wait. */
export function useSearch(query: string) {
  const appLanguage = useLocale().language;
  const language = scriptOf(query) ?? appLanguage;
  const edition = useSetting('translationEdition');
  const engine = useContent(['verseSearch', language], content =>
    loadVerseSearch(content, language),
  );
  const search = engine.data;

  const outcome = useMemo(() => {
    if (query.length > LONGEST_QUERY) return { kind: 'refused', places: [] } as const;
    const { places, miss } = findPlaces(query);
    const text = folded(query);
    if (miss || (places.length > 0 && /\d/.test(text)))
      return { kind: 'reference', places, miss } as const;
    if (text.length < 2) return { kind: 'unfinished', places } as const;
    const hits = search?.(query, edition);
    // A name that was understood needs no guesses at what else it might be.
    const isNoise = places.length > 0 && hits?.isApproximate;
    return { kind: 'words', places, hits: isNoise ? undefined : hits } as const;
  }, [query, search, edition]);

  return { ...outcome, engine };
}
