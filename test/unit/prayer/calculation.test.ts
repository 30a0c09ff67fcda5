import fc from 'fast-check';
import * as v from 'valibot';
import {
  areInOrder,
  ASR_SCHOOLS,
  METHOD_NAMES,
  parseAngle,
  PRAYERS,
  suggestedMethod,
  timesForDay,
} from '../../../src/features/prayer';
import { NIGHT_RULES, PRAYER_SETTINGS } from '../../../src/features/prayer/settings';
import { addDays, dayAt, minutesOfClock } from '../../../src/features/time';
import { range } from '../../../src/utils/numbers';
import { PLACES, timetableAt } from './places';

const YEAR = range(0, 364).map(count => addDays('2026-01-01', count));

function expectSound(timetable, day) {
  const times = timetable.on(day);
  expect({
    day,
    isOrdered: areInOrder(times),
    endsBeforeFajr: times.isha < timetable.on(addDays(day, 1)).fajr,
    dhuhrDay: dayAt(times.dhuhr, timetable.zone),
  }).toEqual({ day, isOrdered: true, endsBeforeFajr: true, dhuhrDay: day });
}

test.each([
  ['istanbul', 'diyanet', '2022-04-20', { fajr: '04:37', maghrib: '19:55' }],
  ['casablanca', 'morocco', '2026-10-20', { dhuhr: '12:20', maghrib: '17:56' }],
  ['ifrane', 'morocco', '2026-10-06', { fajr: '04:50', sunrise: '06:11', maghrib: '18:06' }],
  ['jakarta', 'kemenag', '2026-05-01', { fajr: '04:36', sunrise: '05:50', maghrib: '17:50' }],
  ['bandung', 'kemenag', '2026-05-01', { sunrise: '05:43', maghrib: '17:50', isha: '18:56' }],
  ['kualaLumpur', 'jakim', '2026-01-01', { fajr: '06:06', dhuhr: '13:19', isha: '20:31' }],
  ['amman', 'jordan', '2026-10-30', { sunrise: '06:45', maghrib: '17:55' }],
  ['singapore', 'singapore', '2026-01-01', { fajr: '05:44', dhuhr: '13:10' }],
  ['cairo', 'egypt', '2026-04-24', { fajr: '04:46', maghrib: '19:28' }],
  ['apia', 'worldLeague', '2026-12-01', { dhuhr: '12:16' }],
])('%s by %s is within a minute of what was published for %s', (place, method, day, published) => {
  const timetable = timetableAt(place, method);
  const ours = timetable.clocksOn(day);
  for (const [name, time] of Object.entries(published)) {
    expect(Math.abs(minutesOfClock(ours[name]) - minutesOfClock(time))).toBeLessThanOrEqual(1);
  }
  expectSound(timetable, day);
});

test('iftar at the city table’s Casablanca is not before the ministry’s', () => {
  const place = { lat: 33.58831, lng: -7.61138, elevation: 27, timezone: 'Africa/Casablanca' };
  const { maghrib } = timesForDay({ ...place, date: '2026-10-20', method: 12, asrSchool: 'shafi' });
  expect(maghrib).toBe('2026-10-20T17:56:00.000Z');
});

test('timesForDay gives ISO datetimes, and refuses what is no date or method', () => {
  const question = { ...PLACES.makkah, date: '2026-01-01', method: 3, asrSchool: 'shafi' };
  expect(timesForDay(question)).toMatchObject({
    date: '2026-01-01',
    fajr: '2026-01-01T02:38:00.000Z',
    maghrib: '2026-01-01T14:50:00.000Z',
    source: 'device',
  });
  expect(timesForDay({ ...question, asrSchool: 'hanafi' }).asr > timesForDay(question).asr).toBe(
    true,
  );
  expect(() => timesForDay({ ...question, date: '2026-02-30' })).toThrow('Not a date');
  expect(() => timesForDay({ ...question, method: 24 })).toThrow('Unknown calculation method');
});

test('Umm al-Qura lengthens Isha from the first of Ramadan to the eve of Eid, and an offset adds', () => {
  const days = ['2026-02-17', '2026-02-18', '2026-03-19', '2026-03-20'];
  const { clocksOn } = timetableAt('makkah', 'ummAlQura');
  expect(days.map(day => clocksOn(day).isha)).toEqual(['19:50', '20:20', '20:32', '20:02']);
  const { isha, maghrib } = timetableAt('makkah', 'ummAlQura', { offsets: { isha: 5 } }).on(
    '2026-03-01',
  );
  expect((isha - maghrib) / 60_000).toBe(125);
});

