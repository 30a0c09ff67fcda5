import { isDay, type Day } from '../time';
import { momentOf } from '../values';
import { calculator, type Calculation } from './calculation';
import { sixTimes, type SixTimes } from './prayers';
import { PRAYER_SETTINGS } from './settings';

/** A day's times as ISO datetimes. */
type PrayerTimesDay = SixTimes<string> & { date: Day; source: 'device' | 'online' };

type Question = Pick<Calculation, 'lat' | 'lng' | 'timezone' | 'method' | 'asrSchool'> & {
  date: Day;
  elevation?: number;
};

/** The calculated times of one day, under default settings. */
export function timesForDay({ date, elevation = 0, ...question }: Question): PrayerTimesDay {
  if (!isDay(date)) throw new RangeError(`Not a date: ${date}`);
  const { times } = calculator({
    ...question,
    elevation,
    nightRule: PRAYER_SETTINGS.nightRule.initial,
    customAngles: PRAYER_SETTINGS.customAngles.initial,
  })(date);
  return { date, ...sixTimes(name => momentOf(times[name])), source: 'device' };
}
