const LETTER = /[\u0621-\u064a\u0671]/;

/** A verse's words, as the page layout and the word timings count them: signs are not words. */
export const wordsOf = (verse: string): string[] =>
  verse.split(/[ \u00a0]/).filter(token => LETTER.test(token));
