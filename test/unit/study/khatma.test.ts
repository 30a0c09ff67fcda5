import fc from 'fast-check';
import * as v from 'valibot';
import { khatmaSchema } from '../../../src/features/khatma/khatma';
import {
  abandoned,
  beginKhatma,
  endAtPlannedPace,
  endDateOf,
  endingOn,
  fractionRead,
  plannedPagesADay,
  readUpTo,
  shareOn,
} from '../../../src/features/khatma/progress';
import { addDays } from '../../../src/features/time';
import {
  readActiveKhatma,
  readPastKhatmas,
  storeKhatma,
} from '../../../src/services/records/khatmaRecords';
import { range } from '../../../src/utils/numbers';
import { testServices } from '../../support/testServices';

const START = '2027-01-07';
const day = count => addDays(START, count);
const MONTH = beginKhatma('a', { startPage: 1, startDate: START, days: 30 });

test('a month from page 1 is 21 pages a day and ends 29 days on', () => {
  expect(plannedPagesADay(MONTH)).toBe(21);
  expect(endDateOf(MONTH)).toBe('2027-02-05');
});

test('two missed days are spread over the rest', () => {
  const khatma = readUpTo(MONTH, 21, START);
  expect(shareOn(khatma, day(3))).toMatchObject({ pages: 22, firstPage: 22, daysLeft: 27 });
});

test('the day’s range holds through a part, the whole, more, and an undoing', () => {
  let khatma = readUpTo(MONTH, 21, START);
  for (const [page, phase] of [
    [30, 'reading'],
    [42, 'met'],
    [200, 'met'],
    [21, 'reading'],
  ]) {
    khatma = readUpTo(khatma, page, day(1));
    expect(shareOn(khatma, day(1))).toMatchObject({
      firstPage: 22,
      lastPage: 42,
      nextPage: page + 1,
      phase,
    });
  }
});

test('a correction to before the day began moves its range back', () => {
  const khatma = readUpTo(readUpTo(MONTH, 210, START), 21, day(1));
  expect(shareOn(khatma, day(1))).toMatchObject({ firstPage: 22, lastPage: 42 });
});

test('a clock set back keeps what was read', () => {
  const khatma = readUpTo(MONTH, 100, day(10));
  expect(shareOn(khatma, day(2))).toMatchObject({ phase: 'reading', firstPage: 101, pages: 18 });
});

test('a future start waits with its first day’s pages', () => {
  expect(shareOn(MONTH, day(-9))).toMatchObject({ phase: 'waiting', lastPage: 21, daysLeft: 30 });
});

test('past its end it offers a date at the planned pace', () => {
  const khatma = readUpTo(MONTH, 500, day(20));
  expect(shareOn(khatma, day(29))).toMatchObject({ phase: 'reading', lastPage: 604 });
  expect(shareOn(khatma, day(400))).toMatchObject({ phase: 'overdue', pages: 104, daysLeft: 0 });

  const extended = v.parse(khatmaSchema, endingOn(khatma, endAtPlannedPace(khatma, day(400))));
  expect(shareOn(extended, day(400))).toMatchObject({ phase: 'reading', pages: 21, daysLeft: 5 });
});

test('it is done at the last page and not before', () => {
  const khatma = { ...MONTH, startPage: 582 };
  expect(readUpTo(khatma, 603, START).status).toBe('active');
  expect(readUpTo(khatma, 604, START)).toMatchObject({
    status: 'done',
    pagesRead: 23,
    endedOn: START,
  });
  expect(fractionRead(readUpTo(MONTH, 603, START))).toBe(0.99);
});

test('any pattern of missed, part and extra days covers each page exactly once', () => {
  const effort = fc.constantFrom(0, 0, 0.3, 0.5, 1, 1, 1.5, 4);
  const plans = fc.record({
    startPage: fc.integer({ min: 1, max: 604 }),
    days: fc.integer({ min: 7, max: 365 }),
  });

  fc.assert(
    fc.property(plans, fc.array(effort, { maxLength: 400, size: 'max' }), (plan, efforts) => {
      let khatma = beginKhatma('a', { ...plan, startDate: START });
      const covered = [];
      let at = 0;
      for (; khatma.status === 'active'; at++) {
        const { firstPage, lastPage, pages } = shareOn(khatma, day(at));
        const remaining = 605 - plan.startPage - covered.length;
        expect(pages).toBe(Math.ceil(remaining / Math.max(1, plan.days - at)));

        const stop = Math.min(604, firstPage - 1 + Math.round(pages * (efforts[at] ?? 1)));
        if (stop < firstPage) continue;
        covered.push(...range(firstPage, stop));
        khatma = v.parse(khatmaSchema, readUpTo(khatma, stop, day(at)));
        expect(shareOn(khatma, day(at)).lastPage).toBe(lastPage);
      }
      expect(covered).toEqual(range(plan.startPage, 604));
      expect(at).toBeLessThanOrEqual(Math.max(plan.days, efforts.length + 1));
    }),
  );
});

test('only one is active at a time, and past ones are listed from the latest', async () => {
  const { database } = testServices();
  const store = khatma => database.write(records => storeKhatma(records, khatma));
  const second = { ...MONTH, id: 'b' };

  await store(MONTH);
  await store(second);
  expect(await database.read(readActiveKhatma)).toEqual(MONTH);
  await store(abandoned(MONTH, day(1)));
  await store(second);
  await store(MONTH);
  expect(await database.read(readActiveKhatma)).toEqual(second);

  await store(readUpTo(second, 604, day(5)));
  expect(await database.read(readActiveKhatma)).toBeNull();
  const past = await database.read(records => readPastKhatmas(records, 9));
  expect(past.map(({ status }) => status)).toEqual(['done', 'abandoned']);
  await expect(store({ ...MONTH, pagesRead: 604 })).rejects.toThrow();
});
