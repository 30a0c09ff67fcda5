import sharp from 'sharp';
import { expect, test } from '../support/browser';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function saved(page, button = 'Save image') {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: button }).click();
  const file = await download;
  const picture = sharp(await file.path());
  return { picture, name: file.suggestedFilename(), ...(await picture.metadata()) };
}

/** The lines, as the browser really set them, that wrapped or came within 8% of the card's edge. */
const strayLines = page =>
  page.getByTestId('card').evaluate(async card => {
    const frame = card.getBoundingClientRect();
    await document.fonts.ready;
    return [...card.querySelectorAll('[data-testid=card-line]')].flatMap(line => {
      const range = new Range();
      range.selectNodeContents(line);
      const { left, top, bottom } = range.getBoundingClientRect();
      const margin = Math.min(left - frame.left, top - frame.top, frame.bottom - bottom);
      const wraps = line.clientHeight > 1.5 * parseFloat(getComputedStyle(line).lineHeight);
      return wraps || margin < 0.08 * frame.width ? [line.textContent] : [];
    });
  });

/** The mean difference of two pictures' greys, from 0 to 255. */
async function difference(...pictures) {
  const [one, other] = await Promise.all(
    pictures.map(picture => picture.resize(120, 120).removeAlpha().greyscale().raw().toBuffer()),
  );
  return one.reduce((sum, grey, at) => sum + Math.abs(grey - other[at]), 0) / one.length;
}

test('2:282 fits with the longest translation in every font and shape, and is saved at full size', async ({
  app,
  page,
}) => {
  await app.launch('/cards?verse=2:282', { settings: { translationEdition: 'hilali' } });
  const card = page.getByTestId('card');
  await expect(card).toContainText('Surah Al-Baqarah 2:282');
  await expect(card).toContainText('everything.');
  await expect(page.getByRole('button', { name: 'Make it a story' })).toBeVisible();
  await choose(page, 'Zellige tiles');
  await choose(page, 'Layout');

  for (const [shape, height] of [
    ['Square', 1440],
    ['Story', 2560],
  ]) {
    await choose(page, shape);
    for (const font of ['Bold', 'Modern', 'Classic']) {
      await choose(page, font);
      expect(await strayLines(page)).toEqual([]);
    }
    expect(await saved(page)).toMatchObject({
      name: 'munis-verse-2-282.png',
      format: 'png',
      width: 1440,
      height,
    });
  }
});

test('a saved Arabic card is the one in the preview', async ({ app, page }) => {
  await page.setViewportSize({ width: 400, height: 900 });
  await app.launch('/cards?text=istikharah', { lang: 'ar' });
  const card = page.getByTestId('card');
  await expect(card).toContainText('صحيح البخاري');
  expect(await strayLines(page)).toEqual([]);
  const preview = await card.screenshot();
  const same = await difference((await saved(page, 'حفظ الصورة')).picture, sharp(preview));
  await choose(page, 'التنسيق');
  await choose(page, 'حديث');
  const otherFont = await difference((await saved(page, 'حفظ الصورة')).picture, sharp(preview));
  expect(same).toBeLessThan(otherFont / 2);
});

test('any kind of words can be chosen and shared, and a bad link says so', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const answers = ['AbortError', 'DataError'];
    window.offered = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      window.offered.push(files[0].name);
      throw new DOMException('', answers.shift());
    };
  });
  await app.launch('/cards');
  const card = page.getByTestId('card');
  const ayah = page.getByRole('textbox', { name: 'Verse' });
  await ayah.fill('255');
  await expect(card).toContainText('2:255');
  await ayah.fill('999');
  await expect(page.getByText('Enter a whole number from 1 to 286.')).toBeVisible();
  await page.getByRole('switch', { name: 'English translation' }).click();
  await expect(card).toHaveText('Surah Al-Baqarah 2:255');

  await choose(page, 'Du’a or dhikr');
  await expect(card).toContainText('Sahih al-Bukhari 3370');
  await choose(page, 'Name of Allah');
  await page.getByRole('button', { name: /^Name/ }).click();
  await page.getByRole('radio', { name: /^Al-Malik/ }).click();
  await expect(card).toContainText('Al-Malik');
  await choose(page, 'Greeting');
  await choose(page, 'Eid al-Fitr');
  await expect(page).toHaveURL(/\/cards\?greeting=fitr$/);

  const share = page.getByRole('button', { name: 'Share' });
  const fault = page.getByText('The picture could not be made');
  await share.click();
  await expect.poll(() => page.evaluate('offered')).toEqual(['munis-greeting-fitr.png']);
  await expect(share).not.toHaveAttribute('aria-busy', 'true');
  await expect(fault).toBeHidden();
  await share.click();
  await expect(fault).toBeVisible();
  await page.getByRole('button', { name: 'OK' }).click();

  await app.open('/cards?name=100');
  await expect(page.getByTestId('bad-link')).toBeVisible();
});
