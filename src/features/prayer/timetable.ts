import { addDays, instantAt, type Day, type Zone } from '../time';
import { calculator, type Calculation, type Estimates } from './calculation';
import { holdsAt, mosqueMinutes, type MosqueTable } from './mosque/mosqueTable';
import { withOffsets, type Offsets } from './offsets';
import { PRAYERS, sixTimes, type SixTimes } from './prayers';
import { refinedTimes, type OnlineDay } from './refinement';

/** A day's six instants as the user sees them. An Isha after midnight stays with its own day. */
export type DayTimes = SixTimes & {
  day: Day;
  source: 'device' | 'online' | 'mosque';
  estimates: Estimates;
};

export type Timetable = {
  /** The clock that the times are shown on, and whose days `on` takes. */
  zone: Zone;
  on: (day: Day) => DayTimes;
};

type Inputs = {
  calculation: Calculation;
  zone: Zone;
  offsets: Offsets;
  mosque: MosqueTable | null;
  online: OnlineDay[];
};

function remembered(timesOn: Timetable['on']): Timetable['on'] {
  const known = new Map<Day, DayTimes>();
  return day => known.get(day) ?? known.set(day, timesOn(day)).get(day)!;
}

/** The mosque's times where it gives them; else the calculation, refined and then offset. */
export function createTimetable({ calculation, zone, offsets, mosque, online }: Inputs): Timetable {
  const calculate = calculator(calculation);
  const localMosque = mosque && holdsAt(mosque, calculation) ? mosque : null;
  const onlineDays = new Map(online.map(times => [times.date, times]));
  const hasOffsets = PRAYERS.some(prayer => offsets[prayer] !== 0);

  const sourced = remembered(day => {
    const { times, estimates } = calculate(day);
    const minutes = localMosque && mosqueMinutes(localMosque, day);
    if (minutes) {
      const given = sixTimes(name =>
        minutes[name] >= 0 ? instantAt(day, minutes[name], zone) : times[name],
      );
      const sunrise = minutes.sunrise >= 0 ? undefined : estimates.sunrise;
      return { ...given, day, source: 'mosque', estimates: sunrise ? { sunrise } : {} };
    }
    const offered = onlineDays.get(day);
    const refined = offered && refinedTimes(times, offered);
    const source = refined ? 'online' : 'device';
    const { fajr, sunrise, dhuhr, asr, maghrib, isha } = refined ?? times;
    return { fajr, sunrise, dhuhr, asr, maghrib, isha, day, source, estimates };
  });

  function shown(day: Day): DayTimes {
    const times = sourced(day);
    // Online times go on even with no offset: a service may put Isha on the next Fajr's minute.
    if (times.source === 'mosque' || (times.source === 'device' && !hasOffsets)) return times;
    const lastIsha = sourced(addDays(day, -1)).isha;
    const nextFajr = sourced(addDays(day, 1)).fajr;
    return { ...times, ...withOffsets(times, offsets, { lastIsha, nextFajr }) };
  }
  return { zone, on: remembered(shown) };
}
