import { create } from 'zustand';
import type { Reach } from '../features/alerts/planAlerts';
import type { Instant } from '../features/time';
import type { Obstacle, Scheduler } from '../services/scheduler';
import { createSignal } from '../utils/signal';

type AlertStatus = {
  /** Null until the system has answered. */
  obstacles: Obstacle[] | null;
  reach: Reach | null;
  isRefreshing: boolean;
  hasFailed: boolean;
  /** When the test alert that the user asked for is due. */
  testAt?: Instant;
};

export const useAlertStatus = create<AlertStatus>(() => ({
  obstacles: null,
  reach: null,
  isRefreshing: false,
  hasFailed: false,
}));

/** Emit it to have the alerts planned again. */
export const alertsOutdated = createSignal();

let asking: Promise<void> | null = null;

/** Puts the system's question, unless it has been answered or is on the screen now. */
export function askForAlerts(scheduler: Scheduler): Promise<void> {
  asking ??= scheduler
    .obstacles()
    .then(obstacles => (obstacles.includes('unasked') ? scheduler.askPermission() : undefined))
    .then(alertsOutdated.emit, () => useAlertStatus.setState({ hasFailed: true }))
    .finally(() => (asking = null));
  return asking;
}
