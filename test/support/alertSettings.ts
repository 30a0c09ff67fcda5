import { forEachPrayer } from '../../src/features/alerts/settings';

export const ALL_ADHANS = { prayerAlerts: forEachPrayer(() => ({ on: true, sound: 'adhan' })) };

export const EVERY_ALERT = {
  ...ALL_ADHANS,
  reminderLead: 10,
  fastingReminders: { mon: true, thu: true, whiteDays: true, time: '20:00' },
  dailyReminders: {
    morning: { on: true, time: '07:00' },
    evening: { on: true, time: '17:00' },
    dua: { on: true, time: '09:00' },
  },
  salawatReminders: { on: true, count: 20, windowStart: '08:00', windowEnd: '22:00' },
};
