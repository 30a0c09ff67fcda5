import { ONBOARDED_IN_LONDON } from '../../dev/seeds/london';
import { expect, test } from '../support/browser';

/** Where the Kaaba stands on the dial, in degrees clockwise from its top. */
async function kaabaAngle(page) {
  const centreOf = async id => {
    const { x, y, width, height } = await page.getByTestId(id).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const [dial, kaaba] = [await centreOf('qibla-dial'), await centreOf('qibla-kaaba')];
  return (Math.atan2(kaaba.x - dial.x, dial.y - kaaba.y) * 180) / Math.PI;
}

const moveTo = (page, lat, lng) =>
  page.evaluate(place => munisDev.app.saveSettings({ place }), {
    ...ONBOARDED_IN_LONDON.place,
    lat,
    lng,
  });

test('acceptance 8: London shows 119° and 4,794 km, with or without a compass', async ({
  app,
  page,
}) => {
  await app.launch('/qibla');
  const hint = page.getByTestId('qibla-hint');
  await expect(hint).toHaveText('Turn to the right');
  await app.steer('Magnetic heading', '118');
  await expect(hint).toHaveText('You are facing the qibla');
  await expect.poll(() => page.evaluate(() => munisDev.haptics.pulses)).toEqual(['success']);

  await app.steer('Compass', 'uncalibrated');
  await expect(page.getByRole('alert')).toContainText('figure of eight');
  await app.steer('Compass', 'missing');
  await expect(page.getByRole('alert')).toContainText('no compass sensor');
  await expect(page.getByTestId('qibla-bearing')).toHaveText('119°');
  await expect(page.getByTestId('qibla-distance')).toHaveText('4,794 km');
  await expect.poll(() => kaabaAngle(page)).toBeCloseTo(119, 0);

  const watchers = () => page.evaluate(() => munisDev.app.services.compass.watchers);
  expect(await watchers()).toBe(1);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect.poll(watchers).toBe(0);

  await app.steer('Compass', 'silent');
  await page.getByRole('tab', { name: 'Qibla' }).click();
  await expect(page.getByRole('alert')).toContainText('gives no reading');
  await app.steer('Compass', 'working');
  await expect(hint).toHaveText('You are facing the qibla');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the dial uses true north, is not mirrored in Arabic, and gives way at the Kaaba', async ({
  app,
  page,
}) => {
  await app.launch('/qibla', { lang: 'ar' });
  await moveTo(page, -33.9249, 18.4241);
  await app.steer('Magnetic heading', '350.2');
  await expect.poll(() => kaabaAngle(page)).toBeCloseTo(60, 0);
  await expect(page.getByTestId('qibla-hint')).toHaveText('استدر إلى اليمين');
  await app.steer('Magnetic heading', '50.2');
  await expect(page.getByTestId('qibla-hint')).toHaveText('أنت باتجاه القبلة');

  await page.setViewportSize({ width: 667, height: 375 });
  await expect(page.getByTestId('qibla-hint')).toBeInViewport({ ratio: 1 });

  await app.setClock('2032-06-01T12:00:00Z');
  await expect(page.getByText('الشمال الحقيقي تقديري')).toBeVisible();
  await expect(page.getByTestId('qibla-hint')).toHaveText('أنت باتجاه القبلة');

  await moveTo(page, 21.4225, 39.8262);
  await expect(page.getByRole('heading', { name: 'أنت في المسجد الحرام' })).toBeVisible();
  await expect(page.getByTestId('qibla-dial')).toHaveCount(0);
});
