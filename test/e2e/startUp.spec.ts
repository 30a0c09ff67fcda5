import { ONBOARDED_IN_LONDON } from '../../dev/seeds/london';
import { serveBuild } from '../../scripts/serve';
import { expect, test } from '../support/browser';

const LATER_SCREENS = /Running-\w+\.js$/;

let desktop;
test.use({ serviceWorkers: 'block' });
test.beforeAll(async () => (desktop = await serveBuild('dist/web')));
test.afterAll(() => desktop.stop());

const onboard = page =>
  page.addInitScript(settings => {
    for (const [name, value] of settings)
      localStorage.setItem(`munis.setting.${name}`, JSON.stringify(value));
  }, Object.entries(ONBOARDED_IN_LONDON));

test('Today’s times show before the other screens arrive, and a tap waits for them there', async ({
  app: _,
  page,
}) => {
  await onboard(page);
  const held = new Promise(resolve => void page.route(LATER_SCREENS, resolve));
  await page.goto(desktop.url, { waitUntil: 'commit' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByTestId('next-prayer')).toBeVisible();
  await expect(page.getByTestId('time-fajr')).toBeVisible();

  await (await held).continue();
  await expect(page.getByRole('heading', { name: 'Settings', exact: true })).toBeVisible();
});

test('a new user starts with onboarding, and can retry if its file does not arrive', async ({
  page,
}) => {
  await page.route(LATER_SCREENS, route => route.abort(), { times: 1 });
  await page.goto(desktop.url);
  await page.getByTestId('fault').getByRole('button').click();
  await expect(page).toHaveURL(/onboarding$/);
  await expect(page.getByRole('heading').first()).toBeVisible();
});
