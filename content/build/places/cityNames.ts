import { nameKey, searchKeys } from '../../../src/features/place/cityTable';
import { folded } from '../../../src/utils/text';
import type { GeoName } from './geoNames';

const ARAB_COUNTRIES = 'AE BH DZ EG EH IQ JO KW LB LY MA MR OM PS QA SA SD SY TN YE'.split(' ');
/** GeoNames writes these countries' names with scholars' accents: Ţanţā for Tanta. */
const TRANSLITERATED = [...ARAB_COUNTRIES, 'AF', 'BD', 'IN', 'IR', 'PK'];
const HOLY_CITIES: Record<string, string> = { 'SA Mecca': 'Makkah', 'SA Medina': 'Madinah' };

/** Alternates in small letters are machine romanisations, which nobody types. */
const LATIN_NAME = /^['‘’]?(?=\p{Lu})[\p{Script=Latin}\P{L}]+$/u;
const ARABIC_SCRIPT = /^\p{Script=Arabic}[\p{Script=Arabic}\P{L}]+$/u;
/** Without the letters that Persian, Urdu and Kurdish add. */
const ARABIC_LETTERS = /^[ء-غف-ي ]+$/;

/** One for each key, with the Arabic alphabet and a written hamza preferred. */
function arabicSpellings({ alternates }: GeoName): string[] {
  const merit = (name: string) => 2 * +ARABIC_LETTERS.test(name) + +/[أإآة]/.test(name);
  const names = alternates
    .filter(name => ARABIC_SCRIPT.test(name))
    .map(name => name.replace(/[\p{M}\p{Cf}]/gu, ''))
    .sort((a, b) => merit(a) - merit(b));
  return [...new Map(names.map(name => [nameKey(name), name])).values()].reverse();
}

/** Alternates name no language, so only an Arab town's single Arabic spelling is safe to show. */
function soleArabicName(city: GeoName, spellings: string[]): string {
  const [name = '', ...others] = spellings.filter(spelling => ARABIC_LETTERS.test(spelling));
  return ARAB_COUNTRIES.includes(city.country) && others.length === 0 ? name : '';
}

const withoutArticle = (name: string) => folded(name).replace(/^(ال|[ae](l|[dnrstz]h?) )/, '');

/** "Upon Tyne" and "Tyne", so that a name is found by any of its words. */
const laterWords = (name: string) =>
  folded(name)
    .split(' ')
    .map((_, at, words) => words.slice(at).join(' '));

export function namesOf(city: GeoName, writtenArabic?: string) {
  const plain = TRANSLITERATED.includes(city.country) ? city.asciiName : city.name;
  const en = HOLY_CITIES[`${city.country} ${plain}`] ?? plain.replaceAll('`', "'");
  const spellings = arabicSpellings(city);
  const ar = writtenArabic ?? soleArabicName(city, spellings);
  const own = [en, ar, city.name, city.asciiName];
  const keys = searchKeys(
    [...own, ...own.map(withoutArticle)],
    [
      ...city.alternates.filter(name => LATIN_NAME.test(name)),
      ...spellings,
      ...spellings.map(withoutArticle),
      ...[en, ar].flatMap(laterWords),
    ],
  );
  return { en, ar, keys, spellings: ar ? [] : spellings };
}
