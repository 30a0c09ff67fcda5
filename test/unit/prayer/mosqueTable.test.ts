import * as v from 'valibot';
import { firstUnlikelyDay, withImport } from '../../../src/features/prayer/mosque/importing';
import { mosqueDays, mosqueTableSchema } from '../../../src/features/prayer/mosque/mosqueTable';
import { PLACES, timetableAt } from './places';

const minutes = { fajr: 112, sunrise: NaN, dhuhr: 794, asr: 1132, maghrib: 1304, isha: 1374 };
const file = (...days) => ({ fileName: 'june.csv', days: days.map(day => ({ day, minutes })) });
const mosque = withImport(null, file('2026-06-21', '2026-06-23'), PLACES.bradford);

test('the mosque’s times stand on its dates, with no offset, and other dates are calculated', () => {
  const timetable = timetableAt('bradford', 'karachi', { mosque, offsets: { fajr: 10 } });
  expect(timetable.clocksOn('2026-06-21')).toMatchObject({
    fajr: '01:52',
    sunrise: '04:36',
    isha: '22:54',
  });
  expect(timetable.on('2026-06-21').estimates).toEqual({});
  expect([20, 21, 22, 23, 24].map(day => timetable.on(`2026-06-${day}`).source)).toEqual([
    'device',
    'mosque',
    'device',
    'mosque',
    'device',
  ]);
});

test('they hold in the next town, and not after a journey', () => {
  const sourceAt = (lat, lng) =>
    timetableAt({ ...PLACES.bradford, lat, lng }, 'karachi', { mosque }).on('2026-06-21').source;
  expect([sourceAt(53.8, -1.55), sourceAt(51.5, -0.13)]).toEqual(['mosque', 'device']);
});

test('a second file adds to the first and corrects it, unless it is for another town', () => {
  const later = { ...minutes, isha: 1452 };
  const update = {
    fileName: 'new.csv',
    days: ['2026-06-23', '2026-07-01'].map(day => ({ day, minutes: later })),
  };
  expect(mosqueDays(withImport(mosque, update, PLACES.bradford))).toEqual([
    { day: '2026-06-21', minutes },
    ...update.days,
  ]);
  expect(mosqueDays(withImport(mosque, update, PLACES.oslo))).toEqual(update.days);
});

test('the stored form is stable, and a damaged one is refused', () => {
  expect(mosque.times).toBe(`0152----1314185221442254${'-'.repeat(24)}0152----1314185221442254`);
  expect(v.is(mosqueTableSchema, mosque)).toBe(true);
  expect(v.is(mosqueTableSchema, { ...mosque, times: mosque.times.slice(1) })).toBe(false);
});

test.each([
  ['leaves out summer time', 1244],
  ['has it twice', 1364],
  ['breaks the fast ten minutes before sunset', 1291],
])('a file that %s is pointed out', (_, maghrib) => {
  const day = '2026-06-21';
  expect(firstUnlikelyDay([{ day, minutes }], PLACES.bradford)).toBeNull();
  expect(firstUnlikelyDay([{ day, minutes: { ...minutes, maghrib } }], PLACES.bradford)).toBe(day);
});
