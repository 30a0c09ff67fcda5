import { TWO_SAHIHS, type HadithCitation } from '../../src/features/texts';
import type { HadithClaim } from './claims';
import { findWording, type Match } from './wording';

export type HadithRecord = {
  number: number | string;
  arabic: string;
  grades: { by: string; grade: string }[];
};

type Fault = 'number' | 'grade' | 'wording' | 'vowels';

type Verdict = { fault?: Fault; detail?: string; match?: Match };

/** A grade that is not here, such as one for a Companion's own saying, matches none of ours. */
const GRADE_OF: Record<string, HadithCitation['grade']> = {
  Sahih: 'sahih',
  'Sahih Hadith': 'sahih',
  'Sahih Mutawatir': 'sahih',
  'Hasan Sahih': 'hasan-sahih',
  Hasan: 'hasan',
  'Sahih Isnaad': 'sahih-isnad',
  'Hasan Isnaad': 'hasan-isnad',
  Daif: 'daif',
};

const albaniOn = ({ grades }: HadithRecord) =>
  grades.find(({ by }) => by === 'Al-Albani')?.grade ?? 'ungraded';

function showsGradeOf({ book, grade }: HadithCitation, record: HadithRecord): boolean {
  if (TWO_SAHIHS.some(sahih => sahih === book)) return !grade;
  return grade !== undefined && grade === GRADE_OF[albaniOn(record)];
}

/** Holds a claim against its book. Records can share a number: one must bear out all of it. */
export function judge(
  { citation, arabic }: HadithClaim,
  book: HadithRecord[],
  { mayBeWeak = false } = {},
): Verdict {
  const numbered = book.filter(record => String(record.number) === String(citation.number));
  if (numbered.length === 0) return { fault: 'number', detail: 'no such record' };

  const graded = numbered.filter(record => showsGradeOf(citation, record));
  if (graded.length === 0 || (citation.grade === 'daif' && !mayBeWeak)) {
    const detail = `shown as ${citation.grade ?? 'ungraded'}, recorded as ${numbered.map(albaniOn).join(' or ')}`;
    return { fault: 'grade', detail };
  }
  if (arabic === undefined) return {};

  const match = findWording(
    arabic,
    graded.map(record => record.arabic),
  );
  if (!match) return { fault: 'wording', detail: arabic };
  if (match.wrongVowels.length === 0) return { match };
  return { fault: 'vowels', detail: [...new Set(match.wrongVowels)].join(', '), match };
}
