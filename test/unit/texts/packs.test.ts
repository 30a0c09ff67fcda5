import { builtContent } from '../../../content/build/generated';
import { readAuthored, textsIn } from '../../../content/build/texts/authored';
import { loadCourses } from '../../../src/services/content/courses';
import {
  loadAzkarSets,
  loadDivineNames,
  loadGuidedPrograms,
  loadRemembrance,
} from '../../../src/services/content/texts';
import { folded } from '../../../src/utils/text';

const content = builtContent();

const everyText = () =>
  Promise.all(textsIn(readAuthored()).map(({ id }) => loadRemembrance(content, id)));

const itemOf = async (set, id) =>
  (await loadAzkarSets(content)).find(found => found.id === set).items.find(item => item.id === id);

test('every authored text is in some pack, and an unknown id gives null', async () => {
  expect(await everyText()).not.toContain(null);
  expect(await loadRemembrance(content, 'constructor')).toBeNull();
});

test('a Quranic du’a is read from the du’a pack alone', async () => {
  const text = jest.fn(content.text);
  const dua = await loadRemembrance({ ...content, text }, 'increase-in-knowledge');
  expect(folded(dua.arabic)).toBe('رب زدني علما 114');
  expect(text.mock.calls).toEqual([['duas.pack']]);
});

test('a shared text takes its count and evidence from the set that uses it', async () => {
  expect(await itemOf('after-prayer', 'allahu-akbar')).toMatchObject({
    count: 33,
    evidence: [{ book: 'muslim', number: 597 }],
  });
  expect(await itemOf('sleep', 'allahu-akbar')).toMatchObject({
    count: 34,
    timing: { en: 'On going to bed' },
    evidence: [{ book: 'bukhari', number: 5362 }],
  });
});

test('the morning form of an evening wording keeps no word of the evening', async () => {
  const { arabic, source } = await itemOf('morning', 'morning-kingdom');
  expect(folded(arabic)).toMatch(/^اصبحنا واصبح الملك لله.*هذا اليوم وشر ما بعده /);
  expect(folded(arabic)).not.toMatch(/امس|ليل|بعدها/);
  expect(source).toEqual({ book: 'muslim', number: 2723 });
});

test('the guided programs have the counts of their hadith', async () => {
  const programs = await loadGuidedPrograms(content);
  expect(
    Object.fromEntries(programs.map(({ id, steps }) => [id, steps.map(step => step.count)])),
  ).toMatchObject({
    'subhanallah-33': [33],
    'after-prayer': [33, 33, 33, 1],
    bedtime: [33, 33, 34],
  });
});

/** The consonants that are never silent, and never merge into a different neighbour in writing. */
const SOUNDS = {
  ب: 'b',
  ث: 'th',
  ج: 'j',
  ح: 'ḥ',
  خ: 'kh',
  ذ: 'dh',
  ر: 'r',
  ز: 'z',
  ش: 'sh',
  س: 's',
  ص: 'ṣ',
  ض: 'ḍ',
  ط: 'ṭ',
  ظ: 'ẓ',
  ع: '‘',
  غ: 'gh',
  ف: 'f',
  ق: 'q',
  ك: 'k',
  م: 'm',
};

test('each transliteration has its Arabic’s consonants, so a passage starts and ends with its du’a', async () => {
  const undoubled = sounds => sounds.filter((sound, at) => sound !== sounds[at - 1]).join(' ');
  const latin = new RegExp(Object.values(SOUNDS).join('|'), 'g');
  const { names } = await loadDivineNames(content);
  const inLessons = (await loadCourses(content))
    .flatMap(course => course.lessons)
    .flatMap(lesson => lesson.claims.flatMap(claim => claim.recite));
  const differing = [...(await everyText()), ...inLessons, ...names]
    .map(({ arabic, transliteration }) => ({
      written: undoubled([...arabic].flatMap(letter => SOUNDS[letter] ?? [])),
      spoken: undoubled(transliteration.toLowerCase().match(latin) ?? []),
      transliteration,
    }))
    .filter(({ written, spoken }) => written !== spoken);
  expect(differing).toEqual([]);
});
