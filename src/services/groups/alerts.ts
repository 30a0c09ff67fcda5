import type { Scheduler } from '../scheduler';

export type AlertsServices = { scheduler: Scheduler };
