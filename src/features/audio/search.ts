import { folded, listSearch } from '../../utils/text';
import type { Bilingual } from '../values';

/** Names are spelt many ways in Latin letters: Sudais and Sudays, Husary and Hussary. */
const loosely = (text: string) =>
  folded(text)
    .replace(/\b[ae](l|sh|th|dh|[dnrstz]) /g, '')
    .replace(/[aeiouy]+/g, 'a')
    .replace(/([a-z])\1/g, '$1');

/** Finds by names in either language, also typed as one word, as عبدالباسط often is. */
export function nameSearch<T>(
  items: readonly T[],
  namesOf: (item: T) => (Bilingual | undefined)[],
) {
  const searchBy = (spell: (text: string) => string) =>
    listSearch(items, item =>
      namesOf(item)
        .flatMap(name => (name ? [name.en, name.ar] : []))
        .flatMap(name => [spell(name), spell(folded(name).replace(/ /g, ''))]),
    );
  const [asTyped, bySound] = [searchBy(text => text), searchBy(loosely)];
  return (query: string) => {
    const found = asTyped(query);
    return found.length > 0 ? found : bySound(loosely(query));
  };
}
