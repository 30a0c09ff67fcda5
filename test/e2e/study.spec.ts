import { expect, test } from '../support/browser';
import { button, shown } from '../support/locators';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('acceptance 3: a khatma of 30 days previews 21 pages a day and its end', async ({
  app,
  page,
}) => {
  await app.launch('/khatma');
  await button(page, 'Plan a khatma').click();
  const preview = page.getByTestId('khatma-preview');

  await field(page, 'Length in days').fill('6');
  await expect(page.getByText('Enter a whole number from 7 to 365.')).toBeVisible();
  await expect(button(page, 'Start khatma')).toBeDisabled();
  await field(page, 'Length in days').fill('٣٠');
  await expect(preview).toContainText('21 pages a day');
  await expect(preview).toContainText('5 February 2027');

  await page.getByRole('button', { name: /^Start date/ }).click();
  await page.getByRole('radio', { name: 'Sunday 10 January 2027' }).click();
  await expect(preview).toContainText('8 February 2027');
  await button(page, 'Start khatma').click();
  await expect(page.getByText('Starts Sunday 10 January')).toBeVisible();
  await expect(button(page, 'Mark read')).toHaveCount(0);
});

test('acceptance 4: two missed days are spread over those that remain', async ({ app, page }) => {
  await app.launch('/khatma/new');
  await button(page, 'Start khatma').click();
  const [pages, read] = [page.getByTestId('khatma-range'), page.getByTestId('khatma-read')];
  await button(page, 'Mark read').click();
  await expect(page.getByText('Today’s reading is done')).toBeVisible();
  await expect(pages).toHaveText('Pages 1–21');

  await app.setClock('2027-01-10T09:00:00Z');
  await expect(page.getByTestId('khatma-pace')).toHaveText(String(Math.ceil(583 / 27)));
  await page.getByRole('button', { name: /^Mark up to a page/ }).click();
  await field(page, 'Last page read').fill('30');
  await button(page, 'Save').click();
  await expect(read).toHaveText('30 of 604');
  await expect(pages).toHaveText('Pages 22–43');

  await button(page, 'Read from page 31').click();
  await expect(page.getByTestId('mushaf-page-31')).toBeInViewport();
  await button(page, 'Previous page').click();
  await expect(page).toHaveURL('/quran/page/30?aside=khatma');
  await page.reload();
  await pages.waitFor({ state: 'attached' });
  await button(page, 'Next page').click();
  await button(page, 'Next page').click();
  await expect(page).toHaveURL('/quran/page/32?aside=khatma');
  await page.goBack();
  await expect(button(page, 'Read from page 32')).toBeVisible();
  await page.reload();
  await button(page, 'Mark up to page 32').click();
  await expect(read).toHaveText('32 of 604');
  await button(page, 'Unmark today’s pages').press('Enter');
  await expect(read).toHaveText('21 of 604');

  await app.setClock('2027-03-01T09:00:00Z');
  await expect(page.getByText('The end date has passed')).toBeVisible();
  await button(page, 'End on 28 March 2027').click();
  await expect(pages).toHaveText('Pages 22–42');

  await button(page, 'Abandon this khatma').press('Enter');
  await button(page, 'Abandon').click();
  await expect(page.getByText('Abandoned 1 March 2027')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Finish this khatma').click();
  await button(page, 'Finish').click();
  await expect(page.getByRole('heading', { name: 'Khatma complete' })).toBeVisible();
  await expect(page.getByText('Read 604 of 604 in 54 days')).toBeVisible();
});

test('acceptance 5: a portion at 4 days that is rated 1 is due tomorrow', async ({ app, page }) => {
  await app.launch('/hifz', { seed: 'week' });
  const portion = page.getByTestId('portion').filter({ hasText: 'Al-Mulk' });
  await expect(portion).toContainText('Due today');
  await portion.click();
  await expect(button(page, '3 Good. Next revision: 17 Jan')).toBeVisible();
  await button(page, '1 Forgot. Next revision: Tomorrow').click();
  await expect(portion).toContainText('Due tomorrow');
  // The second half of a double tap falls on the dock, which is now under the finger.
  await page.getByRole('tablist').waitFor();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await expect(portion).toBeVisible();

  await portion.click();
  await button(page, '3 Good. Next revision: 17 Jan').click();
  await expect(portion).toContainText('Due 17 Jan');
  await expect(page.getByTestId('portion').last()).toContainText('Al-Mulk');

  await button(page, 'Longest gap').click();
  await field(page, 'Most days between revisions').fill('7');
  await button(page, 'Save').click();
  await expect(portion).toContainText('Due 14 Jan');
});

test('a page of hifz is hidden, returns by word and by verse, and plays on repeat', async ({
  app,
  page,
}) => {
  await app.launch('/hifz/new');
  await page.getByRole('radio', { name: 'Page' }).click();
  await field(page, 'First page').fill('582');
  await field(page, 'Last page').fill('581');
  await expect(page.getByText('The end comes before the start.')).toBeVisible();
  await field(page, 'Last page').fill('582');
  await button(page, 'Add').click();
  await button(page, 'Start revising').click();

  const wordsShown = async key => {
    const label = await page.getByTestId(`verse-${key}`).getAttribute('aria-label');
    return label.split(' ').filter(token => /\p{M}/u.test(token)).length;
  };
  expect(await wordsShown('78:1')).toBe(0);
  await page.getByTestId('verse-78:14').click();
  await expect.poll(() => wordsShown('78:1')).toBe(1);
  await button(page, 'Next verse').click();
  await button(page, 'Next verse').click();
  await expect.poll(() => Promise.all(['78:1', '78:2', '78:3'].map(wordsShown))).toEqual([2, 3, 0]);

  await page.setViewportSize({ width: 667, height: 375 });
  await expect(page.getByTestId('verse-78:20')).not.toBeInViewport();
  await button(page, 'Next verse').focus();
  for (let ayah = 3; ayah <= 20; ayah++) await page.keyboard.press('Enter');
  await expect(page.getByTestId('verse-78:20')).toBeInViewport({ ratio: 0.99 });
  await expect(button(page, 'Next verse')).toBeInViewport();

  await page.getByRole('button', { name: /^Listen on repeat/ }).click();
  await button(page, '3 times').click();
  await expect.poll(() => page.evaluate(() => munisDev.player.now.track?.url)).toMatch(/78|001001/);
});

test('search finds words, names and references, and opens the verse', async ({ app, page }) => {
  await app.launch(`/quran/search?q=${encodeURIComponent('الصلاة')}`);
  const [box, count] = [page.getByRole('searchbox'), page.getByTestId('search-count')];
  await expect(count).toHaveText('61 verses');
  await expect(page.getByTestId('verse-2:3').getByTestId('marked')).toHaveCount(1);

  await box.fill('يا بني اسرائيل');
  await expect(count).toHaveText('6 verses');
  await page.getByRole('radio', { name: 'In any order' }).click();
  await expect(count).not.toHaveText('6 verses');

  await box.fill('Yaseen');
  await expect(page.getByRole('main').getByText('Surah Ya-Sin')).toBeVisible();
  await box.fill('٢:٣٠٠');
  await expect(page.getByRole('main').getByText('Al-Baqarah has verses 1 to 286.')).toBeVisible();
  await box.fill('zzzz');
  await expect(page.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
  await box.fill('a'.repeat(2001));
  await expect(page.getByText('Search for 2,000 characters or fewer.')).toBeVisible();

  await box.clear();
  await box.pressSequentially('neither drowsi');
  const hit = page.getByTestId('verse-2:255');
  await expect(hit.getByTestId('marked')).toHaveText('Neither drowsiness');
  await expect(page).toHaveURL(/q=neither%20drowsi$/);
  await hit.click();
  await expect(page).toHaveURL('/quran/verse/2/255');
});

test('a reflection survives a restart and a failed write, and is found again', async ({
  app,
  page,
}) => {
  await app.launch('/reflections/write?surah=93&ayah=5', { seed: 'week' });
  const [text, state] = [field(page, 'Your reflection'), page.getByTestId('save-state')];
  await text.fill('وَعْدٌ يكفي القلب');
  await field(page, 'Themes').fill(' PATIENCE , Hope');
  await expect(state).toHaveText('Saved');
  await page.reload();
  await expect(text).toHaveValue('وَعْدٌ يكفي القلب');
  await expect(button(page, 'Remove theme: Patience')).toBeVisible();

  await page.evaluate(() => {
    const { database } = munisDev.app.services;
    const { write } = database;
    database.write = () => Promise.reject(new Error('full'));
    window.freeSpace = () => (database.write = write);
  });
  await text.fill('وَعْدٌ يكفي القلب <b>كله</b>');
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Leave without saving?' })).toBeVisible();
  await button(page, 'Cancel').click();
  await page.evaluate(() => void window.freeSpace());
  await button(page, 'Done').click();
  await expect(text).toHaveCount(0);

  await app.open('/reflections');
  await button(page, 'See all 4: Patience').click();
  await expect(shown(page, 'reflection')).toHaveCount(4);
  await button(page, 'Back').click();
  await page.getByRole('searchbox', { name: 'Search reflections' }).fill('وعد يكفي');
  await expect(shown(page, 'reflection')).toHaveText([/<b>كله<\/b>/]);

  await shown(page, 'reflection').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
  await button(page, 'Undo').click();
  await app.open('/reflections?verse=93:5');
  await expect(shown(page, 'reflection')).toHaveText([/كله.*PatienceHope/]);

  await shown(page, 'reflection').click();
  await text.waitFor();
  await app.open('/reflections?verse=93:5');
  await shown(page, 'reflection').click();
  await text.fill('From a second editor');
  await button(page, 'Done').click();
  await expect(shown(page, 'reflection')).toHaveText([/second editor/]);
  await button(page, 'Back').click();
  await expect(text).toHaveValue('From a second editor');
});
