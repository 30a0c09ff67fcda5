import fc from 'fast-check';
import {
  dayOfHijri,
  fastsOn,
  hijriOf,
  monthAround,
  occasionOn,
  presentOccasion,
  upcomingOccasions,
} from '../../../src/features/calendar';
import { addDays, daysBetween } from '../../../src/features/time';
import { range } from '../../../src/utils/numbers';

const days = fc.integer({ min: 0, max: 25_000 }).map(count => addDays('2020-01-01', count));
const offsets = fc.integer({ min: -2, max: 2 });
const next = (id, from, offset = 0) => upcomingOccasions(from, offset).find(one => one.id === id);

test('an offset of -1 starts Ramadan 1447 on 19 February, as in Malaysia', () => {
  expect(hijriOf('2026-02-19', 0)).toEqual({ year: 1447, month: 9, day: 2 });
  expect(next('ramadan', '2026-02-01', -1).day).toBe('2026-02-19');
  expect(monthAround('2026-03-01', 'hijri', -1).first).toBe('2026-02-19');
});

test('Ramadan 1453 starts on 16 December 2031', () => {
  expect(next('ramadan', '2031-06-01')).toMatchObject({ day: '2031-12-16', date: { year: 1453 } });
});

test('the last ten nights begin at sunset on the 20th of Ramadan', () => {
  const { beginsOn } = next('lastTenNights', '2027-01-07');
  expect(hijriOf(beginsOn, 0)).toEqual({ year: 1448, month: 9, day: 20 });
});

test('each event comes once in the year ahead, in order, from today on', () => {
  expect(upcomingOccasions('2027-03-09', 0)[0]).toMatchObject({
    id: 'eidAlFitr',
    day: '2027-03-09',
  });
  fc.assert(
    fc.property(days, offsets, (today, offset) => {
      const coming = upcomingOccasions(today, offset);
      const dates = [today, ...coming.map(({ day }) => day)];
      expect(dates).toEqual([...dates].sort());
      expect(daysBetween(today, dates.at(-1))).toBeLessThan(356);
      expect(new Set(coming.map(({ id }) => id)).size).toBe(12);
      for (const { id, day } of coming) expect(occasionOn(hijriOf(day, offset))).toBe(id);
    }),
  );
});

test('months follow one another with no day missing or doubled', () => {
  fc.assert(
    fc.property(days, offsets, fc.constantFrom('hijri', 'gregorian'), (day, offset, reckoning) => {
      const { first, last } = monthAround(day, reckoning, offset);
      expect(first <= day && day <= last).toBe(true);
      expect(reckoning === 'hijri' ? hijriOf(first, offset).day : +first.slice(8)).toBe(1);
      expect(monthAround(addDays(last, 1), reckoning, offset).first).toBe(addDays(last, 1));
    }),
  );
});

test('no voluntary fast falls in Ramadan, on an Eid or on the days of Tashriq', () => {
  const closed = [
    ...range(1, 29).map(day => [9, day]),
    [10, 1],
    ...range(10, 13).map(day => [12, day]),
  ];
  fc.assert(
    fc.property(fc.integer({ min: 1440, max: 1520 }), offsets, (year, offset) => {
      const fasts = (month, day) => fastsOn(dayOfHijri({ year, month, day }, offset), offset);
      expect(closed.flatMap(([month, day]) => fasts(month, day))).toEqual([]);
      expect(fasts(12, 14)).toContain('whiteDays');
      expect(range(1, 29).filter(day => fasts(2, day).includes('whiteDays'))).toEqual([13, 14, 15]);
    }),
  );
});

test.each([
  ['2027-01-22', null, null],
  ['2027-01-22', '2027-01-23', { id: 'midShaban', when: 'tonight' }],
  ['2027-01-23', '2027-01-23', { id: 'midShaban', when: 'tonight' }],
  ['2027-01-23', null, { id: 'midShaban', when: null }],
  ['2027-01-23', '2027-01-24', null],
  ['2027-03-08', '2027-03-09', { id: 'eidAlFitr', when: 'tomorrow' }],
  ['2027-03-09', '2027-03-09', { id: 'eidAlFitr', when: null }],
  ['2027-03-09', '2027-03-10', { id: 'eidAlFitr', when: null }],
])('on %s, in the night of %s, the occasion is %j', (today, night, occasion) => {
  expect(presentOccasion(today, night, 0)).toEqual(occasion);
});
