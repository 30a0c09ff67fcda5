import type { AppPath } from '../features/links';

export type Navigator = {
  open: (path: AppPath) => void;
  replace: (path: AppPath) => void;
  back: () => void;
  closeOtherTabs: () => void;
};

let bound: Navigator | null = null;
let waitingPath: AppPath | null = null;

export function bindNavigator(ready: Navigator | null): void {
  bound = ready;
  if (!ready || !waitingPath) return;
  ready.open(waitingPath);
  waitingPath = null;
}

/** Opens a screen from anywhere. Before the app is on screen, the path waits for it. */
export function openPath(path: AppPath): void {
  if (bound) bound.open(path);
  else waitingPath = path;
}

/** Opens a screen in place of the present one, so that Back skips it. */
export const replacePath = (path: AppPath) => bound?.replace(path);

export const goBack = () => bound?.back();

/** Takes every tab but the present one back to its first screen. */
export const closeOtherTabs = () => bound?.closeOtherTabs();
