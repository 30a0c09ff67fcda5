import { surahOf, type VerseRange } from '../../features/quran';
import type { Locale } from '../locale';

/** Whole surahs go by their names alone. */
export function versesLabel({ t, format }: Locale, { from, to }: VerseRange): string {
  if (from.ayah === 1 && to.ayah === surahOf(to.surah).verses) {
    const names = { first: format.surah(from.surah), last: format.surah(to.surah) };
    return from.surah === to.surah ? names.first : t('khatma.range.verses', names);
  }
  const first = format.verse(from);
  if (from.surah !== to.surah) return t('khatma.range.verses', { first, last: format.verse(to) });
  return from.ayah === to.ayah ? first : `${first}–${format.digits(to.ayah)}`;
}

export const pagesLabel = ({ t }: Locale, first: number, last: number): string =>
  first === last ? t('common.page', { page: first }) : t('khatma.range.pages', { first, last });
