import * as v from 'valibot';
import { MINUTE_MS, type Day, type Instant } from '../time';
import { daySchema, momentSchema } from '../values';
import { calculator, type Calculation } from './calculation';
import { areInOrder, sixTimes, TIME_NAMES, type SixTimes, type TimeName } from './prayers';

const LARGEST_REFINEMENT = 5;

export const onlineDaySchema = v.object({
  date: daySchema,
  ...v.entriesFromList(TIME_NAMES, v.nullable(momentSchema)),
});

/** A service's times for a day, as ISO datetimes. One that it could not work out is null. */
export type OnlineDay = v.InferOutput<typeof onlineDaySchema>;

/** Takes each online time that is close to the device's. Null if none can be taken. */
export function refinedTimes(device: SixTimes, online: OnlineDay): SixTimes | null {
  const offered = sixTimes(name => Date.parse(online[name] ?? ''));
  const isClose = (name: TimeName) =>
    Math.abs(offered[name] - device[name]) <= LARGEST_REFINEMENT * MINUTE_MS;
  const times = sixTimes(name => (isClose(name) ? offered : device)[name]);
  return TIME_NAMES.some(isClose) && areInOrder(times) ? times : null;
}

type Difference = { day: Day; name: TimeName; device: Instant; online: Instant };

/** The online times that were not taken. */
export function rejectedDifferences(calculation: Calculation, days: OnlineDay[]): Difference[] {
  const calculate = calculator(calculation);
  return days.flatMap(offered => {
    const { times } = calculate(offered.date);
    const shown = refinedTimes(times, offered) ?? times;
    return TIME_NAMES.flatMap(name => {
      const online = Date.parse(offered[name] ?? '');
      const isRejected = online && online !== shown[name];
      return isRejected ? [{ day: offered.date, name, device: times[name], online }] : [];
    });
  });
}
