import type { Language } from '../values';

export const TAFSIRS = ['muyassar', 'jalalayn', 'mukhtasar'] as const;

export type Tafsir = (typeof TAFSIRS)[number];

export const tafsirLanguage = (edition: Tafsir): Language =>
  edition === 'mukhtasar' ? 'en' : 'ar';

/** The edition that is shown, and named, at a verse where `edition` is faulty. */
export const substituteFor = (edition: Tafsir): Tafsir =>
  edition === 'muyassar' ? 'jalalayn' : 'muyassar';

/** The user's choice if this build has it; else one in their language, or the first. */
export const tafsirToShow = (
  bundled: Tafsir[],
  chosen: Tafsir | null,
  language: Language,
): Tafsir =>
  bundled.find(edition => edition === chosen) ??
  bundled.find(edition => tafsirLanguage(edition) === language) ??
  TAFSIRS[0];
