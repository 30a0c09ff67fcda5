import * as v from 'valibot';
import { hafsText } from '../../../content/build/quranSources';
import { readAuthored } from '../../../content/build/texts/authored';
import { citationSchema } from '../../../content/build/texts/citations';
import { compileTexts } from '../../../content/build/texts/compileTexts';
import { quranQuotation } from '../../../content/build/texts/quranQuotation';
import { verseIndex } from '../../../src/features/quran';
import { folded } from '../../../src/utils/text';

const quran = hafsText();

describe('a Quran citation', () => {
  const wordsAt = citation => folded(quranQuotation(quran, citation).arabic);

  test('gives the verse untouched, and then its number', () => {
    const verse = { surah: 2, ayah: 255 };
    expect(quranQuotation(quran, verse).arabic).toBe(`${quran[verseIndex(verse)]}\u00a0٢٥٥`);
  });

  test('numbers only the verses that it takes to their end', () => {
    expect(wordsAt({ surah: 20, ayah: 114, fromWord: 15 })).toBe('رب زدني علما 114');
    expect(wordsAt({ surah: 20, ayah: 25, toAyah: 26, fromWord: 2, toWord: 2 })).toBe(
      'رب اشرح لي صدري 25 ويسر لي',
    );
  });

  test('has a basmala only before a whole surah that opens with one', () => {
    const basmalaOf = (surah, toAyah) => quranQuotation(quran, { surah, ayah: 1, toAyah }).basmala;
    expect(basmalaOf(112, 4)).toBe(quran[0]);
    expect([basmalaOf(112, 3), basmalaOf(1, 7), basmalaOf(9, 129)].filter(Boolean)).toEqual([]);
  });

  test.each([
    { surah: 115, ayah: 1 },
    { surah: 112, ayah: 5 },
    { surah: 112, ayah: 1, toAyah: 5 },
    { surah: 112, ayah: 3, toAyah: 2 },
    { surah: 112, ayah: 2, fromWord: 3 },
    { surah: 112, ayah: 2, toWord: 3 },
  ])('is refused for %j', citation => expect(() => wordsAt(citation)).toThrow('no passage'));
});

test.each([
  [{ book: 'muslim', number: 591 }, true],
  [{ book: 'abudawud', number: 5082, grade: 'hasan' }, true],
  [{ book: 'abudawud', number: 5082 }, false],
  [{ book: 'abudawud', number: 5069, grade: 'daif' }, false],
  [{ book: 'muslim', number: 591, grade: 'sahih' }, false],
  [{ surah: 2, ayah: 255, word: 1 }, false],
])('the citation %j is accepted: %s', (citation, accepted) => {
  expect(v.is(citationSchema, citation)).toBe(accepted);
});

test.each([
  ['An id appears twice', ({ azkar }) => (azkar[1].id = azkar[0].id)],
  ['A wording appears twice', ({ azkar }) => azkar.push({ ...azkar[0], id: 'copy' })],
  ['A text of morning appears twice', ({ sets }) => sets[0].items.push(sets[0].items[0])],
  ['No text has the id lost', ({ programs }) => (programs[0].steps[0].text = 'lost')],
  ['No note has the key lost', ({ topics }) => (topics[0].texts[0].virtue = 'lost')],
  [
    'evening-kingdom lacks ظ',
    ({ azkar }) => azkar.find(text => text.like).substitutions.push(['ظ', 'ض']),
  ],
  [
    'unknown surah: 115',
    ({ templates }) => templates[0].items.push({ type: 'surah', refId: '115' }),
  ],
  [
    'unknown dua: tahlil',
    ({ templates }) => templates[0].items.push({ type: 'dua', refId: 'tahlil' }),
  ],
])('the build stops with “%s”', (message, damage) => {
  const authored = readAuthored();
  damage(authored);
  expect(() => compileTexts(authored, quran)).toThrow(message);
});
