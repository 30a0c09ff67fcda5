import { expect, test } from '../support/browser';
import { button } from '../support/locators';

const IN_RAMADAN = { seed: 'week', now: '2027-02-10T13:05:00Z' };

async function keys(page, ...names) {
  for (const name of names) await page.keyboard.press(name);
}
const radio = (page, name) => page.getByRole('radio', { name });

test('tabs and days are one stop each, and their arrows mirror in Arabic', async ({
  app,
  page,
}) => {
  await app.launch('/calendar', { ...IN_RAMADAN, lang: 'ar' });
  await expect(page).toHaveTitle('التقويم – مؤنس');
  await button(page, 'الشهر التالي').focus();
  await keys(page, 'Tab', 'ArrowLeft', 'ArrowDown');
  const eleventh = radio(page, /^١١ رمضان/);
  await expect(eleventh).toBeChecked();
  await keys(page, 'Tab');
  await expect(radio(page, /^هجري$/)).toBeFocused();

  await page.setViewportSize({ width: 320, height: 640 });
  expect((await eleventh.boundingBox()).width).toBe(44);

  await page.getByRole('tab', { name: 'اليوم' }).focus();
  await keys(page, 'ArrowRight', 'Enter');
  await expect(page).toHaveTitle('الإعدادات – مؤنس');
});

test('a sheet outlasts a double click, and arrows in it choose nothing', async ({ app, page }) => {
  await app.launch('/prayer');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^4\d minutes$/);
  await button(page, 'Choose a day').dblclick({ delay: 60 });
  await radio(page, 'Thursday 7 January').hover();
  await expect(page.getByRole('dialog')).toBeFocused();
  await button(page, 'Next month').focus();
  await keys(page, 'Tab', 'ArrowDown', 'ArrowRight');
  await expect(radio(page, 'Thursday 7 January')).toBeChecked();
  await keys(page, 'Enter');
  await expect(page).toHaveURL('/prayer?day=2027-01-15');
  await expect(button(page, 'Choose a day')).toBeFocused();
});

test('the focus outlasts a move and a removal, and Undo is one Tab away', async ({ app, page }) => {
  await app.launch('/wird', IN_RAMADAN);
  await button(page, 'Reorder or remove').press('Enter');
  const down = button(page, 'Move down: Evening azkar');
  await down.press('Enter');
  await expect(page.getByRole('log')).toHaveText('5 of 5');
  await expect(down).toBeDisabled();
  await expect(down).toBeFocused();

  await keys(page, 'Tab');
  await page.keyboard.down('Enter');
  const neighbour = button(page, /^Surah Al-Mulk/);
  await expect(neighbour).toBeFocused();
  // The key is still held, and repeats.
  await keys(page, 'Enter');

  await page.clock.install();
  await keys(page, 'Tab');
  await expect(button(page, 'Undo')).toBeFocused();
  await keys(page, 'Shift+Tab');
  await expect(neighbour).toBeFocused();
  await button(page, 'Undo').focus();
  await page.clock.fastForward('01:00');
  await keys(page, 'Enter');
  await expect(page.getByTestId('wird-item')).toHaveCount(5);
  await expect(neighbour).toBeFocused();
});
