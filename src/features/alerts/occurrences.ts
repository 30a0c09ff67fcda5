import { fastsOn, hijriOf, type Fast, type HijriDate } from '../calendar';
import { PRAYERS, type Prayer, type Timetable } from '../prayer';
import { addDays, instantAt, MINUTE_MS, minutesOfClock, type Day, type Zone } from '../time';
import type { Alert } from './alert';
import { salawatMinutes } from './salawat';
import { DAILY_KINDS, type DailyKind } from './settings';
import { wantsFastingAlerts, wantsPrayerAlerts, type Wishes } from './wishes';

/** An alert before it has words. */
export type Occurrence = Pick<Alert, 'id' | 'at' | 'sound'> &
  (
    | { kind: 'adhan'; prayer: Prayer }
    | { kind: 'before'; prayer: Prayer; minutes: number }
    | { kind: 'fasting'; fast: Fast; date: HijriDate }
    | { kind: DailyKind | 'salawat' | 'renew' | 'test' }
  );

export type AlertSources = { wishes: Wishes; timetable: Timetable | null; phoneZone: Zone };

function forPrayers(day: Day, { wishes, timetable }: AlertSources): Occurrence[] {
  if (!timetable || !wantsPrayerAlerts(wishes)) return [];
  const times = timetable.on(day);
  const minutes = wishes.reminderLead;
  return PRAYERS.flatMap((prayer): Occurrence[] => {
    const { on, sound } = wishes.prayerAlerts[prayer];
    if (!on) return [];
    const at = times[prayer];
    const adhan = { kind: 'adhan', id: `adhan:${day}:${prayer}`, at, sound, prayer } as const;
    if (minutes === 0) return [adhan];
    return [
      adhan,
      {
        kind: 'before',
        id: `before:${day}:${prayer}`,
        at: at - minutes * MINUTE_MS,
        sound: sound === 'silent' ? sound : 'tone',
        prayer,
        minutes,
      },
    ];
  });
}

function forTomorrowsFast(day: Day, { wishes, phoneZone }: AlertSources): Occurrence[] {
  if (!wantsFastingAlerts(wishes)) return [];
  const { fastingReminders: chosen, hijriOffset } = wishes;
  const fastDay = addDays(day, 1);
  const fast = fastsOn(fastDay, hijriOffset).find(name => chosen[name]);
  if (!fast) return [];
  const at = instantAt(day, minutesOfClock(chosen.time), phoneZone);
  const date = hijriOf(fastDay, hijriOffset);
  return [{ kind: 'fasting', id: `fasting:${fastDay}`, at, sound: 'tone', fast, date }];
}

function forRemembrance(day: Day, { wishes, phoneZone }: AlertSources): Occurrence[] {
  const { dailyReminders: daily, salawatReminders: salawat } = wishes;
  const reminder = (kind: DailyKind | 'salawat', minutes: number, number = 1): Occurrence => ({
    kind,
    id: `${kind}:${day}:${number}`,
    at: instantAt(day, minutes, phoneZone),
    sound: 'tone',
  });
  return [
    ...DAILY_KINDS.filter(kind => daily[kind].on).map(kind =>
      reminder(kind, minutesOfClock(daily[kind].time)),
    ),
    ...(salawat.on ? salawatMinutes(salawat) : []).map((minutes, index) =>
      reminder('salawat', minutes, index + 1),
    ),
  ];
}

/** All that the user asked for on a day: prayers by the place's clock, the rest by the phone's. */
export const occurrencesOn = (day: Day, sources: AlertSources): Occurrence[] =>
  [forPrayers, forTomorrowsFast, forRemembrance].flatMap(list => list(day, sources));
