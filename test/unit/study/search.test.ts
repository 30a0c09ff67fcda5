import fc from 'fast-check';
import { packageJson } from '../../../content/build/step';
import { TRANSLATIONS, verseAt, verseIndex, verseKey, wordsOf } from '../../../src/features/quran';
import { loadVerseSearch } from '../../../src/services/content/quranSearch';
import { loadQuranText, loadTranslation } from '../../../src/services/content/quranText';
import { testServices } from '../../support/testServices';

const { content } = testServices();
const keysOf = verses => verses.map(index => verseKey(verseAt(index)));
const anyVerse = fc.integer({ min: 0, max: 6235 });
let arabic, english, text;

beforeAll(async () => {
  arabic = await loadVerseSearch(content, 'ar');
  english = await loadVerseSearch(content, 'en');
  text = await loadQuranText(content);
});

describe('Arabic', () => {
  test.each([
    ['الصلاة', 61],
    ['الصلاه', 61],
    ['الصَّلَاةَ', 61],
    ['الصـــلاة', 61],
    ['السماوات', 183],
    ['السموات', 183],
    ['يا أيها الذين آمنوا', 89],
    ['ياايها الذين امنوا', 89],
    ['يأيها الذين ءامنوا', 89],
    ['یا ایها الذین آمنوا', 89],
    ['إبراهيم', 63],
    ['ابراهیم', 63],
    ['داود', 16],
    ['داوود', 16],
    ['حاسوب', 0],
  ])('%s is in %i verses', (query, count) => {
    expect(arabic(query).together).toHaveLength(count);
  });

  test.each([
    ['يا بني اسرائيل', '2:40 2:47 2:122 5:72 20:80 61:6'],
    ['قل ہو اللہ احد', '112:1'],
    ['قل هو ﷲ احد', '112:1'],
    ['﴿قُلْ هُوَ اللَّهُ أَحَدٌ﴾ [الإخلاص: ١]', '112:1'],
    ['قل هو الله احد الله الصمد', '112:1 112:2'],
    ['و التين و الزيتون', '95:1'],
    ['ربي اشرح لي صدري', '20:25'],
    ['امرأة فرعون', '28:9 66:11'],
  ])('%s finds %s', (query, keys) => {
    expect(keysOf(arabic(query).together).join(' ')).toBe(keys);
  });

  test.each([
    ['رحمة الله', 'رحمه الله', 'رحمت الله'],
    ['رءوف رحيم', 'رؤوف رحيم', 'رئوف رحيم'],
    ['مسئولا', 'مسؤولا'],
    ['المؤمنين', 'المومنين'],
    ['على كل شيء قدير', 'علي كل شئ قدير', 'على كل شىء قدير'],
    ['إن شاء الله', 'انشاء الله', 'انشاءالله'],
    ['القرآن', 'القران', 'القرءان'],
  ])('the spellings of %s find the same verses', (usual, ...others) => {
    const expected = new Set(arabic(usual).together);
    expect(expected.size).toBeGreaterThan(0);
    for (const other of others) expect(new Set(arabic(other).together)).toEqual(expected);
  });

  test.each([
    ['مئة', 'مائة'],
    ['واليل اذا سجي', 'والليل إذا سجى'],
  ])('%s lists the verses of %s first', (typed, usual) => {
    const expected = new Set(arabic(usual).together);
    expect(expected.size).toBeGreaterThan(0);
    expect(new Set(arabic(typed).together.slice(0, expected.size))).toEqual(expected);
  });

  test('a whole word comes before one with a particle, and that before a part of a word', () => {
    const order = keysOf(arabic('نور').together);
    const places = ['24:35', '2:257', '2:17'].map(key => order.indexOf(key));
    expect(places).not.toContain(-1);
    expect(places).toEqual([...places].sort((a, b) => a - b));
  });

  test('words that never stand together are found apart, in either order', () => {
    const hits = arabic('موسى فرعون');
    expect(hits.together).toEqual([]);
    expect(keysOf(hits.apart)).toContain('7:104');
    expect(arabic('فرعون موسى').apart).toEqual(hits.apart);
    expect(hits.wordsIn(verseIndex({ surah: 7, ayah: 104 }))).toEqual([1, 2]);
  });

  test.each([
    ['الصلاة', 2, 3, [4]],
    ['يا أيها الناس', 2, 21, [0, 1]],
    ['آمنا بما', 3, 53, [1, 2]],
    ['يا ابن أم', 20, 94, [1]],
    ['استقاموا', 72, 16, [1]],
    ['أتأمرون', 2, 44, [0]],
    ['احد الله الصمد', 112, 2, [0, 1]],
  ])('%s marks its words of %i:%i', (query, surah, ayah, words) => {
    expect(arabic(query).wordsIn(verseIndex({ surah, ayah }))).toEqual(words);
  });

  test.each(['hafs', 'hafs-v13', 'imla', 'tanzil-simple-min', 'tanzil-simple-clean'])(
    'a verse pasted from the %s text finds itself',
    edition => {
      const verses = packageJson(`@ghoran/text/json/quran-text-${edition}.json`);
      fc.assert(fc.property(anyVerse, at => arabic(verses[at]).together.includes(at)));
    },
  );

  test('a verse in Uthmani spelling with its marks stripped finds itself', () => {
    const bare = at => text[at].replace(/[\p{M}\p{Lm}]/gu, '').replaceAll('ٱ', 'ا');
    const property = fc.property(anyVerse, at => arabic(bare(at)).together.includes(at));
    fc.assert(property, { examples: [[verseIndex({ surah: 2, ayah: 168 })]] });
  });

  test('any three words copied from a verse are marked in it', () => {
    fc.assert(
      fc.property(anyVerse, fc.nat(), (at, offset) => {
        const words = wordsOf(text[at]);
        fc.pre(words.length >= 3);
        const first = offset % (words.length - 2);
        const hits = arabic(words.slice(first, first + 3).join(' '));
        expect(hits.together).toContain(at);
        expect(hits.wordsIn(at)).toEqual(expect.arrayContaining([first, first + 1, first + 2]));
      }),
    );
  });
});

