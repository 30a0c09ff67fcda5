import { dayAt, type Day } from '../features/time';
import type { RecordWriter } from '../services/database/records';
import { WIRD_DAYS, WIRD_ITEMS } from '../services/database/tables';
import { readWird } from '../services/records/wirdRecords';
import { useToday } from './useClock';
import { useRecords, useWrite } from './useRecords';
import { useServices } from './useServices';

/** Today's list, its ticks and the streak. */
export function useWird() {
  const today = useToday();
  return useRecords(['wird', today], [WIRD_ITEMS, WIRD_DAYS], records => readWird(records, today));
}

/** `useWrite`, whose work is also given the phone's day at the moment of the call. */
export function useWriteToday() {
  const { clock } = useServices();
  const write = useWrite();
  return (work: (records: RecordWriter, today: Day) => Promise<unknown>) => {
    const today = dayAt(clock.now(), clock.zone());
    return write(records => work(records, today));
  };
}
