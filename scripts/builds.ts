import { buildDesktop } from './buildDesktop';
import { bundlePhone } from './bundlePhone';
import { exportWeb } from './expo';

/** The production builds. Each goes to the folder of its name in `dist`. */
export const BUILDS = {
  dev: () => exportWeb('dev', 'dist/dev'),
  web: buildDesktop,
  android: () => bundlePhone('android'),
  ios: () => bundlePhone('ios'),
  baselines: () => exportWeb('bench/baselines', 'dist/baselines'),
  empty: () => exportWeb('bench/emptyApp', 'dist/empty'),
};

export type BuildName = keyof typeof BUILDS;
