import { verseIndex, wordsOf } from '../../../src/features/quran';
import { limitPassed, writtenOf } from '../../../src/features/reflections/draft';
import { openingLength } from '../../../src/features/reflections/opening';
import { suggestedThemes, withThemes } from '../../../src/features/reflections/themes';
import { loadQuranText } from '../../../src/services/content/quranText';
import { REFLECTIONS } from '../../../src/services/database/tables';
import {
  readInGroup,
  readOnVerse,
  readReflectedVerses,
  readReflectionSearch,
  readThemeGroups,
} from '../../../src/services/records/reflectionRecords';
import { testServices } from '../../support/testServices';

const reflection = (id, ayah, text, themes) => ({
  id: String(id),
  surah: 2,
  ayah,
  text,
  themes,
  updatedAt: `2027-01-0${id}T10:00:00.000Z`,
});
const STORED = [
  reflection(1, 153, 'الصَّبْرُ ضِياءٌ', ['Good deeds', 'الصبر']),
  reflection(2, 153, `100% "sure"; DROP TABLE reflections; --`, ['good  DEEDS']),
  reflection(3, 255, 'No theme here', []),
  reflection(4, 45, 'Quotes in a theme', [`it's "mine"`]),
];
const idsOf = reflections => reflections.map(({ id }) => id).join();

async function stored() {
  const { database } = testServices();
  expect(await database.read(readReflectedVerses)).toEqual([]);
  await database.write(records => records.put(REFLECTIONS, STORED));
  return database;
}

test('themes that differ by case or spacing are one, spelt as it already is', () => {
  expect(
    withThemes(['Mercy'], ' mercy ,GOOD   deeds، gooddeeds; #الصبر,,', ['Good deeds']),
  ).toEqual(['Mercy', 'Good deeds', 'الصبر']);
});

test('suggestions leave out what is chosen and follow what is typed', () => {
  const known = ['Patience', 'Prayer', 'Mercy', 'patience'];
  expect(suggestedThemes(known, ['prayer'], '')).toEqual(['Patience', 'Mercy']);
  expect(suggestedThemes(known, [], ' P')).toEqual(['Patience', 'Prayer']);
});

test('a theme that is only typed is kept, and nothing is cut to fit a limit', () => {
  const written = (typedTheme, text = 'a') => writtenOf({ ...STORED[2], text, typedTheme }, []);
  expect(written('Hope').themes).toEqual(['Hope']);
  expect(limitPassed(written('x'.repeat(40), 'a'.repeat(50_000)))).toBeNull();
  expect(limitPassed(written('', 'a'.repeat(50_001)))).toBe('text');
  expect(limitPassed(written('x'.repeat(41)))).toBe('theme');
  expect(limitPassed(written([...Array(21).keys()].join()))).toBe('themes');
});

test('groups merge spellings, list the newest first and end with those without a theme', async () => {
  const database = await stored();
  const groups = await database.read(readThemeGroups);
  const members = group => database.read(records => readInGroup(records, group, 9)).then(idsOf);
  expect(groups.map(({ count }) => count)).toEqual([2, 1, 1, 1]);
  expect(await Promise.all(groups.map(members))).toEqual(['2,1', '1', '4', '3']);
});

test('a verse has all of its reflections', async () => {
  const database = await stored();
  expect((await database.read(readReflectedVerses)).sort()).toEqual(['2:153', '2:255', '2:45']);
  const onVerse = await database.read(records => readOnVerse(records, { surah: 2, ayah: 153 }));
  expect(onVerse).toEqual([STORED[1], STORED[0]]);
});

test('search ignores vowels and case, and knows themes and surahs', async () => {
  const search = await (await stored()).read(readReflectionSearch);
  const queries = ['ضياء', 'drop TABLE', 'deeds', 'baqarah 255', 'absent'];
  expect(queries.map(query => idsOf(search(query)))).toEqual(['1', '2', '2,1', '3', '']);
});

test('a reflection on no verse is refused', async () => {
  const write = (await stored()).write(records =>
    records.put(REFLECTIONS, { ...STORED[0], surah: 1 }),
  );
  await expect(write).rejects.toThrow();
});

test('a long verse is folded only at one of its stops', async () => {
  const text = await loadQuranText(testServices().content);
  const wordsAt = (surah, ayah) => wordsOf(text[verseIndex({ surah, ayah })]);
  // The stops after al-Qayyum and nawm.
  expect(openingLength(wordsAt(2, 255), 4)).toBe(7);
  expect(openingLength(wordsAt(2, 255), 16)).toBe(12);
  expect(openingLength(wordsAt(1, 7), 4)).toBe(9);
});
