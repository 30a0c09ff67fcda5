import type { AlertsServices } from '../groups/alerts';

export const alertsServices = (): AlertsServices => ({});
