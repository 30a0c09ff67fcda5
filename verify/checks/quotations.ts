import { readdirSync, readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { hafsText } from '../../content/build/quranSources';
import { readAuthored } from '../../content/build/texts/authored';
import { inProject } from '../../scripts/project';
import { SIX_BOOKS } from '../../src/features/texts';
import type { Check } from '../figure';
import { claimsIn } from '../quotations/claims';
import { hadithFigures, quranFigure } from '../quotations/figures';
import { judge, type HadithRecord } from '../quotations/judge';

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

export const check: Check = reference => {
  const books = new Map(
    SIX_BOOKS.map((book: string) => [book, readBook(`${reference}/hadith/${book}.jsonl.gz`)]),
  );
  const { hadith, quran } = claimsIn(contentFiles());

  // The list of the Names is the one weak source allowed. It is checked as one long quotation.
  const { names, source } = readAuthored().names;
  const list = { citation: source, arabic: names.map(name => name.arabic).join('، ') };
  const { detail } = judge(list, books.get(source.book)!, { mayBeWeak: true });
  const others = hadith.filter(
    ({ citation, arabic }) => arabic || !isDeepStrictEqual(citation, source),
  );

  return [
    ...hadithFigures(others, books),
    {
      name: 'Names as the traditional list has them',
      value: detail ?? `${names.length}`,
      ok: !detail,
    },
    quranFigure(quran, hafsText()),
  ];
};
