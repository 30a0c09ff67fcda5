import { hafsText } from '../../content/build/quranSources';
import { expect, test } from '../support/browser';
import { button } from '../support/locators';
import { swipe } from '../support/swipe';

test.use({ hasTouch: true, permissions: ['clipboard-read', 'clipboard-write'] });

const showsPage = (page, number) =>
  expect(page.getByTestId(`mushaf-page-${number}`)).toBeInViewport({ ratio: 0.98 });
const sheetLeaves = page => expect(page.getByRole('dialog')).toHaveCount(0);

const pressKey = (page, key) => page.getByTestId('paper').locator(':focus').press(key);

async function inMenu(page, act) {
  await button(page, 'Reading options').click();
  await act(page.getByRole('dialog'));
  await button(page, 'Close').click();
  await sheetLeaves(page);
}

async function hold(page, verse, position) {
  await page.getByTestId(`verse-${verse}`).hover({ position });
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

async function standsAtTop(page, verse) {
  const topOf = async id => (await page.getByTestId(id).boundingBox()).y;
  await expect
    .poll(async () => Math.abs((await topOf(`verse-${verse}`)) - (await topOf('verses'))))
    .toBeLessThan(3);
}

test('acceptance 2: surah 2 renders in the mushaf with no network', async ({ app, page }) => {
  const outside = [];
  await page.route(
    url => !['localhost', '127.0.0.1'].includes(url.hostname),
    route => {
      outside.push(route.request().url());
      return route.abort('internetdisconnected');
    },
  );
  await app.launch('/quran');
  await page.getByRole('button', { name: /Al-Baqarah/ }).click();
  await showsPage(page, 2);

  const printed = page.getByTestId('mushaf-page-2');
  await expect(printed.getByTestId('letters')).toHaveCount(8);
  expect((await printed.getByTestId('letters').nth(3).boundingBox()).width).toBeGreaterThan(280);
  const spoken = await page
    .getByTestId('pager')
    .getByRole('button')
    .evaluateAll(all => all.map(verse => `${verse.lang} ${verse.ariaLabel}`));
  expect(spoken).toEqual(
    hafsText()
      .slice(7, 12)
      .map((text, at) => `ar ${text}، الآية ${at + 1}`),
  );
  expect(outside).toEqual([]);
});

test('acceptance 10: with red vowels off, marks take the text colour', async ({ app, page }) => {
  await app.launch('/quran/page/3');
  const fills = layer =>
    page
      .getByTestId('mushaf-page-3')
      .getByTestId(layer)
      .evaluateAll(all => [...new Set(all.map(path => getComputedStyle(path).fill))]);
  await showsPage(page, 3);
  expect(await fills('vowels')).toEqual(['rgb(186, 26, 26)']);

  await inMenu(page, async menu => {
    await menu.getByRole('switch', { name: 'Red vowel marks' }).click();
    expect(await fills('vowels')).toEqual(await fills('letters'));
    await menu.getByRole('radio', { name: 'Night' }).click();
  });
  await page.reload();
  await showsPage(page, 3);
  await expect(page.getByTestId('paper')).toHaveCSS('background-color', 'rgb(18, 22, 18)');
  expect(await fills('vowels')).toEqual(['rgb(232, 237, 217)']);
});

for (const lang of ['en', 'ar']) {
  test(`each swipe to the right turns one page on (${lang})`, async ({ app, page, context }) => {
    await app.launch('/quran/page/50', { lang });
    await showsPage(page, 50);
    await expect(page.getByTestId(/^mushaf-page/)).toHaveCount(5);
    const session = await context.newCDPSession(page);
    for (const next of [51, 52]) {
      await swipe(session, 280);
      await expect(page).toHaveURL(new RegExp(`page/${next}$`));
      await showsPage(page, next);
    }
  });
}

test('a swipe past the end stays in the app, and one cut by a rotation skips no page', async ({
  app,
  page,
  context,
}) => {
  await app.launch('/quran/page/604');
  await showsPage(page, 604);
  const session = await context.newCDPSession(page);
  const swipeEnds = () => page.waitForTimeout(700);
  await swipe(session, 280);
  await swipeEnds();
  await showsPage(page, 604);

  await app.open('/quran/page/307');
  await showsPage(page, 307);
  await swipe(session, 280);
  await page.setViewportSize({ width: 844, height: 390 });
  await swipeEnds();
  await expect(page).toHaveURL(/page\/30[78]$/);

  await app.open('/quran/page/3?verse=2:16');
  await expect(page.getByTestId('marked').first()).toBeInViewport();
});

test('pages turn by keys, mouse and number, and Continue survives a restart', async ({
  app,
  page,
}) => {
  await app.launch('/quran/page/603');
  await showsPage(page, 603);
  await pressKey(page, 'ArrowLeft');
  await showsPage(page, 604);
  await expect(button(page, 'Next page')).toBeDisabled();
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 3 });
  await page.mouse.up();
  await showsPage(page, 603);

  await page.getByRole('button', { name: /Go to page/ }).click();
  await page.getByRole('textbox', { name: 'Page number' }).fill('605');
  await expect(button(page, 'Go')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Page number' }).fill('٣٠٤');
  await button(page, 'Go').click();
  await sheetLeaves(page);
  await pressKey(page, 'PageDown');
  await showsPage(page, 305);

  await app.open('/quran/page/20?aside=1');
  await button(page, 'Next page').click();
  await showsPage(page, 21);
  await page.goto('/quran');
  await button(page, 'Continue').click();
  await showsPage(page, 305);

  await page.setViewportSize({ width: 1280, height: 800 });
  await showsPage(page, 306);
  await showsPage(page, 305);
  const leftOf = async number => (await page.getByTestId(`mushaf-page-${number}`).boundingBox()).x;
  expect(await leftOf(306)).toBeLessThan(await leftOf(305));

  await app.open('/quran/page/999');
  await expect(page.getByText('The mushaf has pages 1 to 604.')).toBeVisible();
  await app.open('/quran/verse/1/8');
  await expect(page.getByText('Al-Fatihah has verses 1 to 7.')).toBeVisible();
});

