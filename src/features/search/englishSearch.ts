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

type Word = ReturnType<typeof readingsOf>;

/** How far above an edition's bit is the one that says that it has the very words. */
const EXACT = 8;

/** For each verse, the editions that hold a reading of every word; and the verses that have any. */
function holding({ postings }: EnglishIndex, words: Word[]) {
  const sizeOf = ({ all }: Word) => all.reduce((sum, at) => sum + postings[at]!.length, 0);
  let editions = new Uint16Array(VERSE_COUNT).fill(0xffff);
  let verses: number[] = [];
  for (const { all, exact } of [...words].sort((a, b) => sizeOf(a) - sizeOf(b))) {
    const soFar = editions;
    editions = new Uint16Array(VERSE_COUNT);
    verses = [];
    for (const entry of all) {
      const posting = postings[entry]!;
      const copies = entry === exact ? (1 << EXACT) + 1 : 1;
      for (let at = 0, verse = 0, end = posting.length; at < end; at += 2) {
        verse += posting.charCodeAt(at) - POSTING_BASE;
        const bits =
          soFar[verse] && soFar[verse]! & ((posting.charCodeAt(at + 1) - POSTING_BASE) * copies);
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
  const { editions, verses } = holding(index, words);
  const sources = words.map(word => word.source);
  const phrase = new RegExp(`\\b${sources.join('[^a-z]+')}\\b`, 'i');
  const asTyped = ` ${typed.join(' ')} `;
  const hasPhrase = (text: string) => text.includes(asTyped) || phrase.test(text);
  const first = TRANSLATIONS.indexOf(chosen);
  const order = [first, ...TRANSLATIONS.map((_, at) => at).filter(at => at !== first)];

  const [together, apart] = [createRanking(), createRanking()];
  const shownIn = new Uint8Array(VERSE_COUNT);
  for (const verse of new Uint16Array(verses).sort()) {
    const held = editions[verse]!;
    let best = Infinity;
    for (let at = 0; at < order.length && best > 1; at++) {
      const edition = order[at]!;
      if (!(held & (1 << edition))) continue;
      let rank = (held & (1 << (edition + EXACT)) ? 0 : 2) + (at === 0 ? 0 : 1);
      if (rank >= best) continue;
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
