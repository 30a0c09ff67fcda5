import { AppState } from 'react-native';
import { ONBOARDED_IN_LONDON } from '../../dev/seeds/london';
import { boot } from '../../src/app/boot';
import { registerAlertsBackground, startAlerts } from '../../src/app/tasks/alerts';
import { writeSettings } from '../../src/services/settingsStorage';
import { askForAlerts, useAlertStatus } from '../../src/store/alertStatusStore';
import { bindAudio } from '../../src/store/audio/nowPlayingStore';
import { bindNavigator } from '../../src/store/navigator';
import { loadSettings, saveSettings } from '../../src/store/settingsStore';
import { recordingScheduler } from '../fakes/recordingScheduler';
import { ALL_ADHANS, EVERY_ALERT } from '../support/alertSettings';
import { testServices } from '../support/testServices';

const city = (en, lat, lng, timezone) => ({
  place: { ...ONBOARDED_IN_LONDON.place, cityName: { en, ar: en }, lat, lng, timezone },
});
const settle = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
let stop = () => {};

async function installed(settings = ALL_ADHANS, system = {}, hasRecordings = true) {
  const content = { has: () => hasRecordings, url: async file => file };
  const services = testServices({ scheduler: recordingScheduler(system), content });
  await writeSettings(services.keyValue, { ...ONBOARDED_IN_LONDON, ...settings });
  return services;
}

async function launched(...options) {
  const services = await installed(...options);
  await boot(services);
  bindAudio(services);
  stop = startAlerts(services);
  await settle();
  return services;
}

function returnToApp() {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  return settle();
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});
afterEach(() => stop());

test('opening the app three times leaves the same 64 alerts, with one for Asr', async () => {
  const { scheduler } = await launched(EVERY_ALERT);
  const first = scheduler.pending;
  await returnToApp();
  await returnToApp();
  expect(scheduler.calls).toEqual(['schedule', 'schedule', 'schedule']);
  expect(scheduler.pending).toEqual(first);
  expect(first).toHaveLength(64);
  expect(first.filter(({ id }) => id === 'adhan:2027-01-07:asr')).toHaveLength(1);
});

test('after a move from Jakarta to Makassar, no Jakarta alert is pending', async () => {
  const { scheduler } = await launched({
    ...ALL_ADHANS,
    ...city('Jakarta', -6.21, 106.85, 'Asia/Jakarta'),
  });
  const oldTimes = scheduler.pending.map(({ at }) => at);
  await saveSettings(city('Makassar', -5.15, 119.43, 'Asia/Makassar'));
  await settle();
  expect(scheduler.pending[0].body).toContain('Makassar');
  expect(scheduler.pending.filter(({ at }) => oldTimes.includes(at))).toEqual([]);
});

test('a mosque’s timetable drives the alerts of its dates, and no others', async () => {
  const bradford = city('Bradford', 53.796, -1.7594, 'Europe/London');
  const { scheduler, clock } = await launched({ ...ALL_ADHANS, ...bradford });
  clock.setTo('2026-06-21T00:30+01:00');
  const times = ['0152', '0435', '1314', '1852', '2146', '2254'].join('');
  await saveSettings({
    mosqueTable: { fileName: 'june.csv', site: bradford.place, first: '2026-06-21', times },
  });
  await settle();
  const bodyOf = id => scheduler.pending.find(alert => alert.id === id).body;
  expect(bodyOf('adhan:2026-06-21:fajr')).toBe('01:52 · Bradford');
  expect(bodyOf('adhan:2026-06-21:isha')).toBe('22:54 · Bradford');
  expect(bodyOf('adhan:2026-06-22:fajr')).toMatch(/^02:3/);
});

