import type { CityRow, CityTable } from '../../../src/features/place/cityTable';
import { isZoneName } from '../../../src/features/time';
import arabicCities from '../../places/arabicCities.json';
import { expectEqual } from '../expectations';
import { arabicZoneNames, countryName, regionNamer } from '../places/areaNames';
import { namesOf } from '../places/cityNames';
import { readGeoNames, type GeoName } from '../places/geoNames';
import type { ContentStep } from '../step';

/** Each name belongs to the largest place that is so called in its country. */
function writtenArabicNames(cities: GeoName[]): Map<GeoName, string> {
  const pairs = Object.entries(arabicCities).flatMap(([country, names]) =>
    Object.entries(names).map(([latin, arabic]): [GeoName, string] => {
      const named = cities.find(city => city.country === country && city.asciiName === latin);
      if (!named) throw new Error(`arabicCities.json: ${country} has no city called ${latin}`);
      return [named, arabic];
    }),
  );
  return new Map(pairs);
}

export const step: ContentStep = {
  inputs: ['content/places'],
  build(out) {
    const cities = readGeoNames();
    expectEqual('Cities', cities.length, 53_316);
    expectEqual('Unknown zones', cities.filter(city => !isZoneName(city.timezone)).length, 0);
    const arabic = writtenArabicNames(cities);
    const named = cities.map(city => ({ ...city, ...namesOf(city, arabic.get(city)) }));
    const regionOf = regionNamer(named);
    const arabicZones = arabicZoneNames(named);

    const table: CityTable = { keys: [], rows: [], areas: [], countries: {}, arabicZones };
    const areaNumbers = new Map<string, number>();
    for (const city of named) {
      const { country, regionCode, timezone, lat, lng, elevation, population } = city;
      const area = { country, region: regionOf(city), regionCode, timezone };
      const areaNumber = areaNumbers.get(JSON.stringify(area)) ?? table.areas.push(area) - 1;
      areaNumbers.set(JSON.stringify(area), areaNumber);
      table.countries[country] ??= countryName(country);

      const { en, ar, keys, spellings } = city;
      const row: CityRow = [lat, lng, +city.isTown, population, elevation, areaNumber, en, ar];
      table.rows.push([...row, ...spellings]);
      table.keys.push(keys);
    }
    out.pack('cities', table);
    return `${cities.length} places, ${arabic.size} Arabic names of ours`;
  },
};
