import { create } from 'zustand';
import type { Instant } from '../features/time';
import type { Obstacle, Scheduler } from '../services/scheduler';
import { createSignal } from '../utils/signal';

type AlertStatus = {
  /** Null until the system has answered. */
  obstacles: Obstacle[] | null;
  /** The time of the last pending alert, and of the last before any had to be left out. */
  reach: { until: Instant; completeUntil: Instant } | null;
  hasFailed: boolean;
};

export const useAlertStatus = create<AlertStatus>(() => ({
  obstacles: null,
  reach: null,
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
