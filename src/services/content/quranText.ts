import { TRANSLATIONS, type Translation } from '../../features/quran';
import { packReader, type ContentSource } from './contentSource';

/** The 6,236 verses in the Hafs script, by `verseIndex`. Never normalise them. */
export const loadQuranText = packReader<string[]>('quran');

const translationReaders = new Map(
  TRANSLATIONS.map(edition => [edition, packReader<string[]>(`translation_${edition}`)]),
);

export const loadTranslation = (content: ContentSource, edition: Translation) =>
  translationReaders.get(edition)!(content);
