import { ONBOARDED_IN_LONDON } from '../../../dev/seeds/london';
import { fixedTimesSource } from '../../../dev/standIns/prayerTimes';
import { calculationOf } from '../../../src/features/prayer/calculationOf';
import { rejectedDifferences } from '../../../src/features/prayer/refinement';
import { httpTimesSource } from '../../../src/services/prayerTimes/httpTimesSource';
import { refineTimes, useRefinement } from '../../../src/store/refinementStore';
import { loadSettings, saveSettings, useSettings } from '../../../src/store/settingsStore';
import { currentTimetable, onTimetableChange } from '../../../src/store/timetable';
import { memoryKeyValue } from '../../fakes/memoryKeyValue';
import { testServices } from '../../support/testServices';
import { startTimesServer } from '../../support/timesServer';

const TODAY = '2027-01-07';
const CACHE_KEY = 'munis.cache.refinedDays';
const place = { ...ONBOARDED_IN_LONDON.place, lat: 51.51, lng: -0.13 };
let server, services, device;

const shown = async (day = TODAY) => (await currentTimetable(services)).on(day);
const log = () =>
  rejectedDifferences(calculationOf(useSettings.getState()), useRefinement.getState().cache.days);

async function restart(changes = {}) {
  services = {
    ...services,
    keyValue: memoryKeyValue({ ...Object.fromEntries(services.keyValue.items), ...changes }),
  };
  await loadSettings(services);
}

async function refine(manner) {
  server.manner = manner;
  await saveSettings({ timesService: server.address });
  await refineTimes(services);
}

beforeEach(async () => {
  server = await startTimesServer();
  services = testServices({ prayerTimes: httpTimesSource() });
  await loadSettings(services);
  await saveSettings({ place });
  device = await shown();
});
afterEach(() => {
  jest.useRealTimers();
  server.close();
});

test('with no address nothing is asked', async () => {
  const fetchDays = jest.fn();
  await refineTimes({ ...services, prayerTimes: { fetchDays } }, { again: true });
  expect(fetchDays).not.toHaveBeenCalled();
  expect(useRefinement.getState().status).toBe('idle');
});

test('five minutes are taken for today and 30 days, and offsets come afterwards', async () => {
  await saveSettings({ prayerOffsets: { fajr: 20, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 } });
  await refine({ minutesOff: 5 });
  expect(await shown()).toMatchObject({
    source: 'online',
    fajr: device.fajr + 25 * 60_000,
    asr: device.asr + 5 * 60_000,
  });
  expect([(await shown('2027-02-06')).source, (await shown('2027-02-07')).source]).toEqual([
    'online',
    'device',
  ]);
  expect(log()).toEqual([]);
});

test('six minutes are logged and not taken', async () => {
  await refine({ minutesOff: -6 });
  expect(await shown()).toEqual(device);
  expect(log()).toHaveLength(31 * 6);
  expect(log()[0]).toEqual({
    day: TODAY,
    name: 'fajr',
    device: device.fajr,
    online: device.fajr - 6 * 60_000,
  });
});

test.each([{ status: 503 }, { body: '{"data":' }])(
  'after %j the device’s times stay, offline',
  async manner => {
    await refine(manner);
    expect(await shown()).toEqual(device);
    expect(useRefinement.getState().status).toBe('offline');
    await refine({});
    expect([(await shown()).source, useRefinement.getState().status]).toEqual(['online', 'idle']);
  },
);

test('a service is waited for 8 seconds', async () => {
  await saveSettings({ timesService: server.address });
  jest.useFakeTimers();
  void refineTimes({ ...services, prayerTimes: fixedTimesSource(() => 'time out') });
  await jest.advanceTimersByTimeAsync(7999);
  expect(useRefinement.getState().status).toBe('asking');
  await jest.advanceTimersByTimeAsync(1);
  expect(useRefinement.getState().status).toBe('offline');
});

test('refined days are asked for once a day, and outlast a restart with no network', async () => {
  await refine({ minutesOff: 2 });
  await refineTimes(services);
  expect(server.requests).toHaveLength(1);
  await restart();
  services.clock.setTo('2027-01-08T09:00Z');
  await refine({ status: 503 });
  expect(server.requests).toHaveLength(2);
  expect((await shown('2027-01-08')).source).toBe('online');
});

test('asking again after midnight leaves yesterday’s Isha where it was', async () => {
  await refine({ minutesOff: 2 });
  services.clock.setTo('2027-01-08T00:05Z');
  await refineTimes(services);
  expect((await shown()).isha).toBe(device.isha + 2 * 60_000);
});

test.each([
  { method: 2 },
  { asrSchool: 'hanafi' },
  { nightRule: 'middle' },
  { place: { ...place, lat: 51.6 } },
  { timesService: null },
])('they are dropped at once on %j', async change => {
  await refine({ minutesOff: 2 });
  server.manner = { status: 503 };
  await saveSettings(change);
  expect((await shown()).source).toBe('device');
  await refineTimes(services);
  expect(services.keyValue.items.has(CACHE_KEY)).toBe(false);
});

test('a late answer to an earlier question is ignored', async () => {
  const answers = [];
  const prayerTimes = { fetchDays: () => new Promise(resolve => answers.push(resolve)) };
  await saveSettings({ timesService: server.address });
  const slow = refineTimes({ ...services, prayerTimes });
  await Promise.resolve();
  await saveSettings({ method: 2 });
  await refineTimes(services);
  answers[0]([]);
  await slow;
  expect((await shown()).source).toBe('online');
});

test('a damaged cache is passed over', async () => {
  await refine({ minutesOff: 2 });
  await restart({ [CACHE_KEY]: '{"days":[{"date":7}]}' });
  expect(await shown()).toEqual(device);
});

test('listeners hear of what changes the times, and of nothing else', async () => {
  const listener = jest.fn();
  const stop = onTimetableChange(listener);
  const before = await currentTimetable(services);
  await saveSettings({ theme: 'dark' });
  expect(await currentTimetable(services)).toBe(before);
  expect(listener).not.toHaveBeenCalled();
  await saveSettings({ place: null });
  stop();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(await currentTimetable(services)).toBeNull();
});
