import {
  exerciseFiles,
  exercisePlayer,
  FAULTS,
  FILES_TRANSCRIPT,
  PLAYER_TRANSCRIPT,
} from '../support/audioContracts';
import { expect } from '../support/browser';
import { press, shown } from '../support/locators';
import { test } from '../support/realAudio';

const choose = (page, name) => page.getByRole('radio', { name }).click();
const hears = (audio, src, rest = {}) =>
  expect
    .poll(audio.sounding, { intervals: [50] })
    .toMatchObject([{ src: expect.stringContaining(src), ...rest }]);
const position = async audio => (await audio.sounding())[0]?.currentTime ?? 0;

test('the desktop player and downloads keep their contracts', async ({ audio, page }) => {
  for (const fault of Object.entries(FAULTS)) audio.faults.set(...fault);
  await audio.launch('/radio');
  const run = (contract, service, last) =>
    page.evaluate(`(${contract})(munisDev.app.services.${service}, '${audio.url}', ${last})`);
  expect(
    await run(exercisePlayer, 'player', '() => new Promise(go => setTimeout(go, 10))'),
  ).toEqual(PLAYER_TRANSCRIPT);
  expect(await run(exerciseFiles, 'audioFiles', JSON.stringify(Object.keys(FAULTS)))).toEqual(
    FILES_TRANSCRIPT,
  );
});

