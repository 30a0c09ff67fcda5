import type { Portion } from '../../src/features/hifz/portion';
import { newPortion } from '../../src/features/hifz/revision';
import type { Khatma } from '../../src/features/khatma/khatma';
import { abandoned, beginKhatma, readUpTo } from '../../src/features/khatma/progress';
import { PAGES, surahRange, VERSE_COUNT, verseAt } from '../../src/features/quran';
import type { Reflection } from '../../src/features/reflections/reflection';
import { addDays, type Day } from '../../src/features/time';
import { HIFZ_PORTIONS, KHATMAS, REFLECTIONS } from '../../src/services/database/tables';
import { range } from '../../src/utils/numbers';
import type { Seeder } from './seeder';

const NOTES = [
  {
    surah: 2,
    ayah: 153,
    themes: ['Patience', 'Prayer'],
    text: 'Patience and prayer are named together as help. When the day is heavy I reach for everything else first.',
  },
  {
    surah: 14,
    ayah: 7,
    themes: ['الشكر'],
    text: 'الزيادة موعودة بالشكر. سأكتب كل مساء ثلاث نعم لم أنتبه لها في يومي.',
  },
  { surah: 94, ayah: 6, themes: ['Patience'], text: 'With the hardship, and not only after it.' },
  {
    surah: 17,
    ayah: 24,
    themes: ['Family'],
    text: 'Call my parents on Friday, and make this du’a for them by name.',
  },
  {
    surah: 12,
    ayah: 86,
    themes: ['Patience'],
    text: 'Ya’qub speaks of his grief, and takes it to Allah. Patience does not have to be silence.',
  },
  { surah: 2, ayah: 255, themes: [], text: 'I can sleep, because He does not.' },
];

const KHATMA_EVERY_DAYS = 40;

/** The first is under way, five days in and on pace. Every seventh of the others was abandoned. */
function khatma(at: number, today: Day): Khatma {
  const startDate = addDays(today, -5 - at * KHATMA_EVERY_DAYS);
  const begun = beginKhatma(`sample-${at}`, { startPage: 1, startDate, days: 30 });
  const fifthDay = readUpTo(begun, 104, addDays(startDate, 4));
  if (at === 0) return fifthDay;
  if (at % 7 === 0) return abandoned(fifthDay, addDays(startDate, 12));
  return readUpTo(begun, PAGES.count, addDays(startDate, 29));
}

function reflection(at: number, today: Day): Reflection {
  return {
    ...NOTES[at % NOTES.length]!,
    ...(at >= NOTES.length && verseAt((at * 37) % VERSE_COUNT)),
    id: `sample-${at}`,
    updatedAt: `${addDays(today, -1 - at)}T06:30:00.000Z`,
  };
}

/** The first is Al-Mulk, due today after four days. The others are pages, from the last one back. */
function portion(at: number, today: Day): Portion {
  const verses = at === 0 ? surahRange(67) : PAGES.range(PAGES.count + 1 - at);
  const intervalDays = 4 + (at % 90);
  const dueDate = addDays(today, at === 0 ? 0 : (at % 90) - 1);
  return {
    ...newPortion(`sample-${at}`, verses, dueDate),
    intervalDays,
    lastRating: 3,
    ratedOn: addDays(dueDate, -intervalDays),
  };
}

export const seedStudy: Seeder = async (records, { today, days }) => {
  const upTo = <Row>(last: number, make: (at: number, today: Day) => Row) =>
    range(0, Math.ceil(last)).map(at => make(at, today));
  await records.put(KHATMAS, upTo(days / KHATMA_EVERY_DAYS, khatma));
  await records.put(REFLECTIONS, upTo(Math.max(NOTES.length - 1, days / 2), reflection));
  await records.put(HIFZ_PORTIONS, upTo(Math.min(PAGES.count, days / 2), portion));
};
