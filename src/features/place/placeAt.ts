import zoneOnMap from '@photostructure/tz-lookup';
import { cityAt, COLUMN, type City, type CityTable } from './cityTable';
import { kilometresBetween, KM_PER_DEGREE, type Point } from './globe';
import type { Place } from './settings';

/** How near a town must be to lend a point its zone, its name and height, and its country. */
const REACH_KM = { zone: 10, name: 40, country: 200 };

/** The towns within reach of a point, nearest first. */
function townsAround(table: CityTable, point: Point): { id: number; km: number }[] {
  const band = REACH_KM.country / KM_PER_DEGREE;
  const towns: { id: number; km: number }[] = [];
  table.rows.forEach((row, id) => {
    if (Math.abs(row[COLUMN.lat] - point.lat) > band || !row[COLUMN.isTown]) return;
    const km = kilometresBetween(point, { lat: row[COLUMN.lat], lng: row[COLUMN.lng] });
    if (km <= REACH_KM.country) towns.push({ id, km });
  });
  return towns.sort((a, b) => a.km - b.km);
}

/** Describes a point by the nearest town. `phoneZone` is given if the phone itself is there. */
export function placeAt(table: CityTable, { lat, lng }: Point, phoneZone?: string): Place {
  const towns = townsAround(table, { lat, lng });
  const within = (reach: number): City['place'][] =>
    towns.filter(({ km }) => km <= reach).map(({ id }) => cityAt(table, id).place);
  const near = within(REACH_KM.name);
  // The zone map is coarse at borders, where the phone and the towns know better.
  const timezone =
    near.find(town => town.timezone === phoneZone)?.timezone ??
    within(REACH_KM.zone)[0]?.timezone ??
    zoneOnMap(lat, lng);
  const town = near.find(other => other.timezone === timezone) ?? near[0];
  return {
    lat,
    lng,
    timezone,
    elevation: town?.elevation ?? 0,
    cityName: town?.cityName ?? null,
    country: (town ?? within(REACH_KM.country)[0])?.country ?? null,
    origin: phoneZone === undefined ? 'manual' : 'gps',
  };
}
