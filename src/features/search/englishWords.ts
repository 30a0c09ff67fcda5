import { range } from '../../utils/numbers';
import { folded } from '../../utils/text';
import { isOneSlipApart, LEAST_LETTERS_FOR_A_SLIP } from './nearSpelling';

export const englishWordsOf = (text: string): string[] => folded(text).match(/[^ \d]+/g) ?? [];

const ENDINGS = ['', 'e', 'y', 's', 'es', 'ies', 'ed', 'ied', 'ing', 'eth'];
const ENDING = /^(.{4,}?)(?:ies|ied|ing|eth|es|ed|e|y|s)$/;

/** Where `word` is, or would be, in a sorted list. */
function placeOf(vocabulary: string[], word: string): number {
  let place = 0;
  for (let step = 2 ** Math.floor(Math.log2(vocabulary.length)); step >= 1; step /= 2) {
    if (vocabulary[place + step - 1]! < word) place += step;
  }
  return place;
}

const startingWith = (vocabulary: string[], start: string) =>
  range(placeOf(vocabulary, start), placeOf(vocabulary, `${start}\uffff`) - 1);

/** Matches a folded word in a translation, where it may hold an apostrophe. */
const asPrinted = (word: string) => [...word].join("['’`]?");

/**
 * The entries of the vocabulary that a typed word stands for: itself, its other endings, and longer
 * words if it `isUnfinished`. Failing those, words that are one slip away.
 */
export function readingsOf(vocabulary: string[], word: string, isUnfinished: boolean) {
  const stem = ENDING.exec(word)?.[1] ?? word;
  const kin = stem.length >= 4 ? ENDINGS.map(ending => stem + ending) : [];
  const plural = word.length >= 3 ? [`${word}s`, word.replace(/(...)s$/, '$1')] : [];
  let whole = [...new Set([word, ...plural, ...kin])].flatMap(form => {
    const place = placeOf(vocabulary, form);
    return vocabulary[place] === form ? [place] : [];
  });
  const longer = isUnfinished ? startingWith(vocabulary, word) : [];

  const isGuess = whole.length + longer.length === 0 && word.length >= LEAST_LETTERS_FOR_A_SLIP;
  if (isGuess) {
    whole = startingWith(vocabulary, word[0]!).filter(at => isOneSlipApart(word, vocabulary[at]!));
  }
  const printed = whole.map(at => asPrinted(vocabulary[at]!));
  if (longer.length > 0) printed.unshift(`${asPrinted(word)}[a-z]*`);
  return {
    exact: whole.find(at => vocabulary[at] === word),
    all: [...new Set([...whole, ...longer])],
    source: `(?:${printed.join('|')})`,
    isGuess,
  };
}
