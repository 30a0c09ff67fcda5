import { folded } from '../../utils/text';
import type { Bilingual } from '../values';
import type { Place } from './settings';

/** A region's Arabic name is empty where there is none, and its city is known without it. */
type Area = { country: string; region?: Bilingual; regionCode: string; timezone: string };

export type CityRow = [
  lat: number,
  lng: number,
  /** 0 for a district, which can be searched for but names no position. */
  isTown: number,
  population: number,
  elevation: number,
  area: number,
  name: string,
  /** Empty where none is sure. The spellings that follow may then be Persian or Urdu. */
  arabicName: string,
  ...spellings: string[],
];

/** For scans of the whole table, which unpacking each row would slow down. */
export const COLUMN = { lat: 0, lng: 1, isTown: 2, population: 3, area: 5 } as const;

/** The city pack. `keys` and `rows` run side by side, from the largest place to the smallest. */
export type CityTable = {
  keys: string[];
  rows: CityRow[];
  areas: Area[];
  countries: Record<string, Bilingual>;
  arabicZones: Record<string, string>;
};

/** Spaces are left out, since people write both بور سعيد and بورسعيد. */
export const nameKey = (name: string) => folded(name).replaceAll(' ', '');

/** A city's own names between bars, then its other names between slashes. */
export function searchKeys(own: string[], others: string[]): string {
  const keysOf = (names: string[]) => [...new Set(names.map(nameKey))].filter(Boolean);
  const ownKeys = keysOf(own);
  const otherKeys = keysOf(others).filter(key => !ownKeys.includes(key));
  return `|${ownKeys.join('|')}|${otherKeys.length > 0 ? `/${otherKeys.join('/')}/` : ''}`;
}

export function cityAt(table: CityTable, id: number) {
  const [lat, lng, , , elevation, area, en, ar, ...spellings] = table.rows[id]!;
  const { country, region, timezone } = table.areas[area]!;
  const cityName = { en, ar: ar || en };
  const place = { lat, lng, elevation, timezone, cityName, country, origin: 'manual' } as const;
  return {
    id,
    place: place satisfies Place,
    region,
    country: table.countries[country]!,
    spellings,
  };
}

export type City = ReturnType<typeof cityAt>;
