import { TRANSLATIONS, type Translation } from '../../features/quran';
import {
  searchArabic,
  type ArabicHits,
  type ArabicIndex,
} from '../../features/search/arabicSearch';
import {
  searchEnglish,
  type EnglishHits,
  type EnglishIndex,
} from '../../features/search/englishSearch';
import type { Language } from '../../features/values';
import { packReader, type ContentSource } from './contentSource';
import { loadTranslation } from './quranText';

export type VerseHits = ArabicHits | EnglishHits;

type VerseSearch = (query: string, chosen: Translation) => VerseHits;

const loadArabicIndex = packReader<ArabicIndex>('search_arabic');
const loadEnglishIndex = packReader<EnglishIndex>('search_english');

/** Opens only the packs that queries in `language` need. */
export async function loadVerseSearch(
  content: ContentSource,
  language: Language,
): Promise<VerseSearch> {
  if (language === 'ar') {
    const index = await loadArabicIndex(content);
    return query => searchArabic(index, query);
  }
  const [index, ...texts] = await Promise.all([
    loadEnglishIndex(content),
    ...TRANSLATIONS.map(edition => loadTranslation(content, edition)),
  ]);
  return (query, chosen) => searchEnglish(index, texts, query, chosen);
}
