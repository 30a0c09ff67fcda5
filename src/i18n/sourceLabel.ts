import {
  citesQuran,
  type Citation,
  type HadithCitation,
  type QuranCitation,
} from '../features/texts';
import type { Locale } from './locale';

type Wording = Pick<Locale, 't' | 'format'>;

function quranLabel({ t, format }: Wording, citation: QuranCitation): string {
  const { surah, ayah, toAyah, fromWord, toWord } = citation;
  const first = t('sources.surah', { name: format.verse({ surah, ayah }) });
  const verses = toAyah ? t('sources.verses', { first, last: toAyah }) : first;
  return fromWord || toWord ? t('sources.partOf', { verses }) : verses;
}

function hadithLabel({ t }: Wording, { book, number, grade }: HadithCitation): string {
  const hadith = t('sources.hadith', { book: t(`sources.books.${book}`), number });
  return grade ? t('sources.graded', { hadith, grade: t(`sources.grades.${grade}`) }) : hadith;
}

/** Citations on one line: book, number, grade and grader, or surah and ayah. */
export const sourceLabel = (locale: Wording, ...citations: Citation[]): string =>
  citations
    .map(cited => (citesQuran(cited) ? quranLabel(locale, cited) : hadithLabel(locale, cited)))
    .join(locale.t('sources.separator'));