describe('English', () => {
  const marked = (hits, verse) => {
    const { text: passage, spans } = hits.passageOf(verse);
    return spans.map(span => passage.slice(...span));
  };

  test('the verses with the very word in the chosen edition come first', async () => {
    for (const edition of TRANSLATIONS) {
      const verses = await loadTranslation(content, edition);
      const scanned = verses.flatMap((verse, at) => (/\bmercy\b/i.test(verse) ? [at] : []));
      const first = english('Mercy', edition).together.slice(0, scanned.length);
      expect(first.sort((a, b) => a - b)).toEqual(scanned);
    }
  });

  test('a short verse comes before a long one', () => {
    expect(keysOf(english('with hardship', 'sahih').together).slice(0, 2)).toEqual([
      '94:5',
      '94:6',
    ]);
  });

  test('a wording of another edition is found, shown in it and marked', () => {
    const hits = english('hardship goeth ease', 'sahih');
    expect(keysOf(hits.together)).toEqual(['94:5', '94:6']);
    expect(hits.passageOf(hits.together[0]).edition).toBe('pickthall');
    expect(marked(hits, hits.together[0])).toEqual(['hardship goeth ease']);
  });

  test.each([
    ['pati', 2, 45, ['patience']],
    ['orphans', 93, 6, ['orphan']],
    ['quran', 55, 2, ["Qur'an"]],
    ['pharoah', 79, 17, ['Pharaoh']],
    ['olive fig', 95, 1, ['fig', 'olive']],
  ])('%s finds and marks %i:%i', (query, surah, ayah, words) => {
    const hits = english(query, 'sahih');
    const verse = verseIndex({ surah, ayah });
    expect([...hits.together, ...hits.apart]).toContain(verse);
    expect(marked(hits, verse)).toEqual(words);
  });

  test('a guess at a misspelt word is said to be one', () => {
    expect(english('pharoah', 'sahih').isApproximate).toBe(true);
    expect(english('pharaoh', 'sahih').isApproximate).toBe(false);
  });
});

test('any text is a query, and no verse is listed twice or with nothing marked', () => {
  const typed = fc.string({
    unit: fc.constantFrom(...'ءئؤاأويىةهلمنپٰ .*([\\^$?aeht1'),
    maxLength: 8,
  });
  fc.assert(
    fc.property(fc.oneof(typed, fc.string({ unit: 'grapheme' })), query => {
      for (const hits of [arabic(query), english(query, 'itani')]) {
        const all = [...hits.together, ...hits.apart];
        expect(new Set(all).size).toBe(all.length);
        for (const verse of all.slice(-3)) {
          expect(hits.wordsIn?.(verse) ?? hits.passageOf(verse).spans).not.toEqual([]);
        }
      }
    }),
    { numRuns: 300 },
  );
});
