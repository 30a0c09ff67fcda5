import { readCourses } from '../../../content/build/courses/authoredCourses';
import { compileCourses } from '../../../content/build/courses/compileCourses';
import { hafsText } from '../../../content/build/quranSources';
import { readAuthored } from '../../../content/build/texts/authored';

const quran = hafsText();
const texts = readAuthored();

const firstClaim = ({ courses }) => courses[0].lessons[0].claims[0];

test.each([
  ['A claim has no source: Islam stands on five', all => (firstClaim(all).sources = [])],
  ['No hadith has the id lost', all => firstClaim(all).sources.push('lost')],
  ['The Quran has no passage', all => firstClaim(all).sources.push({ surah: 1, ayah: 8 })],
  ['No text has the id lost', all => (firstClaim(all).recite = ['lost'])],
  ['No lesson uses spare', ({ hadith }) => hadith.push({ ...hadith[0], id: 'spare' })],
  ['An id appears twice: testimony', ({ courses }) => (courses[1].lessons[0].id = 'testimony')],
  ['An id appears twice: tashahhud', ({ recited }) => (recited[0].id = 'tashahhud')],
])('the build stops with “%s”', (message, damage) => {
  const authored = readCourses();
  damage(authored);
  expect(() => compileCourses(authored, texts, quran)).toThrow(message);
});

test('the course on prayer gives every word of a prayer, in the order that it is said', () => {
  const prayer = compileCourses(readCourses(), texts, quran).find(({ id }) => id === 'prayer');
  const said = prayer.lessons
    .flatMap(lesson => lesson.claims)
    .filter(claim => claim.kind === 'step')
    .flatMap(step => step.recite);

  expect(said.map(words => words.transliteration.split(/,? /, 2).join(' '))).toEqual([
    'Allāhu akbar.',
    'Subḥānakallāhumma wa',
    'A‘ūdhu billāhi',
    'Bismillāhir-raḥmānir-raḥīm. Al-ḥamdu',
    'Qul huwallāhu',
    'Subḥāna rabbiyal-‘aẓīm.',
    'Sami‘allāhu liman',
    'Subḥāna rabbiyal-a‘lā.',
    'Rabbighfir lī',
    'At-taḥiyyātu lillāhi',
    'Allāhumma ṣalli',
    'As-salāmu ‘alaykum',
  ]);
  for (const verse of quran.slice(0, 7)) expect(said[3].arabic).toContain(verse);
});
