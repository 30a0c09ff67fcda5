import fc from 'fast-check';
import { hafsText } from '../../../content/build/quranSources';
import { claimsIn } from '../../../verify/quotations/claims';
import { hadithFigures, quranFigure } from '../../../verify/quotations/figures';
import { judge } from '../../../verify/quotations/judge';
import { findWording } from '../../../verify/quotations/wording';

const OURS = 'لَا إِلَهَ إِلَّا اللَّهُ، لَهُ الْمُلْكُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ';
const RECORDED = 'قَالَ ‏"‏ لاَ إِلَهَ إِلاَّ اللَّهُ لَهُ الْمُلْكُ وَهُوَ عَلَى كُلِّ شَىْءٍ قَدِيرٌ ‏"‏ ‏.‏';

const record = (number, grade, arabic = RECORDED) => ({
  number,
  arabic,
  grades: [
    { by: 'Another grader', grade: 'Sahih' },
    ...(grade ? [{ by: 'Al-Albani', grade }] : []),
  ],
});
const BOOK = [
  record(1, 'Hasan'),
  record(2, 'Hasan', 'غُفْرَانَكَ'),
  record(3, 'Daif'),
  record(4, null),
  record(4, 'Sahih', 'غُفْرَانَكَ'),
  record(5, 'Sahih Muquf'),
  record(6, null),
];

const faultOf = (arabic, cited = {}, options = {}) =>
  judge(
    { arabic, citation: { book: 'tirmidhi', number: 1, grade: 'hasan', ...cited } },
    BOOK,
    options,
  ).fault;

describe('a wording', () => {
  test('is found across the old spelling and the order of marks', () => {
    expect(findWording(OURS, [RECORDED])).toMatchObject({
      wrongVowels: [],
      unconfirmed: 0,
      skipped: [],
    });
    expect(faultOf(OURS.replace(/([\u064b-\u0650])\u0651/g, '\u0651$1'))).toBeUndefined();
    expect(faultOf(OURS.normalize('NFC'))).toBeUndefined();
    expect(findWording('عِلْمًا', ['عِلْماً']).wrongVowels).toEqual([]);
    expect(findWording('الِاثْنَيْنِ', ['الاِثْنَيْنِ']).wrongVowels).toEqual([]);
  });

  test.each(['صلى الله عليه وسلم', 'صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ'])('may have ﷺ for %s', spelt => {
    expect(findWording('تَوَضَّأَ النَّبِيُّ ﷺ مَرَّةً', [`تَوَضَّأَ النَّبِيُّ ${spelt} مَرَّةً`])).toMatchObject({
      wrongVowels: [],
      skipped: [],
    });
  });

  test('fails with any one letter changed, and with any one mark changed or lost', () => {
    const placesOf = pattern =>
      fc.constantFrom(...[...OURS.matchAll(pattern)].map(found => found.index));
    const changed = (at, to) => OURS.slice(0, at) + to + OURS.slice(at + 1);
    fc.assert(
      fc.property(placesOf(/[ء-ي]/g), placesOf(/[\u064b-\u0652]/g), (letter, mark) => {
        expect(faultOf(changed(letter, 'ظ'))).toBe('wording');
        expect(faultOf(changed(mark, OURS[mark] === '\u064f' ? '\u0650' : '\u064f'))).toBe(
          'vowels',
        );
        expect(faultOf(changed(mark, ''))).toBe('vowels');
      }),
    );
  });

  test.each([
    ['phrases out of order', 'لَهُ الْمُلْكُ، لَا إِلَهَ إِلَّا اللَّهُ'],
    ['a word lost inside a phrase', 'وَهُوَ عَلَى شَيْءٍ قَدِيرٌ'],
    ['a part of a word', 'هُوَ عَلَى كُلِّ شَيْءٍ'],
    ['a phrase said once and quoted twice', 'لَهُ الْمُلْكُ، لَهُ الْمُلْكُ'],
    ['no Arabic at all', '…'],
  ])('fails with %s', (_, arabic) => expect(faultOf(arabic)).toBe('wording'));

  test('reports the words that it passes over, in its closest reading', () => {
    const quotation = 'إِلَّا اللَّهُ، وَهُوَ';
    expect(findWording(quotation, [RECORDED]).skipped).toEqual(['لَهُ', 'الْمُلْكُ']);
    expect(findWording(quotation, [`${RECORDED} إِلاَّ اللَّهُ وَهُوَ`]).skipped).toEqual([]);
  });

  test('counts the vowels that a bare record cannot confirm', () => {
    expect(findWording('لَهُ الْمُلْكُ', ['لَهُ الملك'])).toMatchObject({ vowels: 4, unconfirmed: 2 });
  });
});

test.each([
  ['a number that the book lacks', { number: 9 }, 'number'],
  ['the number of another hadith', { number: 2 }, 'wording'],
  ['a better grade than the record’s', { grade: 'sahih' }, 'grade'],
  ['no grade', { grade: undefined }, 'grade'],
  ['a weak record shown as sound', { number: 3, grade: 'sahih' }, 'grade'],
  ['a weak record shown as weak', { number: 3, grade: 'daif' }, 'grade'],
  ['the grade of another record of that number', { number: 4, grade: 'sahih' }, 'wording'],
  ['a Companion’s saying shown as the Prophet’s', { number: 5, grade: 'sahih' }, 'grade'],
  ['only another grader’s word', { number: 6, grade: 'sahih' }, 'grade'],
  ['Muslim and no grade', { book: 'muslim', number: 6, grade: undefined }, undefined],
])('a citation with %s', (_, cited, fault) => expect(faultOf(OURS, cited)).toBe(fault));

test('a weak source passes only where it is allowed and shown as weak', () => {
  expect(faultOf(OURS, { number: 3, grade: 'daif' }, { mayBeWeak: true })).toBeUndefined();
  expect(faultOf(OURS, { number: 3 }, { mayBeWeak: true })).toBe('grade');
});

test('citations are found at any depth, and each fault fails its own figure', () => {
  const cite = number => ({ book: 'tirmidhi', number, grade: 'hasan' });
  const { hadith, quran } = claimsIn([
    {
      lessons: [
        { quote: { arabic: OURS, source: cite(1) }, sources: [cite(2), { surah: 1, ayah: 7 }] },
      ],
    },
    { arabic: 'غُفْرَانُكَ', source: cite(2) },
    { arabic: OURS, source: { book: 'ahmad', number: 7, grade: 'sahih' } },
    {
      evidence: [
        { book: 'bukhary', number: 1 },
        { surah: 1, ayah: 8 },
      ],
    },
    { arabic: 'مَلِكِ النَّاسِ', source: { surah: 114, ayah: 2 } },
  ]);
  const figures = [
    ...hadithFigures(hadith, new Map([['tirmidhi', BOOK]])),
    quranFigure(quran, hafsText()),
  ];

  expect(figures.map(({ ok, value }) => [ok, value.replace(/\s+/g, ' ')])).toEqual([
    [false, '3 of 4 bukhary 1: no such record'],
    [true, '2 of 2'],
    [false, '1 of 2 tirmidhi 2: غُفْرَانُكَ ≠ غُفْرَانَكَ'],
    [true, expect.stringMatching(/^0 of \d\d$/)],
    [true, '0'],
    [true, '1 ahmad 7'],
    [false, expect.stringMatching(/^1 of 3 .*no passage.*is retyped/)],
  ]);
});
