import { lastAtOrBelow, range } from '../../utils/numbers';
import { arabicPattern, NO_MATCH, type ArabicPattern } from './arabicPattern';
import { inPairs, plainArabic, skeletonOf } from './arabicSpelling';
import { createRanking, type Hits, type Span } from './hits';

export type ArabicIndex = {
  /** Each verse in two spellings, with a space wherever the mushaf starts a word. */
  everyday: string[];
  uthmani: string[];
  /** The skeletons of all verses, run together `inPairs`, and where each starts. One more ends it. */
  skeleton: string;
  starts: number[];
};

export type ArabicHits = Hits & {
  /** The matched words of a hit, counted from 0 as `wordsOf` counts them. */
  wordsIn: (verse: number) => number[];
};

/** What is copied with a verse: its number or its source, in brackets. */
const CITATION = /[[(][^[\]()\d٠-٩]{0,24}[\d٠-٩][^[\]()]{0,12}[\])]/g;

/** Text with marks was pasted, and may be in either spelling. */
const MARKS = /\p{M}|ٱ/u;

type Spelling = 'everyday' | 'either' | 'loose';

/** The verses in which a text with this skeleton could start. Only they meet the slower pattern. */
function candidates({ skeleton, starts }: ArabicIndex, bones: string): number[] {
  const sought = inPairs(bones);
  if (!sought) return range(0, starts.length - 2);
  const verses = [];
  let verse = 0;
  for (let at = skeleton.indexOf(sought); at >= 0; at = skeleton.indexOf(sought, starts[++verse])) {
    while (starts[verse + 32]! <= at) verse += 32;
    while (starts[verse + 1]! <= at) verse++;
    verses.push(verse);
  }
  return verses;
}

function wordsAt(text: string, pattern: ArabicPattern): number[] {
  const spans: Span[] = [];
  pattern(text, spans);
  const wordAt = (position: number) => text.slice(0, position).split(' ').length - 1;
  return spans.flatMap(([start, end]) => range(wordAt(start), wordAt(end)));
}

/** The verses that could hold every one of these words. */
function candidatesForAll(index: ArabicIndex, words: string[]): number[] {
  const { skeleton, starts } = index;
  const [longest, ...others] = words.map(skeletonOf).sort((a, b) => b.length - a.length);
  return others
    .map(inPairs)
    .filter(Boolean)
    .reduce(
      (verses, pairs) =>
        verses.filter(at => skeleton.slice(starts[at], starts[at + 1]! + 1).includes(pairs)),
      candidates(index, longest!),
    );
}

function withinVerses(index: ArabicIndex, plain: string, spelling: Spelling): ArabicHits {
  const { everyday, uthmani } = index;
  const isLoose = spelling === 'loose';
  const rankIn = (verse: number, pattern: ArabicPattern) => {
    const rank = pattern(everyday[verse]!);
    return rank < NO_MATCH || spelling === 'everyday' ? rank : pattern(uthmani[verse]!);
  };

  const phrase = arabicPattern(plain, isLoose);
  const ranking = createRanking();
  const isTogether = new Uint8Array(everyday.length);
  candidates(index, skeletonOf(plain)).forEach(verse => {
    const rank = rankIn(verse, phrase);
    if (rank === NO_MATCH) return;
    ranking.add(verse, rank);
    isTogether[verse] = 1;
  });

  const words = [...new Set(plain.split(' '))].filter(
    word => word.length > 1 && (!isLoose || skeletonOf(word)),
  );
  const patterns = words.map(word => arabicPattern(word, isLoose));
  // The word that one verse lacks is the likeliest to be missing from the next, so it is tried first.
  let rarest = 0;
  const apart = (words.length > 1 ? candidatesForAll(index, words) : []).filter(verse => {
    for (let left = patterns.length; left > 0; left--, rarest = (rarest + 1) % patterns.length) {
      if (isTogether[verse] || rankIn(verse, patterns[rarest]!) === NO_MATCH) return false;
    }
    return true;
  });

  return {
    together: ranking.list(),
    apart,
    isApproximate: isLoose,
    wordsIn(verse) {
      const found = (isTogether[verse] ? [phrase] : patterns).flatMap(pattern =>
        [everyday, uthmani].flatMap(text => wordsAt(text[verse]!, pattern)),
      );
      return [...new Set(found)].sort((a, b) => a - b);
    },
  };
}

/** A passage that runs over the end of a verse. Each verse that it touches is a hit. */
function acrossVerses(index: ArabicIndex, plain: string): ArabicHits {
  const pattern = arabicPattern(plain, true);
  const bones = skeletonOf(plain);
  const marked = new Map<number, number[]>();

  for (const first of candidates(index, bones)) {
    const last = lastAtOrBelow(index.starts, index.starts[first + 1]! + bones.length);
    for (const spelling of [index.everyday, index.uthmani]) {
      const verses = spelling.slice(first, last + 1);
      let words = wordsAt(verses.join(' '), pattern);
      verses.forEach((text, at) => {
        const count = text.split(' ').length;
        const own = words.filter(word => word >= 0 && word < count);
        if (own.length > 0) marked.set(first + at, own);
        words = words.map(word => word - count);
      });
    }
  }
  const wordsIn = (verse: number) => marked.get(verse) ?? [];
  return { together: [...marked.keys()], apart: [], isApproximate: false, wordsIn };
}

/** Tries the spelling as typed, then looser ones, and gives the first that finds the phrase. */
export function searchArabic(index: ArabicIndex, query: string): ArabicHits {
  const plain = plainArabic(query.replace(CITATION, ' '));
  if (!plain) return { together: [], apart: [], isApproximate: false, wordsIn: () => [] };
  const isPasted = MARKS.test(query);
  const close = withinVerses(index, plain, isPasted ? 'either' : 'everyday');
  if (close.together.length > 0 || plain.length < 3 || !skeletonOf(plain)) return close;
  const loose = withinVerses(index, plain, 'loose');
  if (loose.together.length > 0) return { ...loose, isApproximate: !isPasted };
  const across = plain.includes(' ') && acrossVerses(index, plain);
  const scattered = close.apart.length > 0 ? close : loose;
  if (!across || across.together.length === 0) return scattered;
  return {
    ...across,
    apart: close.apart.filter(verse => !across.together.includes(verse)),
    wordsIn: verse => (across.together.includes(verse) ? across : close).wordsIn(verse),
  };
}
