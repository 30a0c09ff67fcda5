import type { Settings } from '../settings';

const anyOn = (switches: Record<string, { on: boolean }>) =>
  Object.values(switches).some(({ on }) => on);

export const wantsPrayerAlerts = (settings: Settings) => anyOn(settings.prayerAlerts);

export const wantsFastingAlerts = ({ fastingReminders: { mon, thu, whiteDays } }: Settings) =>
  mon || thu || whiteDays;

export const wantsAlerts = (settings: Settings) =>
  wantsPrayerAlerts(settings) ||
  wantsFastingAlerts(settings) ||
  anyOn(settings.dailyReminders) ||
  settings.salawatReminders.on;
