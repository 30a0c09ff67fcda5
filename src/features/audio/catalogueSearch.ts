import { folded, looseSearch } from '../../utils/text';
import type { Bilingual } from '../values';

/** Names are spelt many ways in Latin letters: Sudais and Sudays, Husary and Hussary. */
const loosely = (text: string) =>
  folded(text)
    .replace(/\b[ae](l|sh|th|dh|[dnrstz]) /g, '')
    .replace(/[aeiouy]+/g, 'a')
    .replace(/([a-z])\1/g, '$1');

/** Finds by names in either language, also typed as one word, as عبدالباسط often is. */
export function catalogueSearch<T>(
  items: readonly T[],
  namesOf: (item: T) => (Bilingual | undefined)[],
) {
  return looseSearch(items, loosely, item =>
    namesOf(item)
      .flatMap(name => (name ? [name.en, name.ar] : []))
      .flatMap(name => [name, folded(name).replace(/ /g, '')]),
  );
}
