import { addDays } from '../../src/features/time';
import { activityKey, type Activity } from '../../src/features/wird/wird';
import {
  DUA_FAVOURITES,
  PERSONAL_DUAS,
  TASBIH_PROGRAMS,
  WIRD_DAYS,
  WIRD_ITEMS,
} from '../../src/services/database/tables';
import { range } from '../../src/utils/numbers';
import type { Seeder } from './seeder';

const WIRD: Activity[] = [
  { type: 'adhkar', refId: 'morning' },
  { type: 'dua', refId: 'sayyid-al-istighfar' },
  { type: 'tasbih', refId: 'sample-0' },
  { type: 'adhkar', refId: 'evening' },
  { type: 'surah', refId: '67' },
];

const DUAS = [
  {
    text: 'O Allah, give my parents health and ease, and let me be good to them.',
    people: ['Mum', 'Dad'],
  },
  { text: 'اللهم يسّر لأختي امتحاناتها، وبارك لها في وقتها وعلمها.', people: ['مريم'] },
  { text: 'Guide me to work that is good for my faith and my family.', people: [] },
];

const DAYS_BETWEEN_LAPSES = 41;
const DAYS_BETWEEN_DUAS = 10;

export const seedDhikr: Seeder = async (records, { today, days }) => {
  const noonBefore = (back: number) => `${addDays(today, -back)}T12:00:00.000Z`;
  const keys = WIRD.map(activityKey);
  const history = range(0, days).map(at => {
    const run = at === days ? 0 : at % DAYS_BETWEEN_LAPSES;
    return { date: addDays(today, at - days), done: run > 0 ? keys : keys.slice(0, 2), run };
  });

  await records.put(WIRD_DAYS, history);
  await records.put(
    WIRD_ITEMS,
    WIRD.map((item, order) => ({ ...item, id: `sample-${order}`, order })),
  );
  await records.put(TASBIH_PROGRAMS, {
    id: 'sample-0',
    name: 'On the way home',
    steps: [
      { phrase: 'أستغفر الله', count: 70 },
      { phrase: 'الحمد لله', count: 30 },
    ],
    createdAt: noonBefore(days),
  });
  await records.put(DUA_FAVOURITES, [
    { duaId: 'good-in-both-worlds' },
    { duaId: 'increase-in-knowledge' },
  ]);
  await records.put(
    PERSONAL_DUAS,
    range(0, 2 + Math.floor(days / DAYS_BETWEEN_DUAS)).map(at => ({
      ...DUAS[at % DUAS.length]!,
      id: `sample-${at}`,
      createdAt: noonBefore(1 + at * DAYS_BETWEEN_DUAS),
    })),
  );
};
