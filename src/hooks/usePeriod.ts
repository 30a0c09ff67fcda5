import { useMemo } from 'react';
import { periodAt, type Period, type Timetable } from '../features/prayer';
import { useClock } from './useClock';

/** Where the day stands among its times. The caller renders again only as one of them comes. */
export function usePeriod(timetable: Timetable): Period {
  const since = useClock(now => periodAt(timetable, now).last.at);
  return useMemo(() => periodAt(timetable, since), [timetable, since]);
}
