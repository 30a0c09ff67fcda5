import { expect, test } from '../support/browser';

test('the tracker logs what has begun, counts the week and keeps it', async ({ app, page }) => {
  const prayer = name => page.getByRole('button', { name: new RegExp(`^${name}:`) });
  const counts = page.getByTestId(/^count-/);
  await app.launch('/prayer/tracker');
  await expect(counts).toHaveText(['0', '0', '0']);
  await expect(prayer('Asr')).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Friday 8 January' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Next week' })).toBeDisabled();

  for (const state of ['On time', 'Late', 'Missed', 'Not logged', 'On time']) {
    await prayer('Fajr').click();
    await expect(prayer('Fajr')).toContainText(state);
  }
  await app.setClock('2027-01-07T15:00:00Z');
  await prayer('Asr').dblclick();
  await expect(counts).toHaveText(['1', '1', '0']);

  await page.getByRole('radio', { name: 'Tuesday 5 January' }).click();
  await prayer('Isha').click({ clickCount: 3 });
  await expect(counts).toHaveText(['1', '1', '1']);
  await page.getByRole('switch', { name: 'Excused day' }).click();
  await expect(counts).toHaveText(['1', '1', '0']);

  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByRole('heading', { name: 'Tuesday 29 December' })).toBeVisible();
  await expect(counts).toHaveText(['0', '0', '0']);
  await app.setClock('2027-01-08T07:00:00Z');
  await expect(page.getByRole('heading', { name: 'Friday 8 January' })).toBeVisible();
  await page.reload();
  await expect(counts).toHaveText(['1', '1', '0']);
  await expect(page.getByText('Excused: 1 day')).toBeVisible();
});

test('the Hijri offset moves the grid, the events and the reminders', async ({ app, page }) => {
  const chosen = page.getByTestId('chosen-day');
  const firstAlert = () =>
    page.evaluate(() => munisDev.alerts.pending().map(({ at }) => new Date(at).toISOString())[0]);
  await app.launch('/calendar', { now: '2027-01-30T12:00:00Z' });
  await expect(chosen).toContainText('22 Sha’ban 1448');
  await expect(page.getByTestId('next-event')).toContainText(/In 9 days.*Ramadan.*8 February/);
  await page.getByRole('switch', { name: 'Mondays' }).click();
  await expect.poll(firstAlert).toBe('2027-01-31T20:00:00.000Z');
  await page.getByRole('switch', { name: 'Mondays' }).click();
  await page.getByRole('switch', { name: 'White days' }).click();
  await expect.poll(firstAlert).toBe('2027-03-20T20:00:00.000Z');

  await page.getByRole('button', { name: 'Hijri offset' }).click();
  await page.getByRole('radio', { name: '−1 day' }).click();
  await expect(chosen).toContainText('21 Sha’ban 1448');
  await expect(page.getByTestId('next-event')).toContainText(/In 10 days.*Ramadan.*9 February/);
  await expect.poll(firstAlert).toBe('2027-03-21T20:00:00.000Z');

  await page.getByRole('button', { name: 'Eid al-Fitr' }).click();
  await expect(chosen).toContainText(/1 Shawwal 1448.*10 March 2027.*Eid al-Fitr/);
  await page.getByRole('button', { name: 'Previous month' }).click();
  await expect(page.getByRole('radio', { name: 'Ramadan 1448' })).toHaveCount(29);
  await page.getByRole('radio', { name: 'Gregorian' }).click();
  await expect(page.getByRole('radio', { name: 'February 2027' })).toHaveCount(28);
  await page.getByRole('button', { name: 'Today', exact: true }).click();
  await expect(page.getByRole('radio', { name: /^Today/ })).toBeChecked();
});
