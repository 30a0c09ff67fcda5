import { readFileSync } from 'node:fs';
import sirv from 'sirv';
import { ONBOARDED_IN_LONDON } from '../../dev/seeds/london';
import { listen } from '../../scripts/serve';
import { SHORTCUTS } from '../../src/features/shortcuts';
import { expect, test } from '../support/browser';

/** The desktop build. After `publishUpdate` it serves a newer version, whose page has a marker. */
async function serveDesktop() {
  const files = sirv('dist/web', { single: true, dev: true });
  const built = file => readFileSync(`dist/web/${file}`, 'utf8');
  const update = {};
  const server = await listen((request, reply) => {
    const [type, text] = update[request.url.split('?')[0]] ?? [];
    if (text) reply.writeHead(200, { 'content-type': type }).end(text);
    else files(request, reply);
  });
  function publishUpdate() {
    update['/index.html'] = [
      'text/html',
      built('index.html').replace('<body', '<body data-updated'),
    ];
    update['/service-worker.js'] = [
      'text/javascript',
      built('service-worker.js').replace(/(index\.html",revision:")/, '$1new'),
    ];
  }
  return { ...server, publishUpdate };
}

async function firstVisit(page, url) {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.evaluate(settings => {
    for (const [name, value] of settings)
      localStorage.setItem(`munis.setting.${name}`, JSON.stringify(value));
  }, Object.entries(ONBOARDED_IN_LONDON));
}

test('after one visit the desktop app is installable, and works with its server stopped', async ({
  app: _,
  page,
  context,
}) => {
  const { url, stop } = await serveDesktop();
  await firstVisit(page, url);
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({
    display: 'standalone',
    shortcuts: SHORTCUTS.map(name => ({ url: `/${name}` })),
  });
  await stop();

  await page.reload();
  await expect(page.getByRole('heading').first()).toBeVisible();
  for (const [path, shown] of [
    ['/quran/page/2', 'mushaf-page-2'],
    ['/quran/search?q=الحي القيوم', 'verse-2:255'],
    ['/prayer', 'time-fajr'],
    ['/azkar/morning', 'recited-text'],
    ['/duas', 'recited-text'],
  ]) {
    await page.goto(url + path);
    await expect(page.getByTestId(shown).filter({ visible: true }).first()).toBeVisible();
  }
});

test('an update keeps what the user stored', async ({ page, context }) => {
  const { url, stop, publishUpdate } = await serveDesktop();
  await firstVisit(page, url);
  await page.goto(`${url}/duas/write`);
  await page.getByRole('textbox', { name: 'Your du’a' }).fill('For my parents');
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(page.getByTestId('my-dua')).toBeVisible();

  publishUpdate();
  await expect
    .poll(() =>
      page.evaluate(async () => !!(await (await navigator.serviceWorker.ready).update()).waiting),
    )
    .toBe(true);
  await page.close();

  await expect(async () => {
    await using reopened = await context.newPage();
    await reopened.goto(`${url}/duas/mine`);
    expect(await reopened.locator('body[data-updated]').count()).toBe(1);
    await expect(reopened.getByTestId('my-dua')).toContainText('For my parents');
  }).toPass();
  await stop();
});
