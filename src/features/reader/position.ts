import * as v from 'valibot';
import type { AppPath } from '../links';
import { isVerse, PAGES, verseKey, type VerseRef } from '../quran';
import { VERSE_FIELDS, wholeNumber } from '../values';

const READING_MODES = ['mushaf', 'verse'] as const;

export type ReadingMode = (typeof READING_MODES)[number];

export const PLACE_FIELDS = {
  ...VERSE_FIELDS,
  page: wholeNumber(1, 604),
};

export const placeOf = ({ surah, ayah }: VerseRef) => ({
  surah,
  ayah,
  page: PAGES.of({ surah, ayah }),
});

export const readingPositionSchema = v.pipe(
  v.object({ mode: v.picklist(READING_MODES), ...PLACE_FIELDS }),
  v.check(position => isVerse(position)),
);

export const lastReadingMode = (settings: { readingPosition: { mode: ReadingMode } | null }) =>
  settings.readingPosition?.mode ?? 'mushaf';

/** A link's `aside` leaves the reading position where it is. A khatma keeps a place of its own. */
export const ASIDES = ['1', 'khatma'] as const;

/** Opens a verse, marked. */
export function versePath(
  mode: ReadingMode,
  verse: VerseRef,
  aside?: (typeof ASIDES)[number],
): AppPath {
  return mode === 'mushaf'
    ? `/quran/page/${PAGES.of(verse)}?verse=${verseKey(verse)}${aside ? `&aside=${aside}` : ''}`
    : `/quran/verse/${verse.surah}/${verse.ayah}${aside ? `?aside=${aside}` : ''}`;
}

/** As `versePath`, but a page that is read from its top needs no mark. */
export function resumePath(mode: ReadingMode, verse: VerseRef): AppPath {
  const page = PAGES.of(verse);
  const isPageTop = mode === 'mushaf' && verseKey(PAGES.range(page).from) === verseKey(verse);
  return isPageTop ? `/quran/page/${page}` : versePath(mode, verse);
}
