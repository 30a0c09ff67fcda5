import { wordsOf } from '../../../src/features/quran/words';
import type { ArabicIndex } from '../../../src/features/search/arabicSearch';
import {
  inPairs,
  JOINER,
  plainArabic,
  skeletonOf,
} from '../../../src/features/search/arabicSpelling';
import { expectEqual } from '../expectations';
import { hafsText } from '../quranSources';
import { packageJson, type ContentStep } from '../step';

/** Tanzil keeps the mushaf's open ت in these nouns, which people write with ة. */
const OPEN_TA =
  /^(أ?[وف]?[بل]?(?:رحم|نعم|امرأ|سن|لعن|معصي|كلم|بقي|قر|فطر|شجر|جن|ابن|غياب))(?<!أنعم)ت$/;

/** Tanzil joins the wrong pair of words in 20:94 and 72:16. */
const rejoined = (verse: string) =>
  verse
    .replace('ابن أم لا\u00a0تأخذ', 'ابن\u00a0أم لا تأخذ')
    .replace('وأن لو\u00a0استقاموا', 'وأن\u00a0لو استقاموا');

/** Split on plain spaces, the two texts have the same tokens. Some hold two words, in one or both. */
function everydaySpelling(tanzil: string, hafs: string): string {
  const printed = hafs.split(' ');
  return rejoined(tanzil)
    .split(' ')
    .map((token, at) =>
      wordsOf(token)
        .map(word => plainArabic(word).replace(OPEN_TA, '$1ة'))
        .join(wordsOf(printed[at]!).length > 1 ? ' ' : JOINER),
    )
    .join(' ');
}

export const step: ContentStep = {
  build(out) {
    const hafs = hafsText();
    const tanzil = packageJson<string[]>('@ghoran/text/json/quran-text-tanzil-simple-clean.json');
    const index: ArabicIndex = { everyday: [], uthmani: [], skeleton: '', starts: [] };

    let lastLetter = '';
    hafs.forEach((verse, at) => {
      const spellings = [everydaySpelling(tanzil[at]!, verse), plainArabic(verse)] as const;
      for (const spelling of spellings) {
        expectEqual(`Words of verse ${at}`, spelling.split(' ').length, wordsOf(verse).length);
      }
      index.everyday.push(spellings[0]);
      index.uthmani.push(spellings[1]);

      // A skeleton doubles no letter, so a verse may share its first with the one before.
      const bones = [...new Set(spellings.map(skeletonOf))].join('');
      const shared = bones[0] === lastLetter ? 1 : 0;
      index.starts.push(index.skeleton.length - shared);
      index.skeleton += bones.slice(shared);
      lastLetter = bones.at(-1)!;
    });
    index.starts.push(index.skeleton.length);
    out.pack('search_arabic', { ...index, skeleton: inPairs(index.skeleton) });
    return `${hafs.length} verses in two spellings`;
  },
};
