import { expect, test } from '../support/browser';

const leftOf = async locator => (await locator.boundingBox()).x;

test('acceptance 12: Arabic mirrors lists and navigation', async ({ app, page }) => {
  const tab = name => page.getByRole('tab', { name });
  await app.launch('/settings');
  expect(await leftOf(tab('Today'))).toBeLessThan(await leftOf(tab('Settings')));
  expect(await leftOf(page.getByText('Digits'))).toBeLessThan(
    await leftOf(page.getByText('By language')),
  );

  await page.getByRole('radio', { name: 'العربية' }).click();
  expect(await leftOf(tab('اليوم'))).toBeGreaterThan(await leftOf(tab('الإعدادات')));
  expect(await leftOf(page.getByText('الأرقام'))).toBeGreaterThan(
    await leftOf(page.getByText('حسب اللغة')),
  );

  await page.reload();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
});

test('a sheet takes a choice, and the focus follows sheets and screens', async ({ app, page }) => {
  await app.launch('/settings');
  const row = page.getByRole('button', { name: /^Clock/ });
  await row.click();
  await page.getByRole('radio', { name: '12 hours' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(row).toContainText('12 hours');

  await row.click();
  await expect(page.getByRole('radio', { name: '12 hours' })).toBeChecked();
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(row).toBeFocused();

  const about = page.getByRole('button', { name: 'About and privacy' });
  await about.press('Enter');
  await expect(page.getByRole('heading', { name: 'About and privacy' })).toBeFocused();
  await page.getByRole('button', { name: 'Back', exact: true }).press('Enter');
  await expect(about).toBeFocused();
});

test('a setting that cannot be written is reported and taken back', async ({ app, page }) => {
  await app.launch('/settings');
  await page.evaluate(() => {
    const { keyValue } = munisDev.app.services;
    const { multiSet } = keyValue;
    keyValue.multiSet = pairs =>
      /hourCycle/.test(pairs) ? Promise.reject(new Error('full')) : multiSet(pairs);
  });
  await page.getByRole('button', { name: /^Clock/ }).click();
  await page.getByRole('radio', { name: '12 hours' }).click();
  await expect(page.getByRole('heading', { name: 'Not saved' })).toBeVisible();
  await page.getByRole('button', { name: 'OK', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Clock/ })).toContainText('24 hours');
});

test('tabs and links keep the address, and an unknown link says so', async ({ app, page }) => {
  await app.launch('/no/such/screen');
  await expect(page.getByRole('heading', { name: 'This link leads nowhere' })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).press('Space');
  await expect(page).toHaveURL('/settings');
  await page.getByRole('tab', { name: 'Quran' }).click();
  await expect(page).toHaveURL('/quran');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await app.open('/');
  await expect(page).toHaveURL('/');
});

test('a second tab is told of the first, and opens once that is closed', async ({
  app,
  page,
  context,
}) => {
  await app.launch('/settings');
  const second = await context.newPage();
  await second.goto('/settings');
  await expect(second.getByText('Munis is open in another tab')).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
