import { displayZone } from '../../../src/features/time';
import { systemClock } from '../../../src/services/clock';

const WINTER = Date.parse('2026-01-15T12:00:00Z');

afterEach(() => jest.restoreAllMocks());

test('after a journey the offsets are those of the new zone, though Hermes keeps the old', () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(WINTER);
  // Not what the bundled rules say of London: until it moves, the phone's own rules hold.
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);
  let name = 'Europe/London';
  const clock = systemClock(() => name);
  expect(clock.zone().offsetAt(WINTER)).toBe(60);

  name = 'Asia/Riyadh';
  now.mockReturnValue(WINTER + 1000);
  const arrived = clock.zone();
  expect(displayZone('Asia/Riyadh', arrived).offsetAt(WINTER)).toBe(180);

  now.mockReturnValue(WINTER + 2000);
  expect(clock.zone()).toBe(arrived);
});
