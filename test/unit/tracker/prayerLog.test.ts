import { plantSeed } from '../../../dev/seeds';
import {
  countOutcomes,
  latestPrayerDay,
  outcomeOf,
  weekStartOf,
} from '../../../src/features/tracker/prayerLog';
import {
  readWeekLog,
  setExcused,
  stepOutcome,
} from '../../../src/services/records/prayerLogRecords';
import { loadSettings } from '../../../src/store/settingsStore';
import { currentTimetable } from '../../../src/store/timetable';
import { testServices } from '../../support/testServices';

async function tracker(seed = 'london') {
  const services = testServices();
  const { database, clock } = services;
  await plantSeed(services, seed);
  await loadSettings(services);
  const timetable = await currentTimetable(services);
  const tap = (date, prayer, times = 1) =>
    Promise.all(
      Array.from({ length: times }, () =>
        database.write(records =>
          stepOutcome(records, { date, prayer }, { timetable, now: clock.now() }),
        ),
      ),
    );
  const week = (first = '2027-01-04') => database.read(records => readWeekLog(records, first));
  return { database, timetable, tap, week };
}

test('taps go from unset to on time, late, missed and unset again', async () => {
  const { tap, week } = await tracker();
  for (const outcome of ['on_time', 'late', 'missed', undefined]) {
    await tap('2027-01-07', 'dhuhr');
    expect(outcomeOf(await week(), { date: '2027-01-07', prayer: 'dhuhr' })).toBe(outcome);
  }
});

test('a prayer whose time has not come cannot be logged', async () => {
  const { tap, week } = await tracker();
  await tap('2027-01-07', 'asr');
  await tap('2027-01-08', 'fajr');
  expect((await week()).entries).toEqual([]);
});

test('a week counts what was logged in it, and an excused day keeps its marks uncounted', async () => {
  const { database, tap, week } = await tracker();
  await tap('2027-01-03', 'isha');
  await tap('2027-01-04', 'fajr');
  await tap('2027-01-05', 'fajr', 2);
  await tap('2027-01-05', 'asr', 3);
  expect(countOutcomes(await week())).toEqual({ on_time: 1, late: 1, missed: 1 });
  await database.write(records => setExcused(records, '2027-01-05', true));
  expect(countOutcomes(await week())).toEqual({ on_time: 1, late: 0, missed: 0 });
  await database.write(records => setExcused(records, '2027-01-05', false));
  expect(countOutcomes(await week())).toEqual({ on_time: 1, late: 1, missed: 1 });
});

test('ten years of records give a week only its own', async () => {
  const { entries, excused } = await (await tracker('decade')).week('2020-06-01');
  expect(entries.length + 5 * excused.length).toBe(35);
});

test('until Fajr the tracker opens on yesterday, whose Isha is the present prayer', async () => {
  const { timetable } = await tracker();
  expect(latestPrayerDay(timetable, Date.parse('2027-01-08T00:05Z'))).toBe('2027-01-07');
  expect(latestPrayerDay(timetable, timetable.on('2027-01-08').fajr)).toBe('2027-01-08');
});

test('a week starts on the language’s first weekday', () => {
  expect([1, 6].map(first => weekStartOf('2027-01-03', first))).toEqual([
    '2026-12-28',
    '2027-01-02',
  ]);
});
