import { quranQuotation } from '../../content/build/texts/quranQuotation';
import { BOOKS } from '../../src/features/texts';
import { allMatch, type Figure } from '../figure';
import type { HadithClaim, QuranClaim } from './claims';
import { judge, type HadithRecord } from './judge';

const label = ({ citation: { book, volume, number } }: HadithClaim) =>
  `${book} ${volume ? `${volume}/` : ''}${number}`;

/** What a person should read, and no script can pass or fail. */
const listed = (name: string, lines: string[]): Figure => ({
  name,
  value: [lines.length, ...lines].join('\n       '),
  ok: true,
});

export function hadithFigures(claims: HadithClaim[], books: Map<string, HadithRecord[]>): Figure[] {
  const isOutside = ({ citation: { book } }: HadithClaim) =>
    BOOKS.includes(book) && !books.has(book);
  const judged = claims
    .filter(claim => !isOutside(claim))
    .map(claim => ({ ...claim, ...judge(claim, books.get(claim.citation.book) ?? []) }));
  const quoted = judged.filter(claim => claim.arabic !== undefined);
  const found = quoted.flatMap(({ match, ...claim }) => (match ? { ...claim, match } : []));

  type Judged = (typeof judged)[number];
  const noneOf = (name: string, among: Judged[], misses: (claim: Judged) => boolean) =>
    allMatch(
      name,
      among.length,
      among.filter(misses).map(claim => `${label(claim)}: ${claim.detail}`),
    );
  const total = (key: 'vowels' | 'unconfirmed') =>
    found.reduce((sum, { match }) => sum + match[key], 0);

  return [
    noneOf(
      'Hadith citations with an accepted grade, as shown',
      judged,
      ({ fault }) => fault === 'number' || fault === 'grade',
    ),
    noneOf('Hadith quotations found in their records', quoted, ({ match }) => !match),
    noneOf('Hadith quotations vowelled as their records', found, ({ fault }) => fault === 'vowels'),
    {
      name: 'Vowels not checked, as the record has none',
      value: `${total('unconfirmed')} of ${total('vowels')}`,
      ok: true,
    },
    listed(
      'Quotations that pass over words of the record',
      found
        .filter(({ match }) => match.skipped.length > 0)
        .map(claim => `${label(claim)}: ${claim.match.skipped.join(' ')}`),
    ),
    listed('Citations not checked, being outside the six books', [
      ...new Set(claims.filter(isOutside).map(label)),
    ]),
  ];
}

export function quranFigure(claims: QuranClaim[], quran: string[]): Figure {
  const misses = claims.flatMap(({ citation, arabic }) => {
    try {
      quranQuotation(quran, citation);
      return arabic ? `${JSON.stringify(citation)} is retyped, and must only be cited` : [];
    } catch (error) {
      return (error as Error).message;
    }
  });
  return allMatch('Quran citations resolved', claims.length, misses);
}
