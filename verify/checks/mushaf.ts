import { builtContent } from '../../content/build/generated';
import { setPage } from '../../src/features/mushaf';
import { PAGES, verseAt, verseKey } from '../../src/features/quran';
import { loadScript } from '../../src/services/content/script';
import { range } from '../../src/utils/numbers';
import { allMatch, readTsv, type Check } from '../figure';

export const check: Check = async reference => {
  const script = await loadScript(builtContent());
  const expected = readTsv(`${reference}/mushaf-line-starts.tsv`).slice(1).map(String);
  const found = range(1, PAGES.count).flatMap(page =>
    setPage(script, page, 400, 700).flatMap(({ tokens }) => {
      const first = tokens.find(token => token.word > 0);
      return first ? [String([page, verseKey(verseAt(first.verse)), first.word])] : [];
    }),
  );
  const lines = range(0, Math.max(expected.length, found.length) - 1);
  const misses = lines
    .filter(at => found[at] !== expected[at])
    .map(at => `${found[at]}, not ${expected[at]}`);
  return [allMatch('Mushaf line starts', lines.length, misses)];
};