test('a held verse is copied and bookmarked, and opens marked in either mode', async ({
  app,
  page,
}) => {
  await app.launch('/quran/page/48');
  await hold(page, '2:282');
  await expect(page.getByRole('dialog')).toContainText('when you contract a debt');
  await button(page, 'Copy').click();
  await sheetLeaves(page);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${hafsText()[288]}\nAl-Baqarah 2:282`,
  );

  await hold(page, '2:282');
  await button(page, 'Reflect').click();
  await expect(page).toHaveURL(/reflections\/write\?surah=2&ayah=282/);
  await button(page, 'Back').click();
  await showsPage(page, 48);
  await page.getByTestId('verse-2:282').press('Enter');
  await button(page, 'Bookmark').click();
  await expect(page.getByTestId('badge-2:282')).toBeVisible();
  await expect(page.getByTestId('verse-2:282')).toBeFocused();

  await page.goto('/quran');
  await page.getByRole('radio', { name: 'Bookmarks' }).click();
  await button(page, 'Remove bookmark: Al-Baqarah 2:282').click();
  await expect(page.getByText('No bookmarks yet')).toBeVisible();
  await button(page, 'Undo').click();
  await page.getByRole('button', { name: /^Al-Baqarah 2:282/ }).click();
  await showsPage(page, 48);
  await expect(page.getByTestId('marked')).toHaveCount(15);

  await button(page, 'Verse mode').click();
  await expect(page.getByTestId('verse-2:281')).toContainText('fear a Day');
  await standsAtTop(page, '2:282');
  await expect(page.getByTestId('verse-2:282')).toHaveAttribute('aria-current', 'true');
});

test('verse mode holds its place as text grows, and Continue returns to it', async ({
  app,
  page,
}) => {
  await app.launch('/quran/verse/11/59');
  const verse = page.getByTestId('verse-11:59');
  await standsAtTop(page, '11:59');
  const lines = await verse.getByTestId('letters').count();
  await inMenu(page, async menu => {
    for (const name of ['Pickthall', 'Al-Jalalayn', '200%'])
      await menu.getByRole('radio', { name }).click();
  });
  await expect(verse).toContainText('Al-Muyassar, since our copy of Al-Jalalayn is faulty');
  await expect(verse.getByTestId('translation')).toContainText('froward potentate');
  await expect(verse.getByTestId('translation')).toHaveCSS('direction', 'ltr');
  await expect(verse.getByTestId('tafsir')).toHaveCSS('direction', 'rtl');
  expect(await verse.getByTestId('letters').count()).toBeGreaterThan(lines);
  await standsAtTop(page, '11:59');

  await page.getByTestId('verse-11:58').evaluate(row => row.scrollIntoView());
  await page.getByTestId('verse-11:57').waitFor();
  await page.waitForFunction(() => /"ayah":58/.test(localStorage['munis.setting.readingPosition']));
  await standsAtTop(page, '11:58');
  await page.reload();
  await standsAtTop(page, '11:58');
  await page.goto('/quran');
  await button(page, 'Continue').click();
  await standsAtTop(page, '11:58');
  await button(page, 'Mushaf mode').click();
  await expect(page).toHaveURL(/page\/228\?verse=11(:|%3A)58/);

  await app.open('/quran/verse/113/5');
  await button(page, 'Read An-Nas').click();
  await expect(page.getByTestId('verse-114:1')).toBeInViewport();
});

test('in Arabic with the largest text, the menu fits and verse mode is one tap away', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const settings = { textSize: 200, tafsirShown: true };
  await app.launch('/quran/page/3', { lang: 'ar', settings });
  await hold(page, '2:6', { x: 4, y: 16 });
  for (const name of ['إغلاق', 'استمع من هنا', 'وضع علامة', 'تدبّر', 'بطاقة', 'نسخ'])
    await expect(button(page, name)).toBeInViewport({ ratio: 0.99 });
  await button(page, 'إغلاق').click();
  await sheetLeaves(page);

  await button(page, 'عرض الآيات').click();
  await standsAtTop(page, '2:6');
  const verse = page.getByTestId('verse-2:6');
  expect((await verse.getByTestId('letters').first().boundingBox()).height).toBeGreaterThan(40);
  await expect(verse.getByTestId('tafsir')).toHaveCSS('direction', 'rtl');
  await expect(verse.getByTestId('translation')).toHaveCount(0);
  await page.evaluate(() => munisDev.app.saveSettings({ translationShown: true }));
  await expect(verse.getByTestId('translation')).toHaveCSS('direction', 'ltr');
});

test('a tap recites, and both modes follow unless the reader has moved away', async ({
  app,
  page,
}) => {
  const reciteUntil = isDone =>
    expect
      .poll(async () => (await isDone()) || page.evaluate(() => void munisDev.player.pass(1)), {
        intervals: [20],
        timeout: 60_000,
      })
      .toBe(true);
  const underline = page.getByTestId('recited-word');
  const reciteAWord = async () => {
    const last = await underline.getAttribute('style');
    await reciteUntil(async () => (await underline.getAttribute('style')) !== last);
  };
  const isUnderlinedIn = id => async () =>
    (await page.getByTestId(id).getByTestId('recited-word').count()) > 0;
  await app.launch('/quran/page/2');
  await app.steer('Silent player', 'stands still');
  await app.steer('Word timings', 'even');

  await page.getByTestId('verse-2:5').tap();
  await reciteUntil(isUnderlinedIn('mushaf-page-2'));
  await reciteUntil(isUnderlinedIn('mushaf-page-3'));
  await showsPage(page, 3);

  await button(page, 'Next page').click();
  await showsPage(page, 4);
  await reciteAWord();
  await showsPage(page, 4);

  await button(page, 'Previous page').click();
  await button(page, 'Verse mode').click();
  await standsAtTop(page, '2:6');
  // Hurried like this, the recitation could pass the verse before its row is drawn.
  await reciteUntil(() => page.getByTestId('player-bar').getByText('2:10').isVisible());
  await page.getByTestId('verse-2:10').waitFor();
  await reciteUntil(isUnderlinedIn('verse-2:10'));
  await expect(underline).toBeInViewport();

  const translation = page.getByTestId('verse-2:10').getByTestId('translation');
  await translation.evaluate(text => text.scrollIntoView());
  await expect(underline).not.toBeInViewport();
  await reciteAWord();
  await expect(underline).not.toBeInViewport();

  await button(page, 'Mushaf mode').click();
  await page.setViewportSize({ width: 844, height: 390 });
  for (const key of ['End', 'ArrowLeft']) {
    await app.open('/audio/player');
    await page.getByRole('slider').press(key);
    await button(page, 'Back').click();
    await expect(page.getByTestId('mushaf-page-49').getByTestId('recited-word')).toBeInViewport();
  }
});
