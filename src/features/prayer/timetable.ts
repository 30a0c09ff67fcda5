import type { Day, Zone } from '../time';
import { calculator, type Calculation, type Estimates } from './calculation';
import type { SixTimes } from './prayers';

export type TimesSource = 'device' | 'online' | 'mosque';

/** A day's six instants as the user sees them. An Isha after midnight stays with its own day. */
export type DayTimes = SixTimes & { day: Day; source: TimesSource; estimates: Estimates };

export type Timetable = {
  /** The clock that the times are shown on, and whose days `on` takes. */
  zone: Zone;
  on: (day: Day) => DayTimes;
};

export function createTimetable({
  calculation,
  zone,
}: {
  calculation: Calculation;
  zone: Zone;
}): Timetable {
  const calculate = calculator(calculation);
  return {
    zone,
    on(day) {
      const { times, estimates } = calculate(day);
      return { ...times, day, source: 'device', estimates };
    },
  };
}
