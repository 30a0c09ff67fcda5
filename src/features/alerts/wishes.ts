import type { Settings } from '../settings';
import type { ALERT_SETTINGS } from './settings';

/** The settings that decide which alerts there are. */
export type Wishes = Pick<Settings, keyof typeof ALERT_SETTINGS | 'hijriOffset'>;

const anyOn = (switches: Record<string, { on: boolean }>) =>
  Object.values(switches).some(({ on }) => on);

export const wantsPrayerAlerts = (wishes: Wishes) => anyOn(wishes.prayerAlerts);

export const wantsFastingAlerts = ({ fastingReminders: { mon, thu, whiteDays } }: Wishes) =>
  mon || thu || whiteDays;

export const wantsAlerts = (wishes: Wishes) =>
  wantsPrayerAlerts(wishes) ||
  wantsFastingAlerts(wishes) ||
  anyOn(wishes.dailyReminders) ||
  wishes.salawatReminders.on;
