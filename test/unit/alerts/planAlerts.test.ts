import fc from 'fast-check';
import { planAlerts } from '../../../src/features/alerts/planAlerts';
import { salawatFault, salawatMinutes } from '../../../src/features/alerts/salawat';
import { PRAYERS } from '../../../src/features/prayer';
import { INITIAL_SETTINGS } from '../../../src/features/settings';
import {
  bundledZone,
  clockOfMinutes,
  DAY_MS,
  dayAt,
  instantAt,
  MINUTE_MS,
  minutesAt,
} from '../../../src/features/time';
import { alertWords } from '../../../src/i18n/labels/alertWords';
import { localeFor } from '../../../src/i18n/locale';
import { useSettings } from '../../../src/store/settingsStore';
import { timetableOn } from '../../../src/store/timetable';
import { ALL_ADHANS, EVERY_ALERT } from '../../support/alertSettings';

const london = bundledZone('Europe/London');
const HOURS = { fajr: 5, dhuhr: 12, asr: 16, maghrib: 19, isha: 21 };

const onTheHour = (zone = london, hours = HOURS) => ({
  zone,
  on: day =>
    Object.fromEntries(PRAYERS.map(name => [name, instantAt(day, hours[name] * 60, zone)])),
});

const plan = (wishes, { now = '2027-01-07T13:05:00Z', ...given } = {}) =>
  planAlerts({
    wishes: { ...INITIAL_SETTINGS, ...wishes },
    timetable: onTheHour(),
    phoneZone: london,
    limit: 64,
    now: new Date(now).getTime(),
    ...given,
  });

const wall = (at, zone = london) => `${dayAt(at, zone)} ${clockOfMinutes(minutesAt(at, zone))}`;
const lines = ({ occurrences }) => occurrences.map(a => `${wall(a.at)} ${a.kind} ${a.sound}`);
const ofKind = ({ occurrences }, kind) => occurrences.filter(alert => alert.kind === kind);

test('nothing is planned until the user asks for something', () => {
  expect(plan({})).toEqual({ occurrences: [], reach: null, armed: [] });
  expect(plan(ALL_ADHANS, { timetable: null }).occurrences).toEqual([]);
});

test('Asr at 16:00 with a 5 minute reminder gives a tone at 15:55 and the adhan at 16:00', () => {
  expect(lines(plan({ ...ALL_ADHANS, reminderLead: 5 })).slice(0, 2)).toEqual([
    '2027-01-07 15:55 before tone',
    '2027-01-07 16:00 adhan adhan',
  ]);
});

test('each prayer and its reminder follow that prayer’s own switch and sound', () => {
  const prayerAlerts = {
    ...INITIAL_SETTINGS.prayerAlerts,
    fajr: { on: true, sound: 'adhan' },
    dhuhr: { on: true, sound: 'silent' },
  };
  expect(lines(plan({ prayerAlerts, reminderLead: 60 })).slice(0, 5)).toEqual([
    '2027-01-08 04:00 before tone',
    '2027-01-08 05:00 adhan adhan',
    '2027-01-08 11:00 before silent',
    '2027-01-08 12:00 adhan silent',
    '2027-01-09 04:00 before tone',
  ]);
});

test('adhans alone fill every slot, with none left out before the last', () => {
  const { occurrences, reach } = plan(ALL_ADHANS, { limit: 500 });
  expect(occurrences).toHaveLength(64);
  expect(reach).toEqual({ until: Date.parse('2027-01-19T21:00Z') });
});

test.each([
  [64, 5],
  [50, 3],
])('with everything on, %i slots hold the next 24 hours and %i days of adhans', (limit, days) => {
  const zones = fc
    .constantFrom('Europe/London', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Jakarta')
    .map(bundledZone);
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2040, 0) });
  fc.assert(
    fc.property(instants, zones, zones, (now, phoneZone, placeZone) => {
      const timetable = onTheHour(placeZone);
      const made = plan(EVERY_ALERT, { now, limit, phoneZone, timetable });
      const { occurrences: all } = made;
      expect(new Set(all.map(({ id }) => id)).size).toBe(limit);
      expect(all).toHaveLength(limit);
      expect(all[0].at).toBeGreaterThan(now);
      expect(all.at(-1).kind).toBe('renew');
      expect(made.reach.firstLeftOut).toBeGreaterThan(now + DAY_MS);
      expect(ofKind(made, 'salawat').length).toBeGreaterThanOrEqual(19);

      const adhans = ofKind(made, 'adhan');
      expect(adhans[0].at - now).toBeLessThanOrEqual(9 * 60 * MINUTE_MS);
      expect(adhans.at(-1).at).toBeGreaterThanOrEqual(now + days * DAY_MS);
      expect(`${PRAYERS},`.repeat(10)).toContain(`${adhans.map(({ prayer }) => prayer)}`);
    }),
  );
});

