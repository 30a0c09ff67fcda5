import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const UNWANTED_FEATURES = [
  // The address bar's pop-ups cost a second of work in each new profile.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, so it repeats the features that would use the network.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

function findChromium(): string {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const found = NAMES.flatMap(name => folders.map(folder => path.join(folder, name))).find(
    existsSync,
  );
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.');
  return found;
}

/** The installed Chromium, unable to resolve any host but this machine. */
export const chromiumOptions = (): LaunchOptions => ({
  executablePath: process.env.CHROMIUM ?? findChromium(),
  args: [
    `--disable-features=${UNWANTED_FEATURES}`,
    '--disable-gpu',
    '--disable-quic',
    '--no-proxy-server',
    '--autoplay-policy=no-user-gesture-required',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
});
