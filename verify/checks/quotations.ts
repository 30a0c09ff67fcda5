import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { hafsText } from '../../content/build/quranSources';
import { readAuthored } from '../../content/build/texts/authored';
import { quranQuotation } from '../../content/build/texts/quranQuotation';
import { inProject } from '../../scripts/project';
import { SIX_BOOKS, type QuranCitation } from '../../src/features/texts';
import { allMatch, type Check, type Figure } from '../figure';
import { claimsIn, type HadithClaim } from '../quotations/claims';
import { judge, type Fault, type HadithRecord } from '../quotations/judge';

type Books = Map<string, HadithRecord[]>;

const readBook = (file: string) =>
  gunzipSync(readFileSync(file))
    .toString()
    .trim()
    .split('\n')
    .map(line => JSON.parse(line) as HadithRecord);

const contentFiles = () =>
  readdirSync(inProject('content'), { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.json'))
    .map((file): unknown => JSON.parse(readFileSync(inProject('content', file), 'utf8')));

const label = ({ citation: { book, volume, number } }: HadithClaim) =>
  `${book} ${volume ? `${volume}/` : ''}${number}`;

/** What a person should read, and no script can pass or fail. */
const listed = (name: string, lines: string[]): Figure => ({
  name,
  value: [lines.length, ...lines].join('\n       '),
  ok: true,
});

function hadithFigures(claims: HadithClaim[], books: Books): Figure[] {
  const judged = claims.flatMap(claim => {
    const book = books.get(claim.citation.book);
    return book ? { ...claim, ...judge(claim, book) } : [];
  });
  const quoted = judged.filter(claim => claim.arabic !== undefined);
  const matches = judged.flatMap(({ match }) => match ?? []);
  const total = (key: 'vowels' | 'unconfirmed') =>
    matches.reduce((sum, match) => sum + match[key], 0);
  const faults = (...kinds: Fault[]) =>
    judged
      .filter(({ fault }) => fault && kinds.includes(fault))
      .map(claim => `${label(claim)}: ${claim.detail}`);

  return [
    allMatch(
      'Hadith citations with an accepted grade, as shown',
      judged.length,
      faults('number', 'grade'),
    ),
    allMatch(
      'Hadith quotations found in their records',
      quoted.length,
      quoted.filter(({ match }) => !match).map(claim => `${label(claim)}: ${claim.detail}`),
    ),
    allMatch('Hadith quotations vowelled as their records', matches.length, faults('vowels')),
    {
      name: 'Vowels not checked, as the record has none',
      value: `${total('unconfirmed')} of ${total('vowels')}`,
      ok: true,
    },
    listed(
      'Quotations that pass over words of the record',
      quoted.flatMap(claim =>
        claim.match?.skipped.length ? `${label(claim)}: ${claim.match.skipped.join(' ')}` : [],
      ),
    ),
    listed('Citations not checked, being outside the six books', [
      ...new Set(claims.filter(({ citation }) => !books.has(citation.book)).map(label)),
    ]),
  ];
}

function quranFigure(citations: QuranCitation[]): Figure {
  const quran = hafsText();
  const misses = citations.flatMap(citation => {
    try {
      quranQuotation(quran, citation);
      return [];
    } catch (error) {
      return (error as Error).message;
    }
  });
  return allMatch('Quran citations resolved', citations.length, misses);
}

/** The Names are one quotation: the whole list, in its order, from the one weak source shown. */
function namesFigure(books: Books): Figure {
  const { names, source } = readAuthored().names;
  const arabic = names.map(name => name.arabic).join('، ');
  const { detail } = judge({ citation: source, arabic }, books.get(source.book)!, {
    mayBeWeak: true,
  });
  return {
    name: 'Names as the traditional list has them',
    value: detail ?? `${names.length}`,
    ok: !detail,
  };
}

export const check: Check = reference => {
  const books: Books = new Map(
    SIX_BOOKS.map(book => [book, readBook(`${reference}/hadith/${book}.jsonl.gz`)]),
  );
  const { hadith, quran } = claimsIn(contentFiles());
  const namesList = label({ citation: readAuthored().names.source });
  const admitsWeakList = (claim: HadithClaim) =>
    label(claim) === namesList && claim.citation.grade === 'daif' && !claim.arabic;
  return [
    ...hadithFigures(
      hadith.filter(claim => !admitsWeakList(claim)),
      books,
    ),
    namesFigure(books),
    quranFigure(quran),
  ];
};
