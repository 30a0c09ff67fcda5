import { ARABIC } from '../../../src/i18n/ar';
import { ENGLISH } from '../../../src/i18n/en';
import { localeFor } from '../../../src/i18n/locale';
import { parseWhole } from '../../../src/utils/digits';
import { folded } from '../../../src/utils/text';

const arabic = localeFor({ language: 'ar', digits: 'language', hourCycle: 12 });
const english = localeFor({ language: 'en', digits: 'language', hourCycle: 24 });

const keysOf = (table, prefix = '') =>
  Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : keysOf(value, `${prefix}${key}.`),
  );

test('Arabic has every string, and six forms of each plural', () => {
  const wanted = keysOf(ENGLISH)
    .filter(key => !/_(zero|one)$/.test(key))
    .flatMap(key =>
      key.endsWith('_other')
        ? ['zero', 'one', 'two', 'few', 'many', 'other'].map(form => key.replace(/other$/, form))
        : key,
    );
  expect(keysOf(ARABIC).sort()).toEqual(wanted.sort());
});

test('numbers take the plural form and the digits of the language', () => {
  expect([2, 5, 20].map(count => arabic.t('dates.minutes', { count }))).toEqual([
    'دقيقتان',
    '٥ دقائق',
    '٢٠ دقيقة',
  ]);
  expect(arabic.format.clock(5)).toBe('١٢:٠٥\u00a0ص');
  expect(english.format.clock(785)).toBe('13:05');
  expect(english.format.grouped(4793.6)).toBe('4,794');
  expect(english.format.day('2027-01-07', 'full')).toBe('Thursday 7 January 2027');
});

test('Arabic strings hold no Western digit, and no middle dot to be read as a zero', () => {
  const textOf = key => key.split('.').reduce((table, name) => table[name], ARABIC);
  const marred = keysOf(ARABIC).filter(key => /[\d·]/.test(textOf(key).replace(/UTF-8|v1/g, '')));
  // The examples are put into the user's digits when shown.
  expect(marred).toEqual(['search.examples.numbers', 'settings.digitStyles.western']);
});

test('an Arabic month takes the genitive after its day, and an offset the user’s digits', () => {
  expect(arabic.format.hijri({ year: 1448, month: 12, day: 10 })).toBe('١٠ ذي الحجة ١٤٤٨ هـ');
  expect(arabic.format.hijriMonth(12)).toBe('ذو الحجة');
  expect(arabic.format.utcOffset(270)).toBe('غرينتش+٠٤:٣٠');
  expect(english.format.utcOffset(-210)).toBe('UTC−03:30');
});

test('what users wrote stays text inside a string', () => {
  const label = '<b>$t(common.ok) {{label}} $& 12';
  expect(arabic.t('common.increase', { label })).toBe(`زيادة: ${label}`);
});

test.each([
  ['٣٣', 33],
  ['۱۰۰', 100],
  [' 1,000 ', 1000],
  ['١٠٬٠٠٠', 10_000],
  ['−5', -5],
  ['1,5', null],
  ['1.5', null],
  ['', null],
])('%j is read as %s', (typed, expected) => expect(parseWhole(typed)).toBe(expected));

test.each([
  ['Tromsø', 'tromso'],
  ['İstanbul', 'istanbul'],
  ['القَاهِرَة', 'القاهره'],
  ['اللہ', 'الله'],
  ['Al-Ma’idah', 'al maidah'],
])('%s is matched as %s', (text, expected) => expect(folded(text)).toBe(expected));
