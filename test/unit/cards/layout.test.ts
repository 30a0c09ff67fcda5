import fc from 'fast-check';
import { builtContent } from '../../../content/build/generated';
import {
  CARD_HEIGHTS,
  FIRST_SUBJECTS,
  fit,
  GREETINGS,
  paramsOf,
  quranPassage,
  spacedWords,
  spokenPassage,
  subjectOf,
  wordWidth,
} from '../../../src/features/cards';
import { TRANSLATIONS, verseAt, wordsOf } from '../../../src/features/quran';
import { localeFor } from '../../../src/i18n/locale';
import { loadMeasures, loadPassages, loadTextGroups } from '../../../src/services/content/cards';
import { loadQuranText, loadTranslation } from '../../../src/services/content/quranText';
import { loadScript } from '../../../src/services/content/script';
import { BACKDROPS } from '../../../src/theme/cards/backdrops';
import { drawCard } from '../../../src/theme/cards/drawCard';
import { LETTERINGS } from '../../../src/theme/cards/lettering';
import { range } from '../../../src/utils/numbers';
import { contrast } from '../../support/contrast';

const content = builtContent();

const passagesOf = (subject, { language = 'en', isTranslated = true, edition = 'sahih' } = {}) =>
  loadPassages(content, subject, {
    locale: localeFor({ language, digits: 'language', hourCycle: 24 }),
    isTranslated,
    edition,
  });

const allTexts = async () => (await loadTextGroups(content)).flatMap(group => group.texts);

async function expectWhole(subject, { shape, lettering, ...wording }) {
  const measures = await loadMeasures(content);
  const passages = await passagesOf(subject, wording);
  const { lines, height } = drawCard(passages, { backdrop: 'rose', shape, lettering }, measures);
  const words = parts => parts.flatMap(part => spacedWords(part.text ?? ''));
  expect(words(lines)).toEqual(words(passages));

  const astray = lines.filter(({ text, font, size, middle }) => {
    const ems = text.split(/( )/).reduce((sum, word) => sum + wordWidth(measures, font, word), 0);
    return ems * size > 871 || size < 12 || middle < 112 || middle > height - 112;
  });
  expect(astray).toEqual([]);
}

test('any paragraphs are fitted with every word once, in order, inside the room', () => {
  const paragraph = fc.record({
    widths: fc.array(fc.integer({ min: 1, max: 30 }), {
      minLength: 1,
      maxLength: 200,
      size: 'max',
    }),
    space: fc.constant(0.3),
    leading: fc.constantFrom(1.3, 1.9),
    above: fc.constantFrom(0, 0.5),
    normal: fc.integer({ min: 20, max: 170 }),
    give: fc.constantFrom(0.3, 0.8, 1),
  });
  fc.assert(
    fc.property(fc.array(paragraph, { minLength: 1, maxLength: 4 }), paragraphs => {
      const { rows } = fit(paragraphs, 800, 600);
      expect(rows.map(runs => runs.flatMap(({ from, to }) => range(from, to - 1)))).toEqual(
        paragraphs.map(({ widths }) => range(0, widths.length - 1)),
      );
      expect(
        rows.flat().filter(row => row.width > 800.001 || row.top + row.height > 600.001),
      ).toEqual([]);
    }),
    { numRuns: 40 },
  );
});

test('lines are of even length, so that no word stands alone', () => {
  const paragraph = {
    widths: Array(6).fill(1),
    space: 0,
    leading: 1,
    above: 0,
    normal: 10,
    give: 0,
  };
  expect(fit([paragraph], 50, 100).rows[0].map(row => row.to - row.from)).toEqual([3, 3]);
});

describe.each(Object.keys(LETTERINGS))('in the %s font', lettering => {
  test.each(Object.keys(CARD_HEIGHTS))(
    '2:282 is whole on a %s card, however it is worded',
    async shape => {
      const wordings = [{ isTranslated: false }, ...TRANSLATIONS.map(edition => ({ edition }))];
      for (const language of ['en', 'ar']) {
        for (const wording of wordings) {
          await expectWhole(subjectOf({ verse: '2:282' }), {
            shape,
            lettering,
            language,
            ...wording,
          });
        }
      }
    },
  );

  test.each(['en', 'ar'])(
    'every du’a, dhikr, Name and greeting is whole on a square in %s',
    async language => {
      const subjects = [
        ...(await allTexts()).map(({ id }) => ({ kind: 'text', id })),
        ...range(1, 99).map(id => ({ kind: 'name', id })),
        ...GREETINGS.map(id => ({ kind: 'greeting', id })),
      ];
      for (const subject of subjects)
        await expectWhole(subject, { shape: 'square', lettering, language });
    },
    60_000,
  );
});

test('a card of any verse holds exactly its words', async () => {
  const script = await loadScript(content);
  const wrong = (await loadQuranText(content)).filter(
    (verse, at) => spokenPassage(quranPassage(script, verseAt(at))) !== wordsOf(verse).join(' '),
  );
  expect(wrong).toEqual([]);
}, 60_000);

test('a du’a from the Quran is drawn in the mushaf’s script, with the words that it quotes', async () => {
  const quoted = (await allTexts()).filter(text => 'surah' in text.source);
  expect(quoted.length).toBeGreaterThan(35);
  for (const { id, arabic, basmala } of quoted) {
    const drawn = (await passagesOf({ kind: 'text', id })).filter(passage => passage.script);
    const words = arabic.replace(/\u00a0[٠-٩]+/g, '');
    expect(drawn.map(spokenPassage)).toEqual(basmala ? [basmala, words] : [words]);
  }
});

test('every letter of every translation has been measured', async () => {
  const { widths } = await loadMeasures(content);
  for (const edition of TRANSLATIONS) {
    const letters = new Set((await loadTranslation(content, edition)).join(''));
    expect([...letters].filter(letter => !widths[letter])).toEqual([]);
  }
});

test('the reference stays without the translation, and a greeting cites nothing', async () => {
  const references = [];
  for (const subject of FIRST_SUBJECTS) {
    const passages = await passagesOf(subject, { isTranslated: false });
    references.push(passages.findLast(passage => passage.role === 'reference')?.text);
  }
  expect(references).toEqual([
    'Surah Al-Baqarah 2:152',
    'Sahih al-Bukhari 3370',
    expect.stringContaining('Tirmidhi 3507'),
    undefined,
  ]);
});

test('a link names its subject, and a bad one names nothing', async () => {
  expect(FIRST_SUBJECTS.map(paramsOf).map(subjectOf)).toEqual(FIRST_SUBJECTS);
  for (const bad of [{ verse: '2:287' }, { verse: '' }, { name: 'x' }, { greeting: 'toString' }]) {
    expect(subjectOf(bad)).toBeNull();
  }
  for (const unknown of [{ name: '0' }, { name: '100' }, { text: 'nothing' }]) {
    expect(await passagesOf(subjectOf(unknown))).toBeNull();
  }
});

test.each(Object.entries(BACKDROPS))(
  'words can be read on %s',
  (_, { text, accent, ground, light }) => {
    const ratios = [text, accent].flatMap(ink => [contrast(ink, ground), contrast(ink, light)]);
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);
