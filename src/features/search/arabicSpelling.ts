/** Stands for the space between two everyday words that the mushaf writes as one. */
export const JOINER = '_';

export const DAGGER_ALEF = '\u0670';

const PLAIN_LETTER: Record<string, string> = {
  ٱ: 'ا',
  ٲ: DAGGER_ALEF,
  '\u0654': 'ء',
  '\u0655': 'ء',
  ۃ: 'ة',
  ہ: 'ه',
  ھ: 'ه',
  ە: 'ه',
  ۀ: 'ه',
  ۂ: 'ه',
  ی: 'ي',
  ے: 'ي',
  ۓ: 'ئ',
  ک: 'ك',
  ڪ: 'ك',
  ں: 'ن',
};
const OTHER_FORMS = new RegExp(Object.keys(PLAIN_LETTER).join('|'), 'g');

/**
 * Arabic words without vowels, signs or other keyboards' letters. Hamza seats and the dagger alef
 * stay, unlike in `folded`, because they tell apart words such as ملك and مالك.
 */
export const plainArabic = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(OTHER_FORMS, form => PLAIN_LETTER[form]!)
    .replace(/(?!\u0670)[\p{M}\p{Cf}\p{Lm}]/gu, '')
    .replace(/[^\u0670-\u06d3\u0621-\u064a]+/g, ' ')
    .replace(/([ىي])\u0670(?= |$)/g, '$1')
    .trim();

/** What every accepted spelling of a text shares: no spaces, weak letters or doubled letters. */
export const skeletonOf = (plain: string): string =>
  plain
    .replace(/[ _اأإآءؤئويى]|\u0670/g, '')
    .replace(/[ةت]/g, 'ه')
    .replace(/(.)\1+/g, '$1');

/** One character for each two neighbouring letters. A pair is far rarer, so it is quicker to find. */
export function inPairs(skeleton: string): string {
  const bitsAt = (at: number) => skeleton.charCodeAt(at) % 32;
  let pairs = '';
  for (let at = 1; at < skeleton.length; at++)
    pairs += String.fromCharCode(256 + bitsAt(at - 1) * 32 + bitsAt(at));
  return pairs;
}
