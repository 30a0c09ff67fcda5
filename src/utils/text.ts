import { westernDigits } from './digits';

const SAME_LETTER: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ۃ: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ە: 'ه',
  ى: 'ي',
  ی: 'ي',
  ے: 'ي',
  ک: 'ك',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ħ: 'h',
  ə: 'a',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(SAME_LETTER).join('')}]`, 'g');

/** Text for matching, never for showing: no case, accents, vowel marks or keyboard variants. */
export const folded = (text: string): string =>
  westernDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}\p{Lm}'’‘`]/gu, '')
    .replace(VARIANT_LETTERS, letter => SAME_LETTER[letter]!)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** A search over a short list: the items whose texts hold every typed word. */
export function listSearch<T>(items: readonly T[], textsOf: (item: T) => string[]) {
  let haystacks: string[] | undefined;
  return (query: string): readonly T[] => {
    const words = folded(query).split(' ').filter(Boolean);
    if (words.length === 0) return items;
    const texts = (haystacks ??= items.map(item => folded(textsOf(item).join(' '))));
    return items.filter((_, at) => words.every(word => texts[at]!.includes(word)));
  };
}

/** As `listSearch`, but if nothing is spelt as typed, both sides are spelt `loosely`. */
export function looseSearch<T>(
  items: readonly T[],
  loosely: (text: string) => string,
  textsOf: (item: T) => string[],
) {
  const exact = listSearch(items, textsOf);
  const loose = listSearch(items, item => textsOf(item).map(loosely));
  return (query: string) => {
    const found = exact(query);
    return found.length > 0 ? found : loose(loosely(query));
  };
}

/** The script of a text's first letter, or null if it has no letter. */
export function scriptOf(text: string): 'ar' | 'en' | null {
  const letter = /\p{L}/u.exec(text)?.[0];
  if (!letter) return null;
  return /[\u0590-\u08ff\ufb1d-\ufefc]/.test(letter) ? 'ar' : 'en';
}
