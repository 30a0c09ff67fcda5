import { launchPath } from '../../dev/launchOptions';
import { expect, test } from '../support/browser';
import { press } from '../support/locators';

const DUA = 'اللهم اشفِ مرضانا <b>&</b> 🤲';

test('acceptance 11: a protected backup carries a du’a and its names to another profile', async ({
  app,
  page,
  browser,
}) => {
  await app.launch('/duas/mine');
  await app.open('/duas/write');
  await page.getByRole('textbox', { name: 'Your du’a' }).fill(DUA);
  await page.getByRole('textbox', { name: 'People to pray for' }).fill('Amina, يوسف');
  await press(page, 'Done');
  await expect(page.getByTestId('my-dua')).toContainText('يوسف');

  await app.open('/settings/backup');
  await page.getByRole('switch', { name: /Protect with a passphrase/ }).click();
  await page.getByLabel('Passphrase', { exact: true }).fill('سرّ and more');
  await page.getByLabel('Type it again').fill('سرّ and less');
  await press(page, 'Save backup file');
  await expect(page.getByText('The two passphrases are not the same.')).toBeVisible();
  await page.getByLabel('Type it again').fill('سرّ and more');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Save backup file'),
  ]);
  await expect(page.getByText(/Last backup: 7 January 2027/)).toBeVisible();

  const other = await browser.newPage();
  const open = path => other.evaluate(to => munisDev.app.openPath(to), path);
  await other.goto(launchPath('/duas/mine', { seed: 'week' }));
  await expect(other.getByTestId('my-dua').first()).toBeVisible();
  const before = await other.getByTestId('my-dua').allTextContents();

  await open('/settings/backup');
  const [chooser] = await Promise.all([
    other.waitForEvent('filechooser'),
    press(other, 'Choose a backup file'),
  ]);
  await chooser.setFiles(await download.path());
  await other.getByLabel('This file’s passphrase').fill('wrong');
  await press(other, 'Open backup');
  await expect(other.getByText('Cannot open backup')).toBeVisible();
  expect(await other.getByTestId('my-dua').allTextContents()).toEqual(before);

  await other.getByLabel('This file’s passphrase').fill('سرّ and more');
  await press(other, 'Open backup');
  await expect(other.getByText(/Backup of 7 January 2027/)).toBeVisible();
  await expect(other.getByText('Personal du’as', { exact: true })).toBeVisible();
  await press(other, 'Restore this backup');
  await press(other, 'Replace all data');
  await press(other, 'OK');

  await press(other, 'Back');
  await expect(other.getByTestId('my-dua')).toHaveCount(1);
  for (const text of [DUA, 'Amina', 'يوسف'])
    await expect(other.getByTestId('my-dua')).toContainText(text);
  await other.close();
});
