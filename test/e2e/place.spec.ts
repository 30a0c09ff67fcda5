import { expect, test } from '../support/browser';

const button = (page, name) => page.getByRole('button', { name });
const stored = (page, name) =>
  page.evaluate(key => JSON.parse(localStorage.getItem(`munis.setting.${key}`)), name);

test('acceptance 1: with location denied, a city is entered and its times show', async ({
  app,
  page,
}) => {
  await app.launch('/', { seed: 'fresh' });
  await button(page, 'Continue').click();
  await button(page, 'Use my location').click();
  await expect(page.getByRole('alert')).toContainText('no permission');

  await page.getByRole('searchbox').fill('qqqzzz');
  await expect(page.getByRole('heading', { name: 'No such city' })).toBeVisible();
  await page.getByRole('searchbox').fill('القاهرة');
  await button(page, 'القاهرة Cairo, Egypt').click();
  await expect(page.getByTestId('method')).toContainText('Egypt');
  await expect(page.getByTestId('preview-maghrib')).toHaveText(/17:1[01]/);
  await button(page, 'Get started').click();

  await expect(page.getByTestId('time-maghrib')).toContainText(/17:1[01]/);
  await page.goto('/prayer');
  await expect(
    page
      .getByText(/\bdevice\b/i)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test('in Arabic, someone goes on without a place and gives it later', async ({ app, page }) => {
  await app.launch('/', { seed: 'fresh' });
  await page.getByRole('radio', { name: 'العربية' }).click();
  await button(page, 'متابعة').click();
  await button(page, 'ليس الآن').click();
  await button(page, 'ابدأ').click();
  await page.getByRole('tab', { name: 'القبلة' }).click();
  await expect(page.getByTestId('time-fajr')).toHaveCount(0);

  await button(page, 'اختيار المكان').click();
  await app.steer('Location', 'unavailable');
  await button(page, 'استخدم موقعي').click();
  await expect(page.getByRole('alert')).toContainText('تعذّر تحديد موقعك');
  await app.steer('Location', 'granted');
  await button(page, 'استخدم موقعي').click();
  await expect(page.getByText('من لندن')).toBeVisible();
  await expect(page.getByTestId('qibla-bearing')).toHaveText('١١٩°');
});

test('a backup takes the place of the set-up', async ({ app, page }) => {
  await app.launch('/settings/backup');
  await page.getByRole('switch', { name: 'Protect with a passphrase' }).uncheck();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save backup file').click(),
  ]);

  await app.launch('/', { seed: 'fresh' });
  await button(page, 'Restore from a backup').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a backup file').click(),
  ]);
  await chooser.setFiles(await file.path());
  await button(page, 'Restore this backup').click();
  await button(page, 'Replace all data').click();
  await button(page, /^OK$/).click();
  await expect(page.getByTestId('time-fajr')).toBeVisible();
});

test('pasted coordinates are reviewed, corrected, saved and undone', async ({ app, page }) => {
  await app.launch('/place');
  await page.getByRole('searchbox').fill('6°54′S 107°36′E');
  await button(page, '6.90° S, 107.60° E').click();
  await expect(page.getByTestId('place-found')).toContainText('Bandung');

  const field = page.getByRole('textbox', { name: 'Latitude and longitude' });
  await field.fill('20,5');
  await button(page, 'Use this place').click();
  await expect(page.getByRole('alert')).toContainText('one number');
  await field.fill('٢٠,٥ ٥٠,٢٥');
  await expect(page.getByTestId('place-found')).toContainText('No town nearby');
  await button(page, 'Time zone Asia/Riyadh').click();
  await page.getByRole('searchbox').fill('abu dhabi');
  await page.getByRole('radio', { name: 'Asia/Dubai UTC+04:00' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Elevation' }).fill('٢٤٠');
  await button(page, 'Use this place').click();

  await expect(page.getByText('Times are now for 20.50° N, 50.25° E')).toBeVisible();
  expect(await stored(page, 'place')).toMatchObject({
    lat: 20.5,
    lng: 50.25,
    elevation: 240,
    timezone: 'Asia/Dubai',
  });
  await button(page, 'Undo').click();
  await expect.poll(() => stored(page, 'place')).toMatchObject({ country: 'GB' });
});

test.describe('after a flight from Jakarta to Makassar', () => {
  test.use({ timezoneId: 'Asia/Makassar' });
  const leftIn = origin => ({
    settings: {
      lastPhoneZone: 'Asia/Jakarta',
      place: {
        lat: -6.21,
        lng: 106.85,
        elevation: 8,
        timezone: 'Asia/Jakarta',
        cityName: { en: 'Jakarta', ar: 'جاكرتا' },
        country: 'ID',
        origin,
      },
    },
  });

  test('a located place moves once the offer is taken', async ({ app, page }) => {
    await app.launch('/qibla', leftIn('gps'));
    await app.steer('Location', 'granted');
    await app.steer('Position', '-5.15, 119.43');
    await expect(page.getByRole('dialog')).toContainText('still for Jakarta');
    await button(page, 'Use my location').click();
    await expect(page.getByText('From Makassar')).toBeVisible();

    await page.evaluate(() => {
      const zone = { name: 'Asia/Tokyo', offsetAt: () => 540 };
      munisDev.clock.zone = () => zone;
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect(page.getByRole('dialog')).toContainText('now Asia/Tokyo');
    await button(page, 'Cancel').click();
    await expect.poll(() => stored(page, 'lastPhoneZone')).toBe('Asia/Tokyo');
    await expect(page.getByText('From Makassar')).toBeVisible();
  });

  test('a chosen city stays until another is chosen', async ({ app, page }) => {
    await app.launch('/qibla', leftIn('manual'));
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.reload();
    await button(page, 'Update my place').click();
    await expect(page.getByTestId('present-place')).toContainText('Jakarta');
    await button(page, /^Makassar/).click();
    await expect(page.getByText('From Makassar')).toBeVisible();
  });
});
