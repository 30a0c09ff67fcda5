import * as v from 'valibot';
import { fixedTimesSource } from '../../../dev/standIns/prayerTimes';
import { onlineDaySchema } from '../../../src/features/prayer/refinement';
import { readServiceAddress } from '../../../src/features/prayer/serviceAddress';
import { bundledZone } from '../../../src/features/time';
import { calendarQuery } from '../../../src/services/prayerTimes/calendarQuery';
import { readCalendar } from '../../../src/services/prayerTimes/calendarReply';
import { httpTimesSource } from '../../../src/services/prayerTimes/httpTimesSource';
import { startTimesServer } from '../../support/timesServer';
import { calculationAt, timetableAt } from './places';

let server;
beforeEach(async () => void (server = await startTimesServer()));
afterEach(() => server.close());

function ask(source) {
  const { lat, lng, method, asrSchool, ...details } = calculationAt('cairo');
  return source.fetchDays(lat, lng, method, asrSchool, '2026-12-30', 3, {
    ...details,
    address: server.address,
  });
}

describe.each([
  ['the HTTP client', httpTimesSource()],
  ['the stand-in', fixedTimesSource(() => (server.manner.status ? 'refuse' : 'fixed times'))],
])('%s', (_, source) => {
  test('gives the days asked for, as ISO datetimes that refine the device’s', async () => {
    const online = v.parse(v.array(onlineDaySchema), await ask(source));
    expect(online.map(({ date }) => date)).toEqual(['2026-12-30', '2026-12-31', '2027-01-01']);
    expect(timetableAt('cairo', 'worldLeague', { online }).on('2027-01-01').source).toBe('online');
  });

  test('rejects when refused', async () => {
    server.manner = { status: 429 };
    await expect(ask(source)).rejects.toThrow();
  });
});

test('only rounded coordinates, the zone and the calculation are sent', async () => {
  await ask(httpTimesSource());
  const [{ pathname, searchParams }] = server.requests;
  expect(pathname).toBe('/v1/calendar/from/30-12-2026/to/01-01-2027');
  expect(Object.fromEntries(searchParams)).toEqual({
    latitude: '30.04',
    longitude: '31.24',
    timezonestring: 'Africa/Cairo',
    method: '3',
    school: '0',
    latitudeAdjustmentMethod: '1',
    tune: '0,0,0,1,0,0,0,0,0',
    iso8601: 'true',
  });
});

test.each([
  '<html>Sign in</html>',
  '{"data":"Please specify a valid latitude"}',
  '{"data":[]}',
  '{"data":[{"timings":{}}]}',
])('the reply %s is rejected', async body => {
  server.manner = { body };
  await expect(ask(httpTimesSource())).rejects.toThrow();
});

test('a slow service is given up on', async () => {
  server.manner = { isSilent: true };
  await expect(ask(httpTimesSource(50))).rejects.toThrow('timeout');
});

test.each([
  ['bradford', 'moonsighting', { method: 15, tune: '0,0,0,5,0,3,0,0,0' }],
  ['istanbul', 'diyanet', { method: 13, tune: '0,0,0,0,0,0,0,0,0' }],
  ['kualaLumpur', 'jakim', { method: 99, methodSettings: '18,0,18', tune: '0,2,-1,3,2,2,0,2,0' }],
  ['bandung', 'kemenag', { method: 20, tune: '0,2,-7,3,2,7,0,2,0' }],
  ['ifrane', 'morocco', { method: 99, tune: '0,0,-7,5,1,8,0,0,0' }],
  ['oslo', 'worldLeague', { latitudeAdjustmentMethod: 3 }],
])('%s by %s asks for what the service lacks', (place, method, expected) => {
  expect(calendarQuery(calculationAt(place, method))).toMatchObject(expected);
});

test('a reply’s late Isha, plain clock times and dashes are understood', () => {
  const timings = {
    Fajr: '-----',
    Sunrise: '03:54 (CEST)',
    Dhuhr: '2026-06-21T13:19:00+02:00',
    Asr: '2026-06-21T18:00:00+02:00',
    Maghrib: '2026-06-21T22:44:00+02:00',
    Isha: '2026-06-21T00:12:00+02:00',
  };
  const reply = { data: [{ date: { gregorian: { date: '21-06-2026' } }, timings }] };
  expect(readCalendar(reply, bundledZone('Europe/Oslo'))).toMatchObject([
    {
      date: '2026-06-21',
      fajr: null,
      sunrise: '2026-06-21T01:54:00.000Z',
      isha: '2026-06-21T22:12:00.000Z',
    },
  ]);
});

test.each([
  [' Times.Example/ ', { address: 'https://times.example' }],
  [
    'HTTPS://times.example/api/v1/calendar/2026/6?latitude=1',
    { address: 'https://times.example/api' },
  ],
  ['localhost:٨٠٨٠', { address: 'http://localhost:8080' }],
  ['http://[::1]:8080', { address: 'http://[::1]:8080' }],
  ['http://times.example', { fault: 'insecure' }],
  ['http://localhost.times.example', { fault: 'insecure' }],
  ['https://me:secret@times.example', { fault: 'malformed' }],
  ['ftp://times.example', { fault: 'malformed' }],
  ['mosque', { fault: 'malformed' }],
  ['', { fault: 'malformed' }],
])('the address %j reads as %j', (typed, reading) => {
  expect(readServiceAddress(typed)).toEqual(reading);
});