test('alerts made in Cairo before the clocks skip midnight are right the day after', () => {
  const zone = bundledZone('Africa/Cairo');
  const place = { lat: 30.0444, lng: 31.2357, elevation: 23, timezone: zone.name };
  useSettings.setState({ place, method: 1 });
  const timetable = timetableOn(zone);
  const made = plan(EVERY_ALERT, { now: '2026-04-23T22:00+02:00', timetable, phoneZone: zone });
  const minutesOff = (id, time) =>
    Math.abs(made.occurrences.find(alert => alert.id === id).at - Date.parse(time)) / MINUTE_MS;
  expect(minutesOff('adhan:2026-04-24:fajr', '2026-04-24T04:46+03:00')).toBeLessThanOrEqual(1);
  expect(minutesOff('adhan:2026-04-24:maghrib', '2026-04-24T19:28+03:00')).toBeLessThanOrEqual(1);
  expect(minutesOff('morning:2026-04-24:1', '2026-04-24T07:00+03:00')).toBe(0);
});

test('an Isha after midnight is still to come at five past', () => {
  const timetable = onTheHour(london, { ...HOURS, isha: 24.5 });
  const [first] = plan(ALL_ADHANS, { now: '2027-01-08T00:05Z', timetable }).occurrences;
  expect([first.id, wall(first.at)]).toEqual(['adhan:2027-01-07:isha', '2027-01-08 00:30']);
});

test('an adhan that has sounded is not repeated when its time is refined', () => {
  const { armed } = plan(ALL_ADHANS);
  const firstWith = (asr, earlier) => {
    const timetable = onTheHour(london, { ...HOURS, asr });
    const input = { now: '2027-01-07T16:00:20Z', timetable };
    const again = plan(ALL_ADHANS, { ...input, armed: earlier }).armed;
    return plan(ALL_ADHANS, { ...input, armed: again }).occurrences[0].prayer;
  };
  expect(firstWith(16.05, armed)).toBe('maghrib');
  expect(firstWith(16.05, [])).toBe('asr');
  expect(firstWith(17, armed)).toBe('asr');
});

test.each(['15:59:00', '16:00:02'])('at %s, a reminder due with the adhan waits for it', time => {
  const evening = { on: true, time: '16:00' };
  const wishes = { ...ALL_ADHANS, dailyReminders: { ...INITIAL_SETTINGS.dailyReminders, evening } };
  const dueWith = more =>
    ofKind(plan({ ...wishes, ...more }, { now: `2027-01-07T${time}Z` }), 'evening')[0]?.at;
  expect(dueWith({})).toBe(Date.parse('2027-01-07T16:00:30Z'));
  expect(dueWith({ prayerAlerts: INITIAL_SETTINGS.prayerAlerts }) % MINUTE_MS).toBe(0);
});

describe('fasting reminders', () => {
  const fasting = (switches, now, hijriOffset = 0) => {
    const fastingReminders = { ...INITIAL_SETTINGS.fastingReminders, time: '20:30', ...switches };
    return ofKind(plan({ fastingReminders, hijriOffset }, { now }), 'fasting').map(a => wall(a.at));
  };

  test('come the evening before, once for a white day that is also a Thursday', () => {
    expect(fasting({ thu: true, whiteDays: true }, '2027-01-12T12:00Z').slice(0, 5)).toEqual(
      [13, 20, 21, 22, 27].map(day => `2027-01-${day} 20:30`),
    );
  });

  test('follow the Hijri offset', () => {
    expect(fasting({ whiteDays: true }, '2027-01-12T12:00Z', -1)[0]).toBe('2027-01-21 20:30');
  });

  test('pause for Ramadan, wherever the offset puts it', () => {
    expect(fasting({ mon: true }, '2027-02-02T12:00Z')[0]).toBe('2027-03-14 20:30');
    expect(fasting({ mon: true }, '2027-02-02T12:00Z', -1)[0]).toBe('2027-02-07 20:30');
  });
});

describe('salawat', () => {
  test('are spread evenly over the window, each on a minute of its own', () => {
    const minutes = fc.integer({ min: 0, max: 1439 });
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 20 }), minutes, minutes, (count, start, end) => {
        const spread = {
          count,
          windowStart: clockOfMinutes(start),
          windowEnd: clockOfMinutes(end),
        };
        fc.pre(!salawatFault(spread));
        const times = salawatMinutes(spread);
        const gaps = times.slice(1).map((time, at) => time - times[at]);
        expect([times[0], times.at(-1), new Set(times).size]).toEqual([start, end, count]);
        expect(Math.max(...gaps) - Math.min(...gaps)).toBeLessThanOrEqual(1);
      }),
    );
    expect(salawatMinutes({ count: 1, windowStart: '10:00', windowEnd: '12:00' })).toEqual([660]);
  });

  test.each([
    ['09:00', 'backwards'],
    ['10:00', 'backwards'],
    ['10:18', 'crowded'],
    ['10:19', null],
  ])('twenty from 10:00 to %s: %s', (windowEnd, fault) => {
    expect(salawatFault({ count: 20, windowStart: '10:00', windowEnd })).toBe(fault);
  });
});

test.each([
  [1, 'العصر بعد دقيقة'],
  [2, 'العصر بعد دقيقتين'],
  [5, 'العصر بعد ٥ دقائق'],
  [20, 'العصر بعد ٢٠ دقيقة'],
])('an Arabic reminder for %i minutes reads %s', (reminderLead, title) => {
  const [reminder] = plan({ ...ALL_ADHANS, reminderLead }).occurrences;
  const arabic = localeFor({ language: 'ar', digits: 'language', hourCycle: 24 });
  expect(alertWords(reminder, arabic, { place: 'لندن', zone: london })).toEqual({
    title,
    body: 'لندن، ١٦:٠٠',
  });
});
