import { test as base, expect } from '@playwright/test';
import { launchPath, type LaunchOptions } from '../../dev/launchOptions';

type App = {
  /** Starts the app anew: in London on 7 January 2027, unless the options say otherwise. */
  launch: (path: string, options?: LaunchOptions) => Promise<void>;
  /** Opens a path within the running app. */
  open: (path: string) => Promise<void>;
  setClock: (time: string) => Promise<void>;
  /** Sets a field of the dev panel. */
  steer: (label: string, value: string) => Promise<void>;
  /** Any console error fails the test, unless it matches a pattern that is pushed here. */
  expectedErrors: RegExp[];
};

export const test = base.extend<{ app: App }>({
  baseURL: ({ browserName: _ }, provide) => provide(process.env.MUNIS_URL),
  async app({ page }, provide) {
    const errors: string[] = [];
    const expectedErrors: RegExp[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', entry => entry.type() === 'error' && errors.push(entry.text()));

    await provide({
      expectedErrors,
      async launch(path, options) {
        await page.goto(
          launchPath(path, { seed: 'london', now: '2027-01-07T13:05:00Z', ...options }),
        );
        await page.getByTestId('app').waitFor();
      },
      open: path => page.evaluate(to => munisDev.app.openPath(to), path),
      setClock: time => page.evaluate(to => munisDev.clock.setTo(to), time),
      steer: (label, value) =>
        page.evaluate(([key, to]) => sessionStorage.setItem(`dev.${key}`, to), [label, value]),
    });
    expect(errors.filter(error => !expectedErrors.some(known => known.test(error)))).toEqual([]);
  },
});

export { expect };
