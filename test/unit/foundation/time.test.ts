import fc from 'fast-check';
import moment from 'moment-timezone';
import { dayOfHijri, hijriOf } from '../../../src/features/calendar';
import {
  addDays,
  bundledZone,
  dayAt,
  displayZone,
  instantAt,
  isDay,
  isZoneName,
  minutesAt,
  monthStart,
  zoneNames,
} from '../../../src/features/time';

const anyZone = fc.constantFrom(...zoneNames());
const anyMinute = fc
  .integer({ min: Date.UTC(2011, 0) / 60_000, max: Date.UTC(2099, 0) / 60_000 })
  .map(minute => minute * 60_000);

test('the packed zone rules give the offsets of their source', () => {
  fc.assert(
    fc.property(anyZone, anyMinute, (name, at) => {
      expect(bundledZone(name).offsetAt(at)).toBe(0 - moment.tz.zone(name).utcOffset(at));
    }),
    { numRuns: 2000 },
  );
});

test('a wall time leads back to an instant that shows it', () => {
  fc.assert(
    fc.property(anyZone, anyMinute, (name, at) => {
      const zone = bundledZone(name);
      const found = instantAt(dayAt(at, zone), minutesAt(at, zone), zone);
      expect([dayAt(found, zone), minutesAt(found, zone)]).toEqual([
        dayAt(at, zone),
        minutesAt(at, zone),
      ]);
    }),
  );
});

test.each([
  ['Africa/Cairo', '2026-04-24', 0, '2026-04-23T22:00:00Z'],
  ['Africa/Cairo', '2026-04-24', 286, '2026-04-24T01:46:00Z'],
  ['Europe/London', '2026-10-25', 90, '2026-10-25T00:30:00Z'],
])('%s on %s, %i minutes after midnight, is %s', (zone, day, minutes, expected) => {
  expect(instantAt(day, minutes, bundledZone(zone))).toBe(Date.parse(expected));
});

test('the phone keeps its own clock in its own zone, under either name of the zone', () => {
  const phone = { name: 'Asia/Calcutta', offsetAt: () => 330 };
  expect(displayZone('Asia/Kolkata', phone)).toBe(phone);
  expect(displayZone('Asia/Kabul', phone).offsetAt(Date.UTC(2027, 0))).toBe(270);
  expect(isZoneName('constructor')).toBe(false);
});

test('days', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(monthStart('2027-01-31', -1)).toBe('2026-12-01');
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '7-1-1'].map(isDay)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('Hijri dates', () => {
  expect(hijriOf('2026-02-19', -1)).toEqual({ year: 1447, month: 9, day: 1 });
  expect(hijriOf('2026-02-19', 0)).toEqual({ year: 1447, month: 9, day: 2 });
  expect(dayOfHijri({ year: 1453, month: 9, day: 1 }, 0)).toBe('2031-12-16');
  fc.assert(
    fc.property(fc.nat(40_000), fc.integer({ min: -2, max: 2 }), (count, offset) => {
      const day = addDays('1970-01-01', count);
      expect(dayOfHijri(hijriOf(day, offset), offset)).toBe(day);
    }),
  );
});
