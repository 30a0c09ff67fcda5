import { listSearch, scriptOf } from '../../utils/text';
import { zoneNames } from '../time';
import { searchCities } from './citySearch';
import type { CityTable } from './cityTable';

const MOST_ZONES = 12;
/** Leaves out old aliases, and the Etc/GMT zones, whose signs are the reverse of what they seem. */
const OFFERED = /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific|UTC)/;

const zonesCalled = listSearch(
  zoneNames().filter(name => OFFERED.test(name)),
  name => [name],
);

/** Among the zones that cities use, since a zone's older names read the same in Arabic. */
function zonesCalledInArabic({ areas, arabicZones }: CityTable, query: string) {
  if (scriptOf(query) !== 'ar') return [];
  const used = [...new Set(areas.map(area => area.timezone))];
  return listSearch(used, name => [arabicZones[name] ?? ''])(query);
}

/** Time zones by their own names or by any city in them. */
export function searchZones(table: CityTable, query: string): string[] {
  const ofCities = searchCities(table, query).map(city => city.place.timezone);
  return [
    ...new Set([...zonesCalled(query), ...zonesCalledInArabic(table, query), ...ofCities]),
  ].slice(0, MOST_ZONES);
}