test('a change of zone and a restore each refresh; the theme does not', async () => {
  const services = await launched({ dailyReminders: EVERY_ALERT.dailyReminders });
  const { scheduler, clock, keyValue } = services;
  await saveSettings({ theme: 'dark' });
  await settle(5000);
  expect(scheduler.calls).toEqual(['schedule']);

  clock.setTo('2027-01-07T13:06:00Z', 'Africa/Cairo');
  await settle(5000);
  expect(scheduler.pending[0].at).toBe(Date.parse('2027-01-07T17:00+02:00'));

  await writeSettings(keyValue, { language: 'ar' });
  await loadSettings(services);
  await settle();
  expect(scheduler.pending[0].title).toBe('أذكار المساء');
});

test('refreshes never overlap, and a burst of changes ends on the last', async () => {
  const { scheduler } = await launched();
  const { schedule } = scheduler;
  const steps = [];
  scheduler.schedule = async alerts => {
    steps.push('start');
    await new Promise(resolve => setTimeout(resolve, 100));
    await schedule(alerts);
    steps.push('end');
  };
  for (const reminderLead of [1, 2, 3, 4]) {
    await saveSettings({ reminderLead });
    await settle(10);
  }
  await settle(1000);
  expect(steps).toEqual(['start', 'end', 'start', 'end']);
  expect(scheduler.pending[0].title).toBe('Asr in 4 minutes');
});

test('nothing is scheduled until the permission is given, or after it is withdrawn', async () => {
  const { scheduler } = await launched(ALL_ADHANS, { found: ['unasked'] });
  await Promise.all([askForAlerts(scheduler), askForAlerts(scheduler)]);
  await settle();
  expect(scheduler.calls).toEqual(['cancelAll', 'askPermission', 'schedule']);
  scheduler.found = ['refused'];
  await returnToApp();
  expect(scheduler.pending).toEqual([]);
});

test('a refresh that fails is reported, and the next one recovers', async () => {
  const { scheduler } = await launched();
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('no alarms'));
  await returnToApp();
  expect(useAlertStatus.getState()).toMatchObject({ hasFailed: true, reach: null });
  await returnToApp();
  expect(useAlertStatus.getState().hasFailed).toBe(false);
});

test('a delivery with no screen tops the schedule up, and plays nothing', async () => {
  const services = await installed(ALL_ADHANS, { limit: 50 });
  registerAlertsBackground(services);
  await services.scheduler.emit({ type: 'delivered', alert: { inFull: 'asr' }, isAppOpen: false });
  expect(services.scheduler.pending).toHaveLength(50);
  expect(services.player.now.track).toBeNull();
});

test.each([
  ['adhan', '/prayer'],
  ['morning', '/azkar/morning'],
  ['evening', '/azkar/evening'],
  ['dua', '/duas?daily=1'],
  ['fasting', '/calendar'],
  ['salawat', '/salawat'],
])('the %s alert tapped before the app is on screen opens %s', async (kind, path) => {
  const services = await installed();
  const open = jest.fn();
  bindNavigator(null);
  registerAlertsBackground(services);
  await services.scheduler.emit({ type: 'tapped', alert: { kind } });
  bindNavigator({ open });
  expect(open.mock.calls).toEqual([[path]]);
});

test('the open app plays the whole adhan, and dismissing that alert stops it', async () => {
  const { scheduler, player } = await launched();
  const alert = scheduler.pending.find(({ id }) => id.endsWith('fajr'));
  await scheduler.emit({ type: 'delivered', alert, isAppOpen: true });
  await scheduler.emit({ type: 'dismissed', alert: scheduler.pending[0] });
  expect(player.now.track.url).toBe('adhan_fajr.mp3');
  await scheduler.emit({ type: 'dismissed', alert });
  expect(player.now.track).toBeNull();
});

test.each([
  ['the user turned the whole adhan off', false, true],
  ['the build has no recording', true, false],
])('the notification keeps its own sound if %s', async (_, fullAdhan, hasRecordings) => {
  const { scheduler } = await launched({ ...ALL_ADHANS, fullAdhan }, {}, hasRecordings);
  expect([scheduler.pending[0].sound, scheduler.pending[0].inFull]).toEqual(['adhan', undefined]);
});
