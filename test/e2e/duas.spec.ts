import { expect, test } from '../support/browser';
import { answer, press } from '../support/locators';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const clipboardOf = page => page.evaluate(() => navigator.clipboard.readText());

async function swipe(page, from, to) {
  const { y } = await page.getByTestId('dua-card').boundingBox();
  await page.mouse.move(from, y + 120);
  await page.mouse.down();
  await page.mouse.move(to, y + 120, { steps: 6 });
  await page.mouse.up();
}

test('the deck opens on the du’a of the day, swipes, filters and searches', async ({
  app,
  page,
}) => {
  const card = page.getByTestId('dua-card');
  const heart = page.getByRole('checkbox', { name: 'Favourite' });
  const favourites = page.getByRole('switch', { name: 'Favourites' });
  await app.launch('/duas?daily=1');
  await expect(card).toContainText('Du’a of the day');
  await swipe(page, 320, 60);
  await expect(card).not.toContainText('Du’a of the day');
  await press(page, 'Previous');
  await expect(card).toContainText('Du’a of the day');

  const upright = page.viewportSize();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 0.99 });
  await page.setViewportSize(upright);

  await favourites.click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await favourites.click();
  await page.getByRole('searchbox').fill('رب زدني علما');
  await page.getByTestId('dua-row').first().click();
  await heart.click();
  await expect(heart).toBeChecked();
  await press(page, 'Copy');
  await expect.poll(() => clipboardOf(page)).toContain('20:114');

  await press(page, 'Clear');
  await favourites.click();
  await expect(page.getByText('1 of 1', { exact: true })).toBeVisible();
  await heart.click();
  await expect(heart).not.toBeChecked();
  await expect(card).toContainText('20:114');
  await favourites.click();

  await press(page, 'All topics');
  const topic = page.getByRole('radio').nth(3);
  const title = await topic.textContent();
  await topic.click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(card).toContainText(title);
  await page.evaluate(() => munisDev.app.saveSettings({ language: 'ar' }));
  await expect(page.getByText(/^١ من/)).toBeVisible();
  await swipe(page, 60, 320);
  await expect(page.getByText(/^٢ من/)).toBeVisible();
  await press(page, 'إنشاء بطاقة');
  await expect(page).toHaveURL(/\/cards\?text=/);
});

test('a personal du’a keeps its words and names through editing, until deleted', async ({
  app,
  page,
}) => {
  const text = page.getByRole('textbox', { name: 'Your du’a' });
  const people = page.getByRole('textbox', { name: 'People to pray for' });
  const card = page.getByTestId('my-dua');
  await app.launch('/duas/mine');
  await press(page, 'Write a du’a');
  await text.fill('Heal them');
  await people.fill('Amina، Yusuf');
  await people.press('Enter');
  await people.fill('Khalid');
  await press(page, 'Done');
  await expect(card).toHaveText('Heal themAminaYusufKhalid');

  await card.click();
  await press(page, 'Remove: Yusuf');
  await text.fill('x'.repeat(20_001));
  await expect(page.getByRole('alert')).toContainText('20,000 characters');
  await press(page, 'Done');
  await answer(page, 'Cancel');
  await text.fill('Guide them');
  await press(page, 'Done');
  await expect(card).toHaveText('Guide themAminaKhalid');

  await card.click();
  await expect(text).toHaveValue('Guide them');
  await press(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Your own words' })).toBeVisible();
  await press(page, 'Undo');
  await expect(card).toHaveText('Guide themAminaKhalid');
});

test('a Name is found and copied, and links to nothing say why', async ({ app, page }) => {
  await app.launch('/worship');
  await press(page, /^The 99 Names/);
  await page.getByRole('searchbox').fill('saboor');
  await page.getByTestId('name-99').click();
  await press(page, 'Copy');
  await expect.poll(() => clipboardOf(page)).toContain('Ṣabūr');

  for (const [path, reason] of [
    ['/azkar/noon', 'names none of them'],
    ['/tasbih?program=gone', 'no such tasbih program'],
    ['/duas?id=gone', 'no such du’a'],
    ['/tasbih/builder?id=gone', 'no such tasbih program'],
    ['/duas/write?id=gone', 'no such du’a'],
  ]) {
    await app.open(path);
    await expect(page.getByTestId('bad-link').last()).toContainText(reason);
  }
});
