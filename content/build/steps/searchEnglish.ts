import { TRANSLATIONS, VERSE_COUNT } from '../../../src/features/quran';
import { POSTING_BASE, type EnglishIndex } from '../../../src/features/search/englishSearch';
import { englishWordsOf } from '../../../src/features/search/englishWords';
import { translationText } from '../quranSources';
import type { ContentStep } from '../step';

function postingOf(editionsByVerse: Map<number, number>): string {
  let posting = '';
  let last = 0;
  for (const [verse, editions] of editionsByVerse) {
    posting += String.fromCharCode(POSTING_BASE + verse - last, POSTING_BASE + editions);
    last = verse;
  }
  return posting;
}

export const step: ContentStep = {
  build(out) {
    const texts = TRANSLATIONS.map(edition => translationText(edition));
    const places = new Map<string, Map<number, number>>();
    for (let verse = 0; verse < VERSE_COUNT; verse++) {
      texts.forEach((text, edition) => {
        for (const word of englishWordsOf(text[verse]!)) {
          const verses = places.get(word) ?? new Map<number, number>();
          places.set(word, verses.set(verse, (verses.get(verse) ?? 0) | (1 << edition)));
        }
      });
    }
    const vocabulary = [...places.keys()].sort();
    const postings = vocabulary.map(word => postingOf(places.get(word)!));
    out.pack('search_english', { vocabulary, postings } satisfies EnglishIndex);
    return `${vocabulary.length} words of ${texts.length} translations`;
  },
};
