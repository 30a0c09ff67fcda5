import { range } from '../../utils/numbers';
import { flowVerse, type Script, type Token } from '../mushaf';
import { verseIndex } from '../quran';
import type { QuranCitation } from '../texts';
import type { Language } from '../values';

/** `display` is a Name or a greeting, `recited` a verse or a du'a, and `gloss` what explains them. */
export type Role = 'heading' | 'display' | 'recited' | 'subtitle' | 'gloss' | 'reference';

/** A part of what a card says: ordinary text, or words in the mushaf's own shapes. */
export type Passage =
  { role: Role; language: Language; text: string } | { script: Script; words: Token[][] };

/** The cited words, each with the signs that must stay beside it. */
export function quranPassage(
  script: Script,
  citation: QuranCitation,
  { medallion = true } = {},
): Passage {
  const { surah, ayah: first, toAyah: last = first, fromWord, toWord } = citation;
  const words = range(first, last).flatMap(ayah => {
    const from = ayah === first ? fromWord : undefined;
    const to = ayah === last ? toWord : undefined;
    // With no width, each word takes a line of its own.
    const lines = flowVerse(script, verseIndex({ surah, ayah }), {
      width: 0,
      size: 1,
      from,
      to,
      medallion,
    });
    return lines.map(line => line.tokens);
  });
  return { script, words };
}

export const spokenPassage = (passage: Passage): string =>
  'text' in passage
    ? passage.text
    : passage.words
        .flat()
        .filter(token => token.word > 0)
        .map(token => passage.script.spellings[token.shape])
        .join(' ');
