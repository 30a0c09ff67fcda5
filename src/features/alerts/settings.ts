import * as v from 'valibot';
import { PRAYERS, type Prayer } from '../prayer/prayers';
import { clockTimeSchema, setting, wholeNumber } from '../values';
import { ALERT_SOUNDS } from './alert';
import { MOST_SALAWAT, salawatFault } from './salawat';

export const DAILY_KINDS = ['morning', 'evening', 'dua'] as const;

export type DailyKind = (typeof DAILY_KINDS)[number];

export const LONGEST_LEAD = 60;

const on = v.boolean();
const prayerAlertSchema = v.object({ on, sound: v.picklist(ALERT_SOUNDS) });

export const forEachPrayer = <T>(valueOf: (prayer: Prayer) => T) =>
  Object.fromEntries(PRAYERS.map(prayer => [prayer, valueOf(prayer)])) as Record<Prayer, T>;

/** Everything starts off, so that no bell is shown as on before the permission has been asked. */
export const ALERT_SETTINGS = {
  prayerAlerts: setting(
    v.object(forEachPrayer(() => prayerAlertSchema)),
    forEachPrayer(() => ({ on: false, sound: 'adhan' as const })),
  ),
  /** Minutes before each prayer whose alert is on. 0 is no reminder. */
  reminderLead: setting(wholeNumber(0, LONGEST_LEAD), 0),
  fullAdhan: setting(v.boolean(), true),
  fastingReminders: setting(v.object({ mon: on, thu: on, whiteDays: on, time: clockTimeSchema }), {
    mon: false,
    thu: false,
    whiteDays: false,
    time: '20:00',
  }),
  dailyReminders: setting(
    v.object(v.entriesFromList(DAILY_KINDS, v.object({ on, time: clockTimeSchema }))),
    {
      morning: { on: false, time: '07:00' },
      evening: { on: false, time: '17:00' },
      dua: { on: false, time: '09:00' },
    },
  ),
  salawatReminders: setting(
    v.pipe(
      v.object({
        on,
        count: wholeNumber(1, MOST_SALAWAT),
        windowStart: clockTimeSchema,
        windowEnd: clockTimeSchema,
      }),
      v.check(spread => salawatFault(spread) === null),
    ),
    { on: false, count: 5, windowStart: '10:00', windowEnd: '20:00' },
  ),
};