describe('high latitudes', () => {
  test('Bradford at midsummer has Isha and Fajr by the angle rule, with no true time', () => {
    const timetable = timetableAt('bradford', 'karachi', { asrSchool: 'hanafi' });
    expect(timetable.clocksOn('2027-06-21')).toMatchObject({
      fajr: '02:32',
      asr: '18:52',
      isha: '23:46',
    });
    const estimate = { rule: 'angle', trueTime: null };
    expect(timetable.on('2027-06-21').estimates).toEqual({ fajr: estimate, isha: estimate });
    expect(timetable.on('2027-01-21').estimates).toEqual({});
  });

  test('in Paris in August each angle gives its own Fajr, and a moved one keeps its true time', () => {
    const [by12, by15, by18] = ['france', 'isna', 'karachi'].map(method =>
      timetableAt('paris', method).on('2026-08-01'),
    );
    expect(by12.fajr).toBeGreaterThan(by15.fajr);
    expect(by15.fajr).toBeGreaterThan(by18.fajr);
    const { fajr, estimates } = timetableAt('paris', 'karachi').on('2026-07-15');
    expect(fajr - estimates.fajr.trueTime).toBeGreaterThan(20 * 60_000);
    expect(fajr - estimates.fajr.trueTime).toBeLessThan(60 * 60_000);
  });

  test('true dawn stands all year in Zurich, whichever rule is chosen', () => {
    const [angle, ...others] = NIGHT_RULES.map(nightRule =>
      YEAR.map(timetableAt('zurich', 'worldLeague', { nightRule }).on),
    );
    expect(angle.flatMap(({ estimates }) => Object.keys(estimates))).toEqual([]);
    expect(others).toEqual([angle, angle]);
  });

  test('the rules serve the far south too, each with its own share of the night', () => {
    const [angle, seventh, middle] = NIGHT_RULES.map(nightRule =>
      timetableAt('ushuaia', 'worldLeague', { nightRule }).on('2026-12-21'),
    );
    expect([angle, seventh, middle].map(({ estimates }) => estimates.fajr.rule)).toEqual(
      NIGHT_RULES,
    );
    expect(middle.fajr).toBeLessThan(angle.fajr);
    expect(angle.fajr).toBeLessThan(seventh.fajr);
  });

  test.each(METHOD_NAMES)('%s keeps Oslo’s own sun, and a twilight of real length', method => {
    const timetable = timetableAt('oslo', method);
    const faulty = YEAR.filter((_, index) => index % 10 === 0)
      .map(timetable.on)
      .filter(
        ({ fajr, sunrise, maghrib, isha, estimates }) =>
          estimates.sunrise || sunrise - fajr < 40 * 60_000 || isha - maghrib < 5 * 60_000,
      );
    expect(faulty).toEqual([]);
  });

  test('Tromsø has sound times on every day, from the nearest latitude when it must', () => {
    const timetable = timetableAt('tromso');
    YEAR.forEach(day => expectSound(timetable, day));
    expect(timetable.clocksOn('2026-01-19').dhuhr).toBe('11:56');
    expect(timetable.on('2026-01-19').estimates.asr.rule).toBe('nearestLatitude');
    expect(timetable.on('2026-12-21').estimates.sunrise).toEqual({
      rule: 'nearestLatitude',
      trueTime: null,
    });
    expect(Object.keys(timetable.on('2026-06-21').estimates)).toEqual([
      'fajr',
      'sunrise',
      'maghrib',
      'isha',
    ]);
  });
});

test('any inhabited place, date, method, school, rule and offsets give sound times', () => {
  const offset = fc.oneof(fc.constant(0), fc.integer({ min: -60, max: 60 }));
  const angle = fc.integer({ min: 9, max: 22 });
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(PLACES)),
      fc.option(fc.integer({ min: -7800, max: 8300 })),
      fc.constantFrom(...METHOD_NAMES),
      fc.integer({ min: 0, max: 27_000 }),
      fc.record({
        asrSchool: fc.constantFrom(...ASR_SCHOOLS),
        nightRule: fc.constantFrom(...NIGHT_RULES),
        customAngles: fc.record({ fajr: angle, isha: angle }),
        offsets: fc.oneof(
          fc.constant({}),
          fc.record(Object.fromEntries(PRAYERS.map(prayer => [prayer, offset]))),
        ),
      }),
      (place, hundredths, method, count, settings) => {
        const lat = hundredths === null ? place.lat : hundredths / 100;
        expectSound(timetableAt({ ...place, lat }, method, settings), addDays('2020-01-01', count));
      },
    ),
    { numRuns: 1000 },
  );
});

test('an offset stops short of the neighbouring time', () => {
  const { fajr, sunrise, maghrib, isha } = timetableAt('tromso', 'worldLeague', {
    offsets: { fajr: 60, isha: -60 },
  }).on('2026-06-21');
  expect([sunrise - fajr, isha - maghrib]).toEqual([60_000, 60_000]);
});

test.each([
  ['TR', 'diyanet', 'shafi'],
  ['PK', 'karachi', 'hanafi'],
  ['SA', 'ummAlQura', 'shafi'],
  ['JP', 'worldLeague', 'shafi'],
  [null, 'worldLeague', 'shafi'],
])('%s is offered %s and the %s Asr', (country, name, asrSchool) => {
  expect(suggestedMethod(country)).toEqual({ method: METHOD_NAMES.indexOf(name), asrSchool });
});

test('stored method numbers keep their meaning', () => {
  expect(METHOD_NAMES.join(' ')).toBe(
    'worldLeague egypt karachi ummAlQura isna dubai kuwait qatar singapore diyanet jakim kemenag ' +
      'morocco jordan moonsighting tehran france russia algeria tunisia portugal gulf jafari custom',
  );
});

test('an angle is read as typed, and a zero angle or unknown method is never accepted', () => {
  expect(['18,5', '١٨٫٥°', ' 18.5 '].map(parseAngle)).toEqual([18.5, 18.5, 18.5]);
  expect(['0', '', '23', '1e1', '-18'].map(parseAngle)).toEqual([null, null, null, null, null]);
  expect(v.is(PRAYER_SETTINGS.customAngles.schema, { fajr: 0, isha: 0 })).toBe(false);
  expect(v.is(PRAYER_SETTINGS.method.schema, 99)).toBe(false);
});
