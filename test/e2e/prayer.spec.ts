import { ONBOARDED_IN_LONDON } from '../../dev/seeds/london';
import { expect, test } from '../support/browser';
import { startTimesServer } from '../support/timesServer';

const placeAt = (name, lat, lng, timezone) => ({
  ...ONBOARDED_IN_LONDON.place,
  lat,
  lng,
  timezone,
  cityName: { en: name, ar: name },
});

const press = (page, name) => page.getByRole('button', { name }).click();
const change = (page, settings) => page.evaluate(to => munisDev.app.saveSettings(to), settings);
const shownText = (page, text) => page.getByText(text).filter({ visible: true });

async function chooseFile(page, button, text) {
  const choosing = page.waitForEvent('filechooser');
  await press(page, button);
  await (
    await choosing
  ).setFiles({ name: 'masjid.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('acceptance 9: the Hanafi school moves Asr later', async ({ app, page }) => {
  await app.launch('/');
  await expect(page.getByTestId('time-asr')).toHaveText('13:52');
  await page.getByTestId('next-prayer').click();
  await press(page, /^Asr school/);
  await page.getByRole('radio', { name: /^Hanafi/ }).click();
  await expect(page.getByTestId('time-asr')).toHaveText('14:23');
  await expect(page.getByTestId('times-source')).toHaveText('device');

  await press(page, 'Offsets and high latitudes');
  await page.getByTestId('offset-asr').fill('-٣');
  await expect(page.getByText('Asr, today at 14:20')).toBeVisible();
  await press(page, /^Calculation method/);
  await page.getByRole('radio', { name: /^Custom angles/ }).click();
  await press(page, /^Twilight angles/);
  await page.getByRole('textbox', { name: 'Fajr angle' }).fill('16,5');
  await page.getByRole('textbox', { name: 'Isha angle' }).fill('0');
  await expect(page.getByRole('alert')).toHaveText('Enter an angle from 9 to 22.');
  await press(page, 'Close');
  await expect(page.getByRole('button', { name: /^Twilight angles/ })).toContainText(
    'Fajr 16.5°, Isha 17°',
  );
});

test('Today follows the clock through midnight, Ramadan and other zones', async ({ app, page }) => {
  const hero = page.getByTestId('next-prayer');
  const dates = page.getByTestId('both-dates');
  await app.launch('/', { now: '2027-02-07T22:00:00Z' });
  await expect(hero).toContainText(/Fajr05:34Begins in7:3\d:\d\d/);
  await expect(hero.getByRole('timer')).not.toHaveText(await hero.getByRole('timer').innerText());
  await expect(page.getByTestId('fast')).toContainText('Ramadan, day 1Suhoor ends in');
  await app.setClock('2027-02-08T08:00:00Z');
  await expect(dates).toHaveText('1 Ramadan 1448 AHMonday 8 February');
  await expect(page.getByTestId('fast')).toContainText(/Iftar in[89]:/);

  await page.getByTestId('fast').click();
  await expect(page.getByTestId(/^ramadan-/)).toHaveCount(29);
  await expect(page.getByTestId('ramadan-1')).toHaveText('1Today8 Feb05:3417:02');
  await change(page, { hijriOffset: 1 });
  await expect(page.getByTestId('ramadan-2')).toContainText('Today');
  await press(page, 'Back');

  await change(page, { place: placeAt('Kabul', 34.53, 69.17, 'Asia/Kabul') });
  await app.setClock('2027-01-04T20:00:00Z');
  await expect(dates).toContainText('Tuesday 5 January');
  await expect(page.getByText('Asia/Kabul, UTC+04:30')).toBeVisible();

  await change(page, { place: placeAt('Oslo', 59.9139, 10.7522, 'Europe/Oslo') });
  await app.setClock('2026-06-22T00:05:00+02:00');
  await expect(hero).toContainText(/estimatedIsha00:12Begins in0:0[4-7]/);
  await change(page, { place: null });
  await expect(page.getByText('Choose your place')).toBeVisible();
  await expect(page.getByTestId('time-fajr')).toHaveCount(0);
});

test('any day can be opened, and an estimated time says why', async ({ app, page }) => {
  await app.launch('/prayer?day=2027-05-10');
  await expect(
    page.getByText(/angle rule limits it[^]*Fajr: the true time is 02:\d\d/),
  ).toBeVisible();
  await press(page, 'Next day');
  await expect(page.getByText('Tuesday 11 May 2027')).toBeVisible();
  await press(page, 'Back to today');
  await expect(page.getByTestId('last-third')).toHaveText('01:25');
  await expect(page).toHaveURL('/prayer');
  await app.open('/prayer?day=2027-02-30');
  await expect(page.getByTestId('bad-link')).toBeVisible();
});

test('a mosque’s timetable is previewed, drives Today, and survives a bad file', async ({
  app,
  page,
}) => {
  const csv = `Central Masjid, January 2027
Date;Fajr;Fajr Jama'ah;Zuhr;Asr;Maghrib;Isha
07/01/2027;6:21;6:45;12:13;2:24;4:12;5:49
08/01/2027;6:20;6:45;12:13;2:25;4:13;5:50`;
  await app.launch('/prayer/mosque');
  await chooseFile(page, 'Choose a CSV file', csv);
  await expect(page.getByTestId('mosque-2027-01-08')).toContainText('Isha17:50');
  await press(page, 'Use these times');

  await chooseFile(
    page,
    'Add dates from a file',
    csv.replace('6:21', '6:00').replace('2:25', '2:75'),
  );
  await expect(page.getByText('Row 4: “2:75” under Asr is not a time.')).toBeVisible();
  await chooseFile(page, 'Add dates from a file', csv.padEnd(1024 * 1024 + 1));
  await expect(page.getByText('The file is over 1 MB.')).toBeVisible();
  await press(page, 'Remove the timetable');
  await press(page, 'Undo');
  await expect(page.getByTestId('mosque-summary')).toContainText('2 days');

  await page.addInitScript(() => {
    globalThis.fajrsSeen = new Set();
    new MutationObserver(() =>
      document
        .querySelectorAll('[data-testid=time-fajr]')
        .forEach(time => fajrsSeen.add(time.textContent)),
    ).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await page.goto('/');
  await expect(page.getByTestId('times-source')).toHaveText('my mosque');
  expect(await page.evaluate(() => [...fajrsSeen])).toEqual(['06:21']);
  await app.setClock('2027-01-09T09:00:00Z');
  await expect(page.getByTestId('times-source')).toHaveText('device');
});

test('a service refines the times through the real client, or shows Offline', async ({
  app,
  page,
}) => {
  const server = await startTimesServer();
  try {
    await app.launch('/prayer');
    await press(page, 'Online refinement');
    await app.steer('Prayer-times service', 'real client');
    await page.getByLabel('Service address').fill('my mosque');
    await press(page, 'Save and refine');
    await expect(page.getByText('This is not a service’s address.')).toBeVisible();
    await press(page, 'Back');
    await press(page, 'Cancel');

    server.manner = { minutesOff: 8 };
    await page.getByLabel('Service address').fill(server.address);
    await press(page, 'Save and refine');
    await expect(page.getByTestId('rejected-difference').first()).toContainText(
      'Device 06:02, service 06:10',
    );
    server.manner = { minutesOff: 2 };
    await press(page, 'Ask again');
    await expect(page.getByText('None: every time')).toBeVisible();
    await app.open('/');
    await expect(page.getByTestId('time-fajr')).toHaveText('06:04');
    await expect(page.getByTestId('times-source')).toHaveText('refined online');
    await expect(page.getByTestId('both-dates')).toContainText('29 Rajab 1448');
    expect(server.requests).toHaveLength(2);

    await app.steer('Prayer-times service', 'refuse');
    await change(page, { asrSchool: 'hanafi' });
    await expect(shownText(page, /^Offline$/)).toBeVisible();
    await expect(page.getByTestId('times-source')).toHaveText('device');
    await expect(page.getByTestId('time-fajr')).toHaveText('06:02');
    await expect(page.getByTestId('both-dates')).toContainText('29 Rajab 1448');
  } finally {
    server.close();
  }
});
