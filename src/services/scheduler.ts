import type { Alert, AlertSound } from '../features/alerts/alert';

/** What can keep alerts from firing. With the last two, they are still scheduled. */
export type Obstacle = 'unasked' | 'refused' | 'unsupported' | 'muted' | 'inexact';

export const isPermitted = (obstacles: Obstacle[]) =>
  obstacles.every(obstacle => obstacle === 'muted' || obstacle === 'inexact');

export type AlertEvent =
  | { type: 'delivered'; alert: Alert; isAppOpen: boolean }
  | { type: 'tapped' | 'dismissed'; alert: Alert }
  /** An alert came too late to be shown, or the user changed what the system allows. */
  | { type: 'outdated' };

export type AlertListener = (event: AlertEvent) => Promise<void>;

export interface Scheduler {
  /** How many alerts may be pending. */
  limit: number;
  /** A browser can alert only while the app is open in it. */
  onlyWhileOpen: boolean;
  obstacles(): Promise<Obstacle[]>;
  askPermission(): Promise<void>;
  /** Opens the system's page for an obstacle, where there is one. */
  openSettings?(obstacle: Obstacle): Promise<void>;
  /** Makes these the pending alerts. Android lists `soundNames` in its own settings. */
  schedule(alerts: Alert[], soundNames: Record<AlertSound, string>): Promise<void>;
  cancelAll(): Promise<void>;
  /** Sets the one listener, for as long as the process lives. Background work waits for it. */
  listen(listener: AlertListener): void;
}
