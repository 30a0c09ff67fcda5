import { declinationAt, qiblaFrom } from '../../src/features/qibla';
import { turnBetween } from '../../src/utils/angles';
import { allMatch, readTsv, type Check } from '../figure';

/** `angles` gives what we find for a row, and what the row says. */
function compare(name: string, file: string, limit: number, angles: (row: number[]) => number[]) {
  const rows = readTsv(file).slice(1);
  const misses = rows.filter(row => {
    const [found, expected] = angles(row.map(Number));
    return !(Math.abs(turnBetween(found!, expected!)) <= limit);
  });
  return allMatch(`${name} within ${limit}°`, rows.length, misses.map(String));
}

export const check: Check = reference => [
  compare('Qibla bearings', `${reference}/qibla.tsv`, 0.001, ([, lat, lng, bearing]) => [
    qiblaFrom({ lat: lat!, lng: lng! }).bearing,
    bearing!,
  ]),
  compare('Declinations', `${reference}/wmm2025.tsv`, 0.005, ([year, km, lat, lng, degrees]) => [
    declinationAt({ lat: lat!, lng: lng!, elevation: km! * 1000 }, year!),
    degrees!,
  ]),
];
