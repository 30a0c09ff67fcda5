import { useSyncExternalStore } from 'react';
import type { Timetable } from '../features/prayer';
import { onTimetableChange, timetableOn } from '../store/timetable';
import { useClock } from './useClock';

/** The times that the user is shown, or null without a place. The same object until they change. */
export function useTimetable(): Timetable | null {
  const phoneZone = useClock((_, zone) => zone);
  return useSyncExternalStore(onTimetableChange, () => timetableOn(phoneZone));
}
