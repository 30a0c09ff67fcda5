import { DAGGER_ALEF, JOINER } from './arabicSpelling';
import type { Span } from './hits';

const ALEFS = `اأإآ${DAGGER_ALEF}`;
const GAP = `[ ${JOINER}]`;
const HAMZA = '[ءئؤأ]';

/** What a typed letter may be in the text. */
const ANYWHERE: Record<string, string> = {
  ...Object.fromEntries([...ALEFS].map(alef => [alef, `[${ALEFS}]`])),
  ءا: `(?:آ|${HAMZA}ا)`,
  مئ: `م(?:ائ|${HAMZA})`,
  ء: HAMZA,
  ئ: HAMZA,
  ؤ: HAMZA,
  و: '[وؤ]و?',
  ي: '[يىئ]',
  ى: '[يى]',
};
const AT_WORD_END: Record<string, string> = {
  ...ANYWHERE,
  ئ: '(?:ئ|ي?ء)',
  ة: `(?:ة|ه(?=${GAP}|$))`,
  ه: '[هة]',
  ت: '[تة]',
};

const JOINED_YA = /(?:^| )و?يا(?=\S)/g;

function closeSpelling(word: string): string {
  const letters = word.replace(/و+/g, 'و').match(/ءا|مئ|./g)!;
  const last = letters.pop()!;
  return letters.map(letter => ANYWHERE[letter] ?? letter).join('') + (AT_WORD_END[last] ?? last);
}

const SILENT = `${ALEFS}ءئؤ`;
const LOOSELY: Record<string, string> = {
  و: '[وؤ]',
  ي: '[يىئ]',
  ى: '[يىا]',
  ة: '[ةهت]',
  ه: '[هة]',
  ت: '[تة]',
};
const SILENT_RUN = new RegExp(`^[${SILENT}]`);
const RUNS = new RegExp(`[${SILENT}][${SILENT} ]*|([^ ])\\1*`, 'g');

/** Alefs, hamzas and spaces may be added or left out, and a letter may be doubled or not. */
function looseSpelling(plain: string): string {
  // A phrase that is typed by ear lengthens last vowels: ربي اغفر for رب اغفر.
  const heard = plain.includes(' ') ? plain.replace(/(\S\S)[ويى](?= |$)/g, '$1ء') : plain;
  const parts = heard.match(RUNS)!.map((run, at) => {
    if (SILENT_RUN.test(run))
      return at === 0 ? '' : /[ءئؤ]/.test(run) ? `(?:[${SILENT}]*[ويى])?` : 'ى?';
    const letter = LOOSELY[run[0]!] ?? run[0];
    const again = run.length > 1 ? `(?:[${SILENT}]*${letter})*` : '+';
    return `[${SILENT} ${JOINER}]*${letter}${again}`;
  });
  // The match takes in the silent letters at both ends of its words, but no space before them.
  return `${parts.join('').replace(` ${JOINER}`, '')}[${SILENT}]*`;
}

/** Conjunctions, prepositions and the article, which are written onto the front of a word. */
const PARTICLES = /^أ?[وف]?(?:[بك]?ال|لل|[بكلس])?$/;
const LEAST_LETTERS_INSIDE = 3;

export const NO_MATCH = 99;

const isGap = (character = ' ') => character === ' ' || character === JOINER;

export type ArabicPattern = ReturnType<typeof arabicPattern>;

/** Finds `plain`, which is what `plainArabic` gave, in verses that are spelt the same way. */
export function arabicPattern(plain: string, isLoose: boolean) {
  const source = isLoose
    ? looseSpelling(plain)
    : plain.replace(JOINED_YA, '$& ').split(' ').map(closeSpelling).join(`${GAP}?`);
  const pattern = new RegExp(source, 'g');
  const wordCount = plain.split(' ').length;
  const asTyped = ` ${plain} `;

  /** Whole words, then words with a particle or an ending, then parts; each first as typed. */
  function rankOf(verse: string, start: number, found: string): number {
    const isAsTyped = found === plain;
    const endsAWord = isGap(verse[start + found.length]);
    if (isLoose && !endsAWord && found.split(' ').length > wordCount) return NO_MATCH;
    const rank = (endsAWord ? 0 : 4) + (isAsTyped ? 0 : 1);
    if (isGap(verse[start - 1])) return rank;
    if (PARTICLES.test(verse.slice(verse.lastIndexOf(' ', start) + 1, start))) return rank + 2;
    return isAsTyped && plain.length >= LEAST_LETTERS_INSIDE && wordCount === 1 ? 8 : NO_MATCH;
  }

  /** The best rank of a match in the verse, where 0 is best. Given `spans`, it adds each match. */
  return (verse: string, spans?: Span[]): number => {
    // Most hits are spelt as typed, and a plain search finds those far sooner than the pattern.
    if (!spans && !isLoose && verse.includes(asTyped)) return 0;
    let best = NO_MATCH;
    pattern.lastIndex = 0;
    for (let match; (spans || best > 0) && (match = pattern.exec(verse));) {
      const rank = rankOf(verse, match.index, match[0]);
      if (rank < best) best = rank;
      if (rank < NO_MATCH) spans?.push([match.index, pattern.lastIndex]);
      else pattern.lastIndex = match.index + 1;
    }
    return best;
  };
}
