import { readdirSync, readFileSync } from 'node:fs';
import { PRAYERS, timesForDay, type AsrSchool, type TimeName } from '../../src/features/prayer';
import { bundledZone, instantAt, MINUTE_MS, minutesOfClock } from '../../src/features/time';
import type { Check, Figure } from '../figure';

type Published = {
  id: string;
  lat: number;
  lng: number;
  elevation: number;
  timezone: string;
  /** Null for a mosque's table, which follows no method. */
  method: number | null;
  school: AsrSchool;
  columns: string[];
  rows: string[][];
};

const LEAST_SHARE_WITHIN_A_MINUTE = 0.97;
const WORST_ALLOWED = 2;

/** By how many minutes each calculated time misses the published one. */
function gapsIn(table: Published, names: readonly TimeName[]): number[] {
  const { lat, lng, elevation, timezone, method, school: asrSchool, columns } = table;
  if (method === null) return [];
  return table.rows.flatMap(row => {
    const date = row[columns.indexOf('date')]!;
    const times = timesForDay({ date, lat, lng, elevation, timezone, method, asrSchool });
    return names.map(name => {
      const minutes = minutesOfClock(row[columns.indexOf(name)]!);
      const official = instantAt(date, minutes, bundledZone(timezone));
      return Math.abs(Date.parse(times[name]) - official) / MINUTE_MS;
    });
  });
}

function figureOf(name: string, gaps: number[], leastShare = 0): Figure {
  const share = gaps.filter(gap => gap <= 1).length / gaps.length;
  const worst = gaps.reduce((most, gap) => Math.max(most, gap), 0);
  return {
    name,
    value: `${(share * 100).toFixed(1)}% of ${gaps.length} within a minute, at worst ${worst} out`,
    ok: share >= leastShare && worst <= WORST_ALLOWED,
  };
}

export const check: Check = reference => {
  const folder = `${reference}/timetables`;
  const tables = readdirSync(folder)
    .filter(file => file.endsWith('.json'))
    .map((file): Published => JSON.parse(readFileSync(`${folder}/${file}`, 'utf8')))
    .filter(table => table.method !== null);
  const prayers = tables.map(table => gapsIn(table, PRAYERS));
  const sunrises = tables.flatMap(table => gapsIn(table, ['sunrise']));
  return [
    ...tables.map((table, at) => figureOf(`Prayers in ${table.id}`, prayers[at]!)),
    figureOf('Prayers in all official timetables', prayers.flat(), LEAST_SHARE_WITHIN_A_MINUTE),
    figureOf('Sunrises in all official timetables', sunrises, LEAST_SHARE_WITHIN_A_MINUTE),
  ];
};
