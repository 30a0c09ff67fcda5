import axe from 'axe-core';
import { SAMPLE_PATHS } from '../../dev/samplePaths';
import { expect, test } from '../support/browser';
import { pageFaults } from '../support/pageFaults';

const LOOKS = ['en', 'ar'].flatMap(lang => ['light', 'dark'].map(theme => ({ lang, theme })));
const WINDOWS = [320, 390, 1280].map(width => ({ width, textSize: 100 }));
const LARGEST_TEXT = { width: 320, textSize: 200 };

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function eachRoute({ app, page }, visit = async _path => {}) {
  for (const path of SAMPLE_PATHS) {
    await app.open('/settings');
    await app.open(path);
    await page.waitForFunction(
      wanted => location.pathname === wanted && !document.querySelector('[data-testid=loading]'),
      path.split('?')[0],
    );
    await visit(path);
  }
}

for (const { lang, theme } of LOOKS) {
  test(`every route is sound at each width: ${lang}, ${theme}`, async ({ app, page }) => {
    test.setTimeout(600_000);
    await app.launch('/', { seed: 'week', lang, theme });
    await page.evaluate(axe.source);

    const faults = [];
    for (const { width, textSize } of theme === 'light' ? [...WINDOWS, LARGEST_TEXT] : WINDOWS) {
      await page.setViewportSize({ width, height: 800 });
      await page.evaluate(changes => munisDev.app.saveSettings(changes), { textSize });
      await eachRoute({ app, page }, async path => {
        const where = `${path}, ${width} wide, text at ${textSize}%`;
        faults.push(...(await page.evaluate(pageFaults)).map(fault => `${where}: ${fault}`));
      });
    }
    expect(faults).toEqual([]);
  });
}

test('no screen asks another origin, or puts what the user wrote in a request', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const requests = [];
  context.on('request', request => requests.push(request));
  await app.launch('/duas/write', { seed: 'week' });
  await page.getByRole('textbox', { name: 'Your du’a' }).fill('Confidential');
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(page.getByTestId('my-dua').first()).toContainText('Confidential');
  await eachRoute({ app, page }, async () => {
    for (const box of await page.getByRole('searchbox').all()) await box.fill('Confidential');
  });

  expect(new Set(requests.map(request => new URL(request.url()).origin))).toEqual(
    new Set([baseURL]),
  );
  const sent = requests.map(request =>
    JSON.stringify([request.url(), request.headers(), request.postData()]),
  );
  expect(sent.filter(text => text.includes('Confidential'))).toEqual([]);
});
