import { TRANSLATIONS, VERSE_COUNT, wordsOf } from '../../../src/features/quran';
import { expectEqual } from '../expectations';
import { hafsText, translationText } from '../quranSources';
import type { ContentStep } from '../step';

/** Hilali's file holds Windows-1252 punctuation read as control characters, and soft hyphens. */
const repaired = (verse: string) =>
  verse.replaceAll('\u0085', '…').replaceAll('\u0094', '”').replaceAll('\u00ad', '');

export const step: ContentStep = {
  build(out) {
    const text = hafsText();
    expectEqual('Verses', text.length, VERSE_COUNT);
    expectEqual('Words', text.flatMap(wordsOf).length, 77_430);
    out.pack('quran', text);

    for (const edition of TRANSLATIONS) {
      const verses = translationText(edition);
      expectEqual(`Verses of ${edition}`, verses.filter(Boolean).length, VERSE_COUNT);
      out.pack(`translation_${edition}`, verses.map(repaired));
    }
    return `${text.length} verses and ${TRANSLATIONS.length} translations`;
  },
};
