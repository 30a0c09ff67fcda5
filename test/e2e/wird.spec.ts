import { expect, test } from '../support/browser';
import { pulsesOf, tapOrb } from '../support/counting';
import { press } from '../support/locators';

test('acceptance 6: 33 taps tick the tasbih item, and the last is a strong haptic', async ({
  app,
  page,
}) => {
  const item = page.getByRole('checkbox', { name: /^Subhanallah/ });
  await app.launch('/wird');
  await press(page, 'Add items');
  await page.getByRole('radio', { name: 'Tasbih' }).click();
  await item.click();
  await press(page, 'Done');
  await expect(item).not.toBeChecked();

  await press(page, /^Subhanallah/);
  await tapOrb(page, 32);
  await press(page, 'Count: 32 of 33');
  await expect(page.getByTestId('tasbih-status')).toContainText('Goal reached');
  expect(await pulsesOf(page)).toEqual([...Array(32).fill('light'), 'strong']);

  await expect(page.getByTestId('streak')).toHaveText('1');
  await press(page, 'Undo');
  await expect(page.getByTestId('streak')).toHaveText('0');
  await tapOrb(page, 1);
  await press(page, 'Back');
  await expect(item).toBeChecked();
});

test('acceptance 7: two finished days show a streak of 2, which edits do not rewrite', async ({
  app,
  page,
}) => {
  const streak = page.getByTestId('streak');
  const rows = page.getByTestId('wird-item');
  async function finishTheDay() {
    await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(4);
    for (const box of await page.getByRole('checkbox').all()) await box.click();
    await expect(page.getByRole('heading', { name: 'Complete for today' })).toBeVisible();
  }
  await app.launch('/wird');
  await press(page, /^First steps/);
  await finishTheDay();
  await app.setClock('2027-01-08T00:00:01Z');
  await finishTheDay();
  await expect(streak).toHaveText('2');

  await app.setClock('2027-01-09T07:00:00Z');
  await press(page, 'Add items');
  await page.getByRole('radio', { name: 'Surah' }).click();
  await page.getByRole('searchbox').fill('mulk');
  await page.getByRole('checkbox', { name: /Al-Mulk/ }).click();
  await press(page, 'Done');
  await press(page, 'Reorder or remove');
  await press(page, 'Move up: Surah Al-Mulk');
  await press(page, 'Remove: Morning azkar');
  await expect(rows).toHaveText([/Ikhlas/, /Subhanallah/, /Mulk/, /Du’a/]);
  await press(page, 'Undo');
  await expect(rows.first()).toContainText('Morning azkar');
  await expect(streak).toHaveText('2');

  await app.setClock('2027-01-10T07:00:00Z');
  await expect(streak).toHaveText('0');
  await expect(page.getByTestId('best-streak')).toHaveText('Best: 2 days');
  await rows.nth(3).click();
  await expect(page).toHaveURL(/\/quran\/page\/562.*aside=1/);
});

test('suggested azkar move on, resume after a restart, and tick the wird', async ({
  app,
  page,
}) => {
  await app.launch('/wird', { now: '2027-01-07T09:00:00Z' });
  await press(page, /^Morning and evening/);
  await press(page, 'Back');
  await press(page, /For this hour.*Morning azkar/i);
  await tapOrb(page, 3);
  expect(await pulsesOf(page)).toEqual(['strong', 'light', 'light']);

  await page.reload();
  await expect(page.getByTestId('dhikr-al-ikhlas')).toContainText('Abi Dawud 5082');
  await press(page, 'Count: 2 of 3');
  await expect(page.getByTestId('dhikr-al-falaq')).toBeVisible();
  await press(page, 'Next');
  await app.setClock('2027-01-07T23:50:00Z');
  await tapOrb(page, 200);
  await expect(page.getByRole('heading', { name: 'Azkar complete' })).toBeVisible();
  await press(page, /Daily wird.*1 of 3 done/);
  await expect(page.getByRole('checkbox', { name: 'Morning azkar' })).toBeChecked();

  await app.open('/azkar');
  await expect(page.getByTestId('azkar-morning')).toHaveText(/Done today$/);
  await app.setClock('2027-01-08T00:01:00Z');
  await expect(page.getByTestId('azkar-morning')).toHaveText(/Done$/);
  await press(page, 'Back');

  await app.setClock('2027-01-08T09:00:00Z');
  await press(page, /^Morning azkar/);
  await expect(page.getByTestId('dhikr-ayat-al-kursi').last()).toBeVisible();
});
