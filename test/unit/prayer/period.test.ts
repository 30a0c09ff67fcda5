import fc from 'fast-check';
import { hijriOf } from '../../../src/features/calendar';
import { comingRamadan, fastIn, lastThirdAfter, periodAt } from '../../../src/features/prayer';
import { range } from '../../../src/utils/numbers';
import { PLACES, timetableAt } from './places';

test('an Isha after midnight belongs to its own day, and can be next', () => {
  const timetable = timetableAt('oslo');
  const { last, next } = periodAt(timetable, Date.parse('2026-06-22T00:05+02:00'));
  expect([last.name, next.name, next.day, timetable.clock(next.at)]).toEqual([
    'maghrib',
    'isha',
    '2026-06-21',
    '00:12',
  ]);
});

test('just after midnight it is yesterday’s Isha, and today’s Fajr is next', () => {
  const timetable = timetableAt('cairo', 'egypt');
  const { last, next } = periodAt(timetable, Date.parse('2026-04-23T00:05+02:00'));
  expect(last).toMatchObject({ name: 'isha', day: '2026-04-22' });
  expect([next.name, next.day, timetable.clock(next.at)]).toEqual(['fajr', '2026-04-23', '03:47']);
});

test('a prayer is current from its first instant, and sunrise is never next', () => {
  const timetable = timetableAt('cairo');
  const { fajr } = timetable.on('2027-01-07');
  expect(periodAt(timetable, fajr - 1).next.name).toBe('fajr');
  expect(periodAt(timetable, fajr)).toMatchObject({
    last: { name: 'fajr' },
    next: { name: 'dhuhr' },
  });
});

test('every moment lies in a period of less than a day, wherever midnight falls', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(PLACES)), fc.nat(525_600), (place, minutes) => {
      const now = Date.UTC(2027, 0, 1, 0, minutes);
      const { last, next } = periodAt(timetableAt(place), now);
      return last.at <= now && now < next.at && next.at - last.at < 86_400_000;
    }),
    { numRuns: 200 },
  );
});

test('the last third is measured in real time across a change of the clocks', () => {
  const timetable = timetableAt('cairo', 'egypt');
  expect(timetable.clock(lastThirdAfter(timetable, '2026-04-22'))).toBe('00:41');
  expect(timetable.clock(lastThirdAfter(timetable, '2026-04-23'))).toBe('01:40');
});

test.each(range(-2, 2))('at offset %i Ramadan has each of its days once', offset => {
  for (const today of ['2026-03-01', '2026-03-25', '2027-01-07', '2031-12-20']) {
    const { year, days } = comingRamadan(today, offset);
    expect([29, 30]).toContain(days.length);
    expect(days.at(-1) >= today).toBe(true);
    expect(days.map(day => hijriOf(day, offset))).toEqual(
      range(1, days.length).map(day => ({ year, month: 9, day })),
    );
  }
});

test('an offset of -1 starts Ramadan 1447 on 19 February, as JAKIM did', () => {
  expect(comingRamadan('2026-02-19', -1).days[0]).toBe('2026-02-19');
  expect(comingRamadan('2026-02-19', 0).days[1]).toBe('2026-02-19');
});

test.each([
  ['2026-02-17T17:00', null],
  ['2026-02-17T19:00', '1 suhoor'],
  ['2026-02-18T03:00', '1 suhoor'],
  ['2026-02-18T06:00', '1 iftar'],
  ['2026-02-18T19:00', '2 suhoor'],
  ['2026-03-19T18:00', '30 iftar'],
  ['2026-03-19T19:00', null],
])('at %s in Makkah the fast awaited is %s', (time, expected) => {
  const timetable = timetableAt('makkah', 'ummAlQura');
  const fast = fastIn(periodAt(timetable, Date.parse(`${time}+03:00`)), timetable, 0);
  expect(fast && `${fast.number} ${fast.awaits}`).toBe(expected);
});
