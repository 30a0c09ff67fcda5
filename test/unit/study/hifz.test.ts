import fc from 'fast-check';
import * as v from 'valibot';
import {
  byPage,
  isStillHidden,
  shownAfterVerse,
  wordPlaces,
} from '../../../src/features/hifz/pages';
import { portionSchema } from '../../../src/features/hifz/portion';
import { dueOn, newPortion, rated } from '../../../src/features/hifz/revision';
import { JUZ, PAGES, surahRange, verseIndex } from '../../../src/features/quran';
import { addDays } from '../../../src/features/time';
import { loadQuranText } from '../../../src/services/content/quranText';
import { addPortions, readSchedule } from '../../../src/services/records/hifzRecords';
import { range } from '../../../src/utils/numbers';
import { testServices } from '../../support/testServices';

const TODAY = '2027-01-07';
const FRESH = newPortion('a', surahRange(67), TODAY);
const anyRating = fc.constantFrom(1, 2, 3, 4);

test('a new portion is due today, at one day and an ease of 2.5', () => {
  expect(FRESH).toMatchObject({ intervalDays: 1, ease: 2.5, dueDate: TODAY, lastRating: null });
});

test.each([
  [4, 2.5, 1, 1, 2.5],
  [4, 2.5, 2, 9, 2.3],
  [4, 2.5, 3, 10, 2.5],
  [4, 2.5, 4, 11, 2.65],
  [1, 2.5, 3, 3, 2.5],
  [10, 1.4, 2, 13, 1.3],
  [25, 2.5, 2, 58, 2.3],
  [200, 2.5, 4, 365, 2.65],
])(
  '%i days at ease %d, rated %i, gives %i days at %d',
  (days, ease, rating, nextDays, nextEase) => {
    expect(rated({ ...FRESH, intervalDays: days, ease }, rating, TODAY, 365)).toMatchObject({
      intervalDays: nextDays,
      ease: nextEase,
      dueDate: addDays(TODAY, nextDays),
      lastRating: rating,
    });
  },
);

test('after any history, a second rating on one day replaces the first, within the ceiling', () => {
  fc.assert(
    fc.property(
      fc.array(anyRating),
      anyRating,
      anyRating,
      fc.integer({ min: 1, max: 365 }),
      (history, first, second, ceiling) => {
        const portion = history.reduce(
          (last, rating) => rated(last, rating, last.dueDate, ceiling),
          FRESH,
        );
        const rate = (from, rating) => rated(from, rating, portion.dueDate, ceiling);
        const twice = v.parse(portionSchema, rate(rate(portion, first), second));
        expect(twice).toEqual(rate(portion, second));
        expect(twice.intervalDays).toBeLessThanOrEqual(ceiling);
      },
    ),
  );
});

test('a juz cut into pages keeps each of its verses once', () => {
  const indices = ({ from, to }) => range(verseIndex(from), verseIndex(to));
  for (const juz of range(1, 30)) {
    const parts = byPage(JUZ.range(juz));
    expect(parts.flatMap(indices)).toEqual(indices(JUZ.range(juz)));
    expect(parts.filter(({ from, to }) => PAGES.of(from) !== PAGES.of(to))).toEqual([]);
  }
});

test('only the portion’s words are hidden, and they return by word or by verse', async () => {
  const verses = { from: { surah: 112, ayah: 2 }, to: { surah: 112, ayah: 3 } };
  const words = wordPlaces(verses, await loadQuranText(testServices().content));
  const isHidden = (shown, ayah, word) =>
    isStillHidden(words, shown, { verse: verseIndex({ surah: 112, ayah }), word });

  expect([1, 2, 3, 4].map(ayah => isHidden(0, ayah, 1))).toEqual([false, true, true, false]);
  expect([0, 1, 2].map(word => isHidden(1, 2, word))).toEqual([false, false, true]);
  expect([0, 1, 2, 6].map(shown => shownAfterVerse(words, shown))).toEqual([2, 2, 6, 6]);
  expect(isHidden(6, 3, 4)).toBe(false);
});

test('the due ones are listed first, and a lower ceiling brings dates forward', async () => {
  const { database } = testServices();
  const add = portions => database.write(records => addPortions(records, portions));
  const schedule = (ceilingDays, limit = 9) =>
    database.read(records => readSchedule(records, { today: TODAY, ceilingDays, limit }));
  const known = rated(
    { ...newPortion('known', surahRange(1), TODAY), intervalDays: 80 },
    3,
    addDays(TODAY, -40),
    365,
  );
  const late = newPortion('late', surahRange(114), addDays(TODAY, -3));

  expect(await add([known, FRESH, late])).toBe(3);
  expect(await add([{ ...FRESH, id: 'again' }])).toBe(0);
  expect(await schedule(365)).toEqual({ total: 3, due: 2, portions: [late, FRESH, known] });
  expect(await schedule(30, 1)).toEqual({ total: 3, due: 3, portions: [known] });
  expect(dueOn(known, 30)).toBe(addDays(TODAY, -10));
  await expect(add([{ ...FRESH, id: 'backwards', toSurah: 2 }])).rejects.toThrow();
});
