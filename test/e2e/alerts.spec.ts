import { expect, test } from '../support/browser';

const pending = page => page.evaluate(() => munisDev.alerts.pending());
const titlesOf = alerts => alerts.map(({ title }) => title);

async function reach(app, page, title) {
  await expect.poll(() => pending(page).then(titlesOf)).toContain(title);
  const { at } = (await pending(page)).find(alert => alert.title === title);
  await app.setClock(new Date(at).toISOString());
  await expect.poll(() => page.evaluate(() => munisDev.alerts.delivered.at(-1)?.title)).toBe(title);
}

test('alerts are refused, then allowed, chosen, delivered and opened', async ({ app, page }) => {
  const status = page.getByTestId('alert-status');
  const button = name => page.getByRole('button', { name });
  async function returnWith(permission) {
    await app.steer('Alert permission', permission);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
  await app.launch('/settings/alerts');
  await returnWith('refuses when asked');
  await expect(button('Allow notifications')).toBeVisible();
  await page.getByRole('switch', { name: 'Prayer alerts' }).click();
  await expect(page.getByText('Notifications are turned off').last()).toBeVisible();
  await expect(status).toContainText('Alerts cannot reach you');
  expect(await pending(page)).toEqual([]);

  await returnWith('inexact');
  await expect(status).toContainText('Alerts need attention');
  await button('Open system settings').click();
  expect(await page.evaluate(() => munisDev.alerts.openedSettings)).toEqual(['inexact']);
  await returnWith('granted');
  await expect(status).toContainText(/Alerts are set.*Scheduled until Tuesday 19 January/);

  await button(/^Asr/).click();
  await page.getByRole('radio', { name: 'Silent' }).click();
  await button('Reminder before prayer').click();
  await page.getByRole('textbox', { name: 'Minutes before' }).fill('61');
  await expect(button('Done')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Minutes before' }).fill('٧');
  await button('Done').click();
  await expect
    .poll(async () => (await pending(page)).slice(0, 4).map(a => `${a.title}: ${a.sound}`))
    .toEqual([
      'Asr in 7 minutes: silent',
      'Time for Asr: silent',
      'Maghrib in 7 minutes: tone',
      'Time for Maghrib: adhan',
    ]);

  await button('Play: The tone').click();
  await button('Stop: The tone').click();
  await button('Send a test alert').click();
  await expect(page.getByText('The test alert comes')).toBeVisible();
  await app.setClock('2027-01-07T13:10:00Z');
  await expect
    .poll(() => page.evaluate(() => munisDev.alerts.delivered).then(titlesOf))
    .toEqual(['Test alert']);

  await reach(app, page, 'Time for Maghrib');
  const playing = () => page.evaluate(() => munisDev.player.now.track?.title);
  const isRecorded = await page.evaluate(() => munisDev.app.services.content.has('adhan_full.mp3'));
  await expect.poll(playing).toBe(isRecorded ? 'Time for Maghrib' : undefined);
  await page.evaluate(() => munisDev.alerts.dismiss());
  await expect.poll(playing).toBeUndefined();

  await page.getByRole('switch', { name: 'Evening azkar reminder' }).click();
  await reach(app, page, 'Evening azkar');
  await page.evaluate(() => munisDev.alerts.tap());
  await expect(page).toHaveURL('/azkar/evening');
});

test('salawat are previewed as scheduled, and a backwards window is refused', async ({
  app,
  page,
}) => {
  const times = page.getByTestId('salawat-time');
  async function endAt(hour) {
    await page.getByRole('button', { name: /^Until/ }).click();
    await page.getByRole('textbox', { name: 'Hour' }).fill(hour);
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await app.launch('/salawat');
  await expect(page.getByTestId('source-note').last()).toContainText('3370');
  await page.getByRole('textbox', { name: 'Reminders a day' }).fill('3');
  await endAt('9');
  await expect(page.getByRole('alert')).toContainText('must be after the start (10:00)');
  await expect(times).toHaveText(['10:00', '15:00', '20:00']);

  await endAt('19');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(times).toHaveText(['10:00', '14:30', '19:00']);
  await page.getByRole('switch', { name: 'Salawat reminders' }).click();
  await expect
    .poll(async () => (await pending(page)).slice(0, 3).map(({ at }) => at))
    .toEqual(['07T14:30', '07T19:00', '08T10:00'].map(time => Date.parse(`2027-01-${time}Z`)));
});
