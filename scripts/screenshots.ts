import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { launchPath, type LaunchOptions } from '../dev/launchOptions';
import { SAMPLE_PATHS } from '../dev/samplePaths';
import { chromiumOptions } from './chromium';
import { runCommand } from './expo';
import { inProject, runScript } from './project';
import { serveBuild } from './serve';

const SIZES = { phone: { width: 390, height: 844 }, wide: { width: 1280, height: 800 } };

const LOOKS = Object.entries(SIZES).flatMap(([size, viewport]) =>
  (['en', 'ar'] as const).flatMap(lang =>
    (['light', 'dark'] as const).map(theme => ({
      name: `${size}-${lang}-${theme}`,
      viewport,
      options: { lang, theme },
    })),
  ),
);

async function devBuild() {
  if (process.env.MUNIS_URL) return { url: process.env.MUNIS_URL, stop: async () => {} };
  await runCommand('npm', ['run', 'build:dev']);
  return serveBuild('dist/dev');
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      looks: { type: 'string', default: '' },
      seed: { type: 'string', default: 'decade' },
      now: { type: 'string', default: '2027-01-07T13:05:00Z' },
    },
  });
  const seed = values.seed as LaunchOptions['seed'];
  const server = await devBuild();
  const browser = await chromium.launch(chromiumOptions());

  for (const look of LOOKS.filter(({ name }) => new RegExp(values.looks).test(name))) {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: look.viewport,
      timezoneId: 'Europe/London',
      reducedMotion: 'reduce',
    });
    page.setDefaultTimeout(180_000);
    page.on('pageerror', error => console.error(error));
    page.on('console', entry => entry.type() === 'error' && console.error(entry.text()));

    for (const [index, path] of (positionals.length ? positionals : SAMPLE_PATHS).entries()) {
      await page.goto(index ? path : launchPath(path, { seed, now: values.now, ...look.options }));
      await page
        .getByTestId('app')
        .locator('[role=heading], [role=button]')
        .filter({ visible: true })
        .first()
        .waitFor();
      // Parts of a screen follow its first frame.
      await page.waitForTimeout(500);
      await page
        .getByTestId('loading')
        .filter({ visible: true })
        .first()
        .waitFor({ state: 'detached' });
      await page.evaluate(() => document.fonts.ready);
      const file = `dist/screenshots/${path.slice(1).replace(/\W+/g, '-') || 'today'}.${look.name}.png`;
      await page.screenshot({ path: inProject(file), style: '#dev-panel { display: none }' });
      console.log(file);
    }
    await page.close();
  }
  await browser.close();
  await server.stop();
});
