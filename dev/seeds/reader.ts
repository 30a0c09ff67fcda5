import { VERSE_COUNT, verseAt, verseIndex } from '../../src/features/quran';
import { placeOf } from '../../src/features/reader/position';
import { addDays } from '../../src/features/time';
import { BOOKMARKS } from '../../src/services/database/tables';
import { range } from '../../src/utils/numbers';
import type { Seeder } from './seeder';

const DAYS_APART = 3;
const THRONE_VERSE = { surah: 2, ayah: 255 };

/** Shares no factor with the number of verses, so no verse comes twice. */
const VERSES_APART = 1889;

export const seedReader: Seeder = (records, { today, days }) =>
  records.put(
    BOOKMARKS,
    range(0, Math.ceil(days / DAYS_APART) - 1).map(at => ({
      id: `sample-${at}`,
      ...placeOf(verseAt((verseIndex(THRONE_VERSE) + at * VERSES_APART) % VERSE_COUNT)),
      createdAt: `${addDays(today, -1 - at * DAYS_APART)}T06:30:00.000Z`,
    })),
  );