test('recitation crosses verses and surahs, and goes on from verse files after a 404', async ({
  app,
  audio,
  page,
}) => {
  audio.faults.set('afs/114', 'not found');
  await audio.launch('/audio', { settings: { playbackSpeed: 2 } });
  await page.getByRole('searchbox').fill('falaq');
  await shown(page, 'surah.alafasy.113').click();
  await expect
    .poll(async () => (await audio.begun()).slice(0, 4), { timeout: 40_000, intervals: [100] })
    .toEqual(['113.mp3', '001001.mp3', '114001.mp3', '114002.mp3']);

  await page.getByRole('searchbox').fill('');
  await shown(page, 'surah.alafasy.4').waitFor();
  await page.evaluate(async () => {
    for (const surah of [2, 3, 1, 2, 4]) {
      document.querySelector(`[data-testid="surah.alafasy.${surah}"]`).click();
      await new Promise(go => setTimeout(go, 5));
    }
  });
  await hears(audio, 'afs/004.mp3', { playbackRate: 2, preservesPitch: true });
  expect(await page.evaluate(() => navigator.mediaSession.metadata.title)).toBe('Surah An-Nisa');

  await press(shown(page, 'player-bar'), 'Repeat: Off');
  await choose(page, 'A range');
  await page.getByRole('textbox', { name: 'From: Verse' }).fill('12');
  await page.getByRole('textbox', { name: 'To: Verse' }).fill('11');
  await expect(page.getByRole('alert')).toContainText('comes before the first');
  await page.getByRole('textbox', { name: 'To: Verse' }).fill('١٢');
  await page.getByRole('switch', { name: 'Until I stop it' }).click();
  await press(page, 'Apply');
  await page.getByRole('button', { name: /An-Nisa 4:12.*Open the player/ }).click();
  await expect(shown(page, 'recited-word')).toBeVisible();
  await expect.poll(() => position(audio)).toBeGreaterThan(100);

  await page.getByRole('button', { name: /^Speed/ }).click();
  await choose(page, '1.25×');
  await page.getByRole('button', { name: /^Change reciter:/ }).click();
  await page.getByRole('searchbox').fill('الطنيجي');
  await choose(page, 'Khalifa At-Tunaiji');
  await hears(audio, 'tunaiji_64kbps/004012.mp3', { playbackRate: 1.25 });
  await app.open('/audio/player');
  await expect(shown(page, 'recited-verse').first()).toBeVisible();

  await page.evaluate(() => munisDev.app.saveSettings({ language: 'ar' }));
  for (const name of [
    'الآية السابقة',
    'الآية التالية',
    /^التكرار: الجولة/,
    'السرعة: ١٫٢٥×',
    'مؤقت النوم: متوقف',
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expect(page.getByRole('slider', { name: 'الموضع' })).toHaveAttribute(
    'aria-valuetext',
    'الآية ١٢ من ١٧٦',
  );
  await press(page, 'إيقاف مؤقت');
  await expect(page.getByRole('button', { name: 'تشغيل', exact: true })).toBeVisible();
  await expect.poll(audio.sounding).toEqual([]);
});

test('a talk seeks, outlasts a dropped connection, and resumes after a restart', async ({
  app,
  audio,
  page,
}) => {
  await page.clock.install();
  audio.faults.set('archive.org', 'dropped');
  await audio.launch('/audio?shelf=lecture');
  await page.getByRole('button', { name: /^Language/ }).click();
  await choose(page, 'Arabic');
  await shown(page, 'talk.sharawi-1').click();
  await hears(audio, 'alshaarawi');

  await app.open('/audio/player');
  const slider = page.getByRole('slider');
  await expect(slider).toHaveAttribute('aria-valuemax', '120');
  await slider.click({ position: { x: (await slider.boundingBox()).width * 0.6, y: 22 } });
  await expect(slider).toHaveAttribute('aria-valuenow', '72');
  await expect(async () => {
    await page.clock.fastForward(20_000);
    await expect(page.getByRole('alert')).toContainText('Offline', { timeout: 200 });
  }).toPass();

  audio.faults.clear();
  await press(page, 'Try again');
  await expect.poll(() => position(audio)).toBeGreaterThan(72);
  await press(page, 'Pause');
  await slider.press('Home');
  await slider.press('ArrowRight');
  await press(page, 'Forward 15 seconds');
  await press(page, 'Stop');
  await expect(shown(page, 'shelf-hero')).toContainText('1:15 left');

  await page.reload();
  await press(page, 'Continue');
  await expect.poll(() => position(audio)).toBeGreaterThan(45);
});

test('downloads refuse what is not whole, and then play with no network', async ({
  app,
  audio,
  page,
  context,
}) => {
  await audio.launch('/audio');
  const row = shown(page, 'surah.alafasy.1');
  audio.faults.set('.mp3', 'no answer');
  await press(page, 'Download Al-Fatihah');
  await expect(row).toContainText('Downloading, 0%');
  await press(page, 'Cancel the download of Al-Fatihah');

  audio.faults.set('.mp3', 'dropped');
  await press(page, 'Download Al-Fatihah');
  await expect(row).toContainText('Offline');
  audio.faults.clear();
  await press(page, 'Try again: Al-Fatihah');
  await expect(row).toContainText('Downloaded, 116 kB');
  await choose(page, 'Ibtihalat');
  await press(page, 'Download My Longing');
  await expect(shown(page, 'talk.tubar-2')).toContainText('Downloaded, 960 kB');

  const { origin } = new URL(page.url());
  const browser = await context.newCDPSession(page);
  const { usage } = await browser.send('Storage.getUsageAndQuota', { origin });
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 300_000 });
  await press(page, 'Download The Majestic Call');
  await expect(page.getByText('The device is full')).toBeVisible();
  await browser.send('Storage.overrideQuotaForOrigin', { origin });

  await page.goto('/audio/downloads');
  await expect(shown(page, 'storage')).toContainText('1.1 MB2 downloads');
  await audio.stop();
  await shown(page, 'talk.tubar-2').click();
  await hears(audio, 'blob:');
  await row.click();
  await app.open('/audio/player');
  await expect(shown(page, 'recited-word')).toBeVisible();
  await hears(audio, 'blob:');
  await press(page, 'Stop');

  await press(page, 'Delete all');
  await press(page, 'Delete');
  await expect(page.getByText('Nothing is downloaded')).toBeVisible();
  expect(await page.evaluate(() => munisDev.app.services.audioFiles.namesIn(''))).toEqual([
    'receipts',
  ]);
});

test('stations are found and pinned, and one that is offline stays listed', async ({
  audio,
  page,
}) => {
  audio.faults.set('qurango.net', 'not found');
  await audio.launch('/radio');
  for (const [typed, name] of [
    ['المعيقلي', 'Maher Al-Muaiqly'],
    ['serenity', 'Verses of serenity'],
  ]) {
    await page.getByRole('searchbox').fill(typed);
    await page.getByRole('checkbox', { name: `Pin ${name}` }).click();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  }
  await page.reload();
  const stations = shown(page, 'station');
  await expect(stations).toContainText(['Maher Al-Muaiqly', 'Verses of serenity', 'Cairo']);

  await stations.first().click();
  await expect(stations.first()).toContainText('Offline');
  audio.faults.clear();
  audio.faults.set('backup.qurango.net', 'web page');
  await press(shown(page, 'player-bar'), 'Try again');
  await hears(audio, '/qurango.net/radio/maher');
});
