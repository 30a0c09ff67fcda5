import { parseWhole } from '../../utils/digits';
import { folded, listSearch } from '../../utils/text';
import type { DivineName, DuaCollection } from '../texts';

/** Arabic in Latin letters is spelt many ways: Raheem and Rahim, Ghafoor and Ghafur, Razaq and Razzaq. */
const loosely = (text: string) =>
  folded(text)
    .replace(/ee/g, 'i')
    .replace(/oo|ou/g, 'u')
    .replace(/([a-z])\1/g, '$1');

function looseSearch<Item>(items: readonly Item[], textsOf: (item: Item) => string[]) {
  const exact = listSearch(items, textsOf);
  const loose = listSearch(items, item => textsOf(item).map(loosely));
  return (query: string) => {
    const found = exact(query);
    return found.length > 0 ? found : loose(loosely(query));
  };
}

export function nameSearch(names: DivineName[]) {
  const byWords = looseSearch(names, name => [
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

export const duaSearch = ({ duas, topics }: DuaCollection) =>
  looseSearch(duas, ({ title, arabic, transliteration, english, topic }) => [
    arabic,
    transliteration,
    english,
    ...Object.values(title),
    ...Object.values(topics.find(({ id }) => id === topic)!.title),
  ]);
