import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ONBOARDED_IN_LONDON } from '../../dev/seeds/london';
import { addToWird, markActivity, readWird } from '../../src/services/records/wirdRecords';
import { restoreBackup } from '../../src/store/backupActions';
import { askToConfirm } from '../../src/store/dialogStore';
import { openPath } from '../../src/store/navigator';
import { showToast } from '../../src/store/toastStore';
import { fixedClock } from '../fakes/fixedClock';
import { ALL_ADHANS } from '../support/alertSettings';
import { renderApp } from '../support/renderApp';
import { storedIn } from '../support/storedIn';

const PATIENT = { timeout: 30_000 };

const press = async (role, name) =>
  fireEventAsync.press(await screen.findByRole(role, { name }, PATIENT));

const land = (clock, time, zone) =>
  act(async () => {
    clock.setTo(time, zone);
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  });

beforeEach(() => AppState.addEventListener.mockClear());

test('a reader that was open in another tab does not write over a restore', async () => {
  const services = await renderApp('/quran');
  const backup = await storedIn(services);
  await act(async () => openPath('/quran/page/300'));
  await screen.findByTestId('reading-area', {}, PATIENT);
  await act(async () => openPath('/settings'));
  expect(await storedIn(services)).not.toEqual(backup);

  await act(() => restoreBackup(services, backup));
  await press('tab', 'Quran');
  expect(await act(() => storedIn(services))).toEqual(backup);
});

test('a question and an Undo are out of a double tap’s reach, and then within it', async () => {
  await renderApp('/settings');
  const tap = (role, name, timestamp) =>
    act(async () =>
      fireEvent.press(screen.getByRole(role, { name }), {
        currentTarget: name,
        nativeEvent: { pageX: 200, pageY: 500, timestamp },
      }),
    );
  const done = jest.fn();

  for (const [name, show] of [
    ['Undo', () => showToast('Removed', done)],
    [
      'Replace',
      () => void askToConfirm({ title: 'Sure?', message: '', action: 'Replace' }).then(done),
    ],
  ]) {
    done.mockClear();
    await tap('radio', 'English', 1000);
    act(show);
    await tap('button', name, 1200);
    expect(done).not.toHaveBeenCalled();
    await tap('button', name, 2000);
    expect(done).toHaveBeenCalledTimes(1);
  }
});

test('from Jakarta to Makassar, the new place is offered and no Jakarta alert stays', async () => {
  const place = {
    ...ONBOARDED_IN_LONDON.place,
    lat: -6.21,
    lng: 106.85,
    timezone: 'Asia/Jakarta',
    cityName: { en: 'Jakarta', ar: 'جاكرتا' },
    origin: 'gps',
  };
  const { clock, scheduler } = await renderApp('/settings', {
    settings: { ...ALL_ADHANS, place },
    services: {
      clock: fixedClock('2027-02-10T08:00+07:00', 'Asia/Jakarta'),
      locator: { locate: async () => ({ lat: -5.15, lng: 119.43 }) },
    },
  });
  const pendingFor = city => scheduler.pending.filter(({ body }) => body.includes(city));
  await waitFor(() => expect(pendingFor('Jakarta')).toHaveLength(63), PATIENT);

  await land(clock, '2027-02-10T11:30+08:00', 'Asia/Makassar');
  await press('button', 'Use my location');
  await waitFor(() => expect(pendingFor('Makassar')).toHaveLength(63), PATIENT);
  expect(pendingFor('Jakarta')).toEqual([]);
});

test.each([
  ['outlasts a day lost on the way to', 'Australia/Sydney', '+11:00', 2],
  ['ends with a day missed on the way to', 'Europe/London', 'Z', 1],
])('a streak from Los Angeles %s %s', async (_, zone, offset, streak) => {
  const { clock, database } = await renderApp('/settings', {
    settings: { place: null },
    services: { clock: fixedClock('2027-02-08T22:00-08:00', 'America/Los_Angeles') },
  });
  const mulk = { type: 'surah', refId: '67' };
  const write = work => act(() => database.write(work));
  await write(records => addToWird(records, '2027-02-08', [mulk]));
  await write(records => markActivity(records, '2027-02-08', mulk, true));

  await land(clock, `2027-02-10T08:00${offset}`, zone);
  await write(records => markActivity(records, '2027-02-10', mulk, true));
  expect(await database.read(records => readWird(records, '2027-02-10'))).toMatchObject({ streak });
});

test('a clock that woke in 1970 is pointed out, and is no bad link', async () => {
  await renderApp('/prayer', { services: { clock: fixedClock('1970-01-01T00:00Z') } });
  expect(await screen.findByText(/Its clock says 1 January 1970/, {}, PATIENT)).toBeOnTheScreen();
});
