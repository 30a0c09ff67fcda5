import { hijriOf } from '../../src/features/calendar';
import { allMatch, readTsv, type Check } from '../figure';

export const check: Check = reference => {
  const months = readTsv(`${reference}/hijri-month-starts.tsv`).slice(1);
  const misses = months.filter(([year, month, start]) => {
    const found = hijriOf(start!, 0);
    return found.year !== Number(year) || found.month !== Number(month) || found.day !== 1;
  });
  return [allMatch('Hijri month starts', months.length, misses.map(String))];
};
