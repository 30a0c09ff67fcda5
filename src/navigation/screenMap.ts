import type { ComponentType } from 'react';
import type { RoutePattern } from '../features/links';
import type { TabName } from './tabs';

type ScreenEntry = {
  /** The tab that a link from outside opens it in. From inside, it opens in the present tab. */
  tab: TabName;
  /** A function, so that the screen's modules run only when it is first opened. */
  screen: () => ComponentType;
  /** Hides the dock. */
  fullScreen?: boolean;
  /** The reading paper runs on under the player bar and the home indicator. */
  onPaper?: boolean;
};

export type ScreenMap = Partial<Record<RoutePattern, ScreenEntry>>;
