import type { Shortcuts } from '../shortcuts';

export type ShellServices = {
  /** Null in a browser, which takes its shortcuts from the web manifest. */
  shortcuts: Shortcuts | null;
};
