import axe from 'axe-core';
import { SAMPLE_PATHS } from '../../dev/samplePaths';
import { expect, test } from '../support/browser';
import { pageFaults } from '../support/pageFaults';

const LOOKS = ['en', 'ar'].flatMap(lang => [
  ...['light', 'dark'].flatMap(theme =>
    [320, 390, 1280].map(width => ({ lang, theme, width, textSize: 100 })),
  ),
  { lang, theme: 'light', width: 320, textSize: 200 },
]);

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

for (const { lang, theme, width, textSize } of LOOKS) {
  test(`every route is sound: ${lang}, ${theme}, ${width} wide, text at ${textSize}%`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height: 800 });
    await app.launch('/', { seed: 'week', lang, theme, settings: { textSize } });
    await page.evaluate(axe.source);

    const faults = [];
    await eachRoute({ app, page }, async path => {
      faults.push(...(await page.evaluate(pageFaults)).map(fault => `${path} ${fault}`));
    });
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
