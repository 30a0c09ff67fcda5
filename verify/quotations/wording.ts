type Letter = { base: string; vowel: string; doubled: boolean; word: number };

type Spelling = { words: string[]; letters: Letter[]; bases: string };

/** How a quotation compares with a record that holds all its phrases. */
export type Match = {
  /** Our words whose marks differ from the record's, each with the record's word. */
  wrongVowels: string[];
  /** Our vowels in all, and those of them on letters that the record leaves bare. */
  vowels: number;
  unconfirmed: number;
  /** The record's words that lie between two phrases. */
  skipped: string[];
};

const LETTER = /[ء-غف-ي][\u064b-\u0652]*/g;
const WORD = new RegExp(`(?:${LETTER.source})+`, 'g');
/** The records spell out what we write as the one sign ﷺ. */
const BLESSING = new RegExp([...'صلى الله عليه وسلم', ''].join('[\u064b-\u0652]*'), 'g');
const SHADDA = '\u0651';
const SUKUN = '\u0652';
const SAME_LETTER: Record<string, string> = { ى: 'ي', ؤ: 'ء', ئ: 'ء' };

/** The records' old spelling has undotted ya, other seats for hamza, and lam's marks after its alif. */
function spell(text: string): Spelling {
  const words =
    text
      .replace(/\u0640|\u0670/g, '')
      .replace(BLESSING, '')
      .match(WORD) ?? [];
  const letters = words.flatMap((written, word) =>
    written
      .replace(/(?<=ل\u0651?)ا([\u064b\u064e\u0650\u0651]+)/g, '$1ا')
      .replace(/([اى])\u064b/g, '\u064b$1')
      .match(LETTER)!
      .map(([base, ...marks]) => ({
        base: SAME_LETTER[base!] ?? base!,
        vowel: marks.filter(mark => mark !== SHADDA).join(''),
        doubled: marks.includes(SHADDA),
        word,
      })),
  );
  return { words, letters, bases: letters.map(letter => letter.base).join('') };
}

/** Where a phrase stands in the record as whole words. The spaces within it do not count. */
function placesOf(phrase: Spelling, { bases, letters }: Spelling): number[] {
  const isWordEdge = (at: number) => letters[at - 1]?.word !== letters[at]?.word;
  const places = [];
  for (let at = bases.indexOf(phrase.bases); at >= 0; at = bases.indexOf(phrase.bases, at + 1)) {
    if (isWordEdge(at) && isWordEdge(at + phrase.bases.length)) places.push(at);
  }
  return places;
}

/** A mark that the record has must be ours too. Where it has none, it cannot contradict us. */
const agree = (ours: Letter, theirs: Letter) =>
  theirs.vowel
    ? ours.vowel === theirs.vowel && ours.doubled === theirs.doubled
    : ours.doubled || !theirs.doubled;

function matchFrom(start: number, phrases: Spelling[], record: Spelling): Match | null {
  const match: Match = { wrongVowels: [], vowels: 0, unconfirmed: 0, skipped: [] };
  let next = start;
  for (const phrase of phrases) {
    const place = placesOf(phrase, record).find(at => at >= next);
    if (place === undefined) return null;
    match.skipped.push(
      ...record.words.slice(record.letters[next]!.word, record.letters[place]!.word),
    );
    phrase.letters.forEach((ours, at) => {
      const theirs = record.letters[place + at]!;
      if (!agree(ours, theirs)) {
        match.wrongVowels.push(`${phrase.words[ours.word]} ≠ ${record.words[theirs.word]}`);
      }
      if (!ours.vowel || ours.vowel === SUKUN) return;
      match.vowels++;
      if (!theirs.vowel) match.unconfirmed++;
    });
    next = place + phrase.letters.length;
  }
  return match;
}

/**
 * Finds a quotation's phrases, which its punctuation divides, in order in one of the records.
 * Gives the closest such reading, or null if there is none.
 */
export function findWording(quotation: string, records: string[]): Match | null {
  const phrases = quotation
    .split(/[،؛؟.:!…\n]/)
    .map(spell)
    .filter(phrase => phrase.bases);
  const [opening] = phrases;
  if (!opening) return null;
  const matches = records
    .map(spell)
    .flatMap(record =>
      placesOf(opening, record).flatMap(at => matchFrom(at, phrases, record) ?? []),
    );
  const closer = (a: Match, b: Match) =>
    a.skipped.length - b.skipped.length ||
    a.unconfirmed - b.unconfirmed ||
    a.wrongVowels.length - b.wrongVowels.length;
  return matches.sort(closer)[0] ?? null;
}
