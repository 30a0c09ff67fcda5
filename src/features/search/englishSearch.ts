import { TRANSLATIONS, VERSE_COUNT, type Translation } from '../quran';
import { englishWordsOf, readingsOf } from './englishWords';
import { createRanking, type Hits, type Span } from './hits';

export type EnglishIndex = {
  /** Every word of the translations, folded and sorted. */
  vocabulary: string[];
  /**
   * For each word, two characters a verse: how far it is past the last one, and a bit for each
   * edition that has the word there. Both are counted from `POSTING_BASE`.
   */
  postings: string[];
};

/** Past the control characters and the quotation mark, which JSON would spell out. */
export const POSTING_BASE = 35;

export type EnglishHits = Hits & {
  /** The edition in which a hit matches best, and where. */
  passageOf: (verse: number) => { edition: Translation; text: string; spans: Span[] };
};

/** For each verse, the editions that hold one entry of every list; and the verses that have any. */
function holding({ postings }: EnglishIndex, lists: number[][]) {
  const sizeOf = (entries: number[]) => entries.reduce((sum, at) => sum + postings[at]!.length, 0);
  let editions = new Uint8Array(VERSE_COUNT).fill(0xff);
  let verses: number[] = [];
  for (const entries of [...lists].sort((a, b) => sizeOf(a) - sizeOf(b))) {
    const soFar = editions;
    editions = new Uint8Array(VERSE_COUNT);
    verses = [];
    for (const entry of entries) {
      const posting = postings[entry]!;
      for (let at = 0, verse = 0, end = posting.length; at < end; at += 2) {
        verse += posting.charCodeAt(at) - POSTING_BASE;
        const bits = soFar[verse] && soFar[verse]! & (posting.charCodeAt(at + 1) - POSTING_BASE);
        if (!bits) continue;
        if (!editions[verse]) verses.push(verse);
        editions[verse]! |= bits;
      }
    }
    if (verses.length === 0) break;
  }
  return { editions, verses };
}

const APART = 4;
const SHORT_VERSE = 100;
const LONG_VERSE = 250;

/** Searches all five translations. It ranks by the very words, then `chosen`, then shortness. */
export function searchEnglish(
  index: EnglishIndex,
  texts: string[][],
  query: string,
  chosen: Translation,
): EnglishHits {
  const typed = englishWordsOf(query);
  const words = typed.map((word, at) =>
    readingsOf(index.vocabulary, word, at === typed.length - 1),
  );
  const listsOf = (kind: 'all' | 'exact') => words.map(word => word[kind]);
  const any = holding(index, listsOf('all'));
  const exact = holding(index, listsOf('exact')).editions;
  const sources = words.map(word => word.source);
  const phrase = new RegExp(`\\b${sources.join('[^a-z]+')}\\b`, 'i');
  const asTyped = ` ${typed.join(' ')} `;
  const hasPhrase = (text: string) => text.includes(asTyped) || phrase.test(text);
  const first = TRANSLATIONS.indexOf(chosen);
  const order = [first, ...TRANSLATIONS.map((_, at) => at).filter(at => at !== first)];

  const [together, apart] = [createRanking(), createRanking()];
  const shownIn = new Uint8Array(VERSE_COUNT);
  for (const verse of new Uint16Array(any.verses).sort()) {
    let best = Infinity;
    for (let at = 0; at < order.length && best > 1; at++) {
      const edition = order[at]!;
      let rank = (exact[verse]! & (1 << edition) ? 0 : 2) + (at === 0 ? 0 : 1);
      if (rank >= best || !(any.editions[verse]! & (1 << edition))) continue;
      if (words.length > 1 && !hasPhrase(texts[edition]![verse]!)) rank += APART;
      if (rank >= best) continue;
      best = rank;
      shownIn[verse] = edition;
    }
    const { length } = texts[first]![verse]!;
    const size = length < SHORT_VERSE ? 0 : length < LONG_VERSE ? 1 : 2;
    (best < APART ? together : apart).add(verse, best * 3 + size);
  }

  return {
    together: together.list(),
    apart: apart.list(),
    isApproximate: words.some(word => word.isGuess),
    passageOf(verse) {
      const text = texts[shownIn[verse]!]![verse]!;
      const source = phrase.test(text) ? phrase.source : `\\b(?:${sources.join('|')})\\b`;
      const spans = [...text.matchAll(new RegExp(source, 'gi'))].map((match): Span => [
        match.index,
        match.index + match[0].length,
      ]);
      return { edition: TRANSLATIONS[shownIn[verse]!]!, text, spans };
    },
  };
}
