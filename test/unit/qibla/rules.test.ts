import { Coordinates, Qibla } from 'adhan';
import fc from 'fast-check';
import {
  decimalYearOf,
  declinationAt,
  easedHeading,
  guidanceFor,
  isDeclinationEstimated,
  qiblaFrom,
  windOf,
} from '../../../src/features/qibla';
import { turnBetween } from '../../../src/utils/angles';

const CAPE_TOWN = { lat: -33.9249, lng: 18.4241, elevation: 0 };

test('London faces 119°, 4,794 km away', () => {
  const { bearing, distanceKm } = qiblaFrom({ lat: 51.5074, lng: -0.1278 });
  expect(bearing).toBeCloseTo(118.987, 3);
  expect(Math.round(distanceKm)).toBe(4794);
  expect([bearing, 359].map(windOf)).toEqual(['se', 'n']);
});

test('the Kaaba and its antipode have a distance', () => {
  expect(qiblaFrom({ lat: 21.4225, lng: 39.8262 }).distanceKm).toBe(0);
  expect(qiblaFrom({ lat: -21.4225, lng: -140.1738 }).distanceKm).toBeCloseTo(20_015, 0);
});

test('bearings agree with adhan’s everywhere', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -89, max: 89 }),
      fc.integer({ min: -180, max: 180 }),
      (lat, lng) => {
        expect(
          turnBetween(qiblaFrom({ lat, lng }).bearing, Qibla(new Coordinates(lat, lng))),
        ).toBeCloseTo(0, 1);
      },
    ),
  );
});

test('in Cape Town in 2027, a magnetic heading of 50.2° is the qibla', () => {
  const declination = declinationAt(CAPE_TOWN, decimalYearOf('2027-01-01'));
  expect(declination).toBeCloseTo(-26.86, 1);
  expect(50.2 + declination).toBeCloseTo(qiblaFrom(CAPE_TOWN).bearing, 1);
});

test('after 2030 the declination goes on drifting, as an estimate', () => {
  const warning = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const at = year => declinationAt(CAPE_TOWN, year);
  expect(at(2033) - at(2029)).toBeCloseTo(at(2029) - at(2025), 1);
  expect(at(2099)).toBe(at(2040));
  expect(at(1970)).toBe(at(2025));
  expect([2029.9, 2030].map(isDeclinationEstimated)).toEqual([false, true]);
  warning.mockRestore();
});

test('the dial settles on any heading by the short way, also across north', () => {
  expect(easedHeading(359, 1)).toBeGreaterThan(359);
  fc.assert(
    fc.property(fc.integer({ min: -2000, max: 2000 }), fc.nat(359), (start, measured) => {
      let shown = start;
      for (let step = 0; step < 20; step++) shown = easedHeading(shown, measured);
      expect(Math.abs(shown - start)).toBeLessThanOrEqual(180);
      expect(turnBetween(shown, measured)).toBeCloseTo(0, 0);
    }),
  );
});

test('guidance names the side, and holds alignment through a tremble', () => {
  let told;
  const said = [170, 90, 5, 2, 5, -5, -7, -40].map(turn => (told = guidanceFor(turn, told)));
  expect(said.join(' ')).toBe(
    'behind right slightlyRight aligned aligned aligned slightlyLeft left',
  );
});
