import { surahOf } from '../../features/quran';
import type { Locale } from '../../i18n/locale';

/** A surah's length, after what its name means or, in Arabic, where it was revealed. */
export function surahFacts(surah: number, { t, format, language }: Locale): string {
  const { meaning, meccan, verses } = surahOf(surah);
  const lead = language === 'en' ? meaning : t(meccan ? 'reader.meccan' : 'reader.medinan');
  return format.facts(lead, t('common.verses', { count: verses }));
}
