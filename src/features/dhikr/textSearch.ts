import { parseWhole } from '../../utils/digits';
import { folded, looseSearch } from '../../utils/text';
import { citesQuran, type DivineName, type DuaCollection } from '../texts';

/** Evens out spellings: Raheem and Rahim, Ghafoor and Ghafur, Razaq and Razzaq, السموات and السماوات. */
const loosely = (text: string) =>
  folded(text)
    .replace(/ee/g, 'i')
    .replace(/o[ou]/g, 'u')
    .replace(/([^ ])[اء]+/g, '$1')
    .replace(/(\S)\1/g, '$1');

export function nameSearch(names: DivineName[]) {
  const byWords = looseSearch(names, loosely, name => [
    name.arabic,
    name.transliteration,
    name.meaning.en,
    name.meaning.ar,
  ]);
  return (query: string) => {
    const number = parseWhole(query);
    return number === null ? byWords(query) : names.filter(name => name.number === number);
  };
}

/** The mushaf's small letters as a keyboard has them, so that الصلاة finds ٱلصَّلَوٰةِ. */
const inFullLetters = (verse: string) =>
  verse
    .replace(/[وى]?\u0670/g, 'ا')
    .replace(/\u06e6|\u06e7/g, 'ي')
    .replace(/\u0640\p{M}*\u0654/gu, 'ئ');

export const duaSearch = ({ duas, topics }: DuaCollection) =>
  looseSearch(duas, loosely, ({ title, arabic, source, transliteration, english, topic }) => [
    arabic,
    citesQuran(source) ? inFullLetters(arabic) : '',
    transliteration,
    english,
    ...Object.values(title),
    ...Object.values(topics.find(({ id }) => id === topic)!.title),
  ]);
