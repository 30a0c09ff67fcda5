import {
  citesQuran,
  type Citation,
  type HadithCitation,
  type QuranCitation,
} from '../../features/texts';
import type { Locale } from '../locale';

type Wording = Pick<Locale, 't' | 'format'>;

function quranLabel({ t, format }: Wording, citation: QuranCitation): string {
  const { surah, ayah, toAyah, fromWord, toWord } = citation;
  const first = t('common.surah', { name: format.verse({ surah, ayah }) });
  const verses = toAyah ? t('sources.verses', { first, last: toAyah }) : first;
  return fromWord || toWord ? t('sources.partOf', { verses }) : verses;
}

function hadithLabel({ t }: Wording, { book, number, volume, grade }: HadithCitation): string {
  const place = { book: t(`sources.books.${book}`), number };
  const hadith = volume ? t('sources.page', { ...place, volume }) : t('sources.hadith', place);
  return grade ? t('sources.graded', { hadith, grade: t(`sources.grades.${grade}`) }) : hadith;
}

/** Citations on one line: book, number, grade and grader, or surah and ayah. */
export const sourceLabel = (locale: Wording, ...citations: Citation[]): string =>
  citations
    .map(cited => (citesQuran(cited) ? quranLabel(locale, cited) : hadithLabel(locale, cited)))
    .join(locale.t('sources.separator'));
