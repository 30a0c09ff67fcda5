import fc from 'fast-check';
import { duaOfDay } from '../../../src/features/dhikr/duaOfDay';
import { peopleProblem, withNames } from '../../../src/features/dhikr/personalDua';
import { duaSearch, nameSearch } from '../../../src/features/dhikr/textSearch';
import { addDays } from '../../../src/features/time';
import { loadDivineNames, loadDuas } from '../../../src/services/content/texts';
import { readPersonalDua, storePersonalDua } from '../../../src/services/records/duaRecords';
import { range } from '../../../src/utils/numbers';
import { testServices } from '../../support/testServices';

const { content, database } = testServices();

test('from any day, the du’a of the day goes through a deck of any size before repeating', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 400 }), fc.nat(30_000), (size, offset) => {
      const deck = range(1, size).map(id => ({ id }));
      const drawn = deck.map(({ id }) => duaOfDay(deck, addDays('2010-01-01', offset + id)));
      expect(drawn.sort((a, b) => a.id - b.id)).toEqual(deck);
    }),
  );
});

test('every du’a of the deck has its day before any comes again', async () => {
  const { duas } = await loadDuas(content);
  const drawn = duas.map((_, day) => duaOfDay(duas, addDays('2027-01-01', day)));
  expect(new Set(drawn).size).toBe(duas.length);
});

test.each([
  ['ربنا آتنا في الدنيا حسنة', 2, 201],
  ['اجعلني مقيم الصلاة', 14, 40],
  ['سبحانك اني كنت من الظالمين', 21, 87],
  ['rabbi zidnee ilma', 20, 114],
  ['KNOWLEDGE more', 20, 114],
])('%s finds the du’a of %i:%i', async (query, surah, ayah) => {
  const found = duaSearch(await loadDuas(content))(query);
  expect(found.map(dua => dua.source)).toContainEqual(expect.objectContaining({ surah, ayah }));
  expect(found.length).toBeLessThan(5);
});

test.each([
  ['raheem', 3],
  ['Ar-Rahman', 2],
  ['الرحمان', 2],
  ['القدوس', 5],
  ['٩٩', 99],
])('%s finds Name %i alone', async (query, number) => {
  const { names } = await loadDivineNames(content);
  expect(nameSearch(names)(query).map(name => name.number)).toEqual([number]);
});

test('names are split at either comma, tidied and kept once', () => {
  expect(withNames(['Mum'], ' Abu  Bakr,, Mum;مريم، خالد\n')).toEqual([
    'Mum',
    'Abu Bakr',
    'مريم',
    'خالد',
  ]);
  expect(peopleProblem(range(1, 100).map(String))).toBeNull();
  expect(peopleProblem(range(1, 101).map(String))).toBe('people');
  expect(peopleProblem(['x'.repeat(101)])).toBe('name');
});

test('a personal du’a is stored as typed, never cut, and dropped only when wholly blank', async () => {
  const dua = {
    id: 'a',
    text: ` It's "ours" <b>\n`,
    people: ["O'Neil"],
    createdAt: '2027-01-07T13:05:00.000Z',
  };
  const store = changes =>
    database.write(records => storePersonalDua(records, { ...dua, ...changes }));
  const stored = () => database.read(records => readPersonalDua(records, 'a'));

  await store({});
  await expect(store({ text: 'x'.repeat(20_001) })).rejects.toThrow();
  expect(await stored()).toEqual(dua);
  await store({ text: '' });
  expect(await stored()).toMatchObject({ people: ["O'Neil"] });
  await store({ text: ' ', people: [] });
  expect(await stored()).toBeNull();
});
