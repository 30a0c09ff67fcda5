import { folded, scriptOf } from '../../utils/text';
import { cityAt, COLUMN, nameKey, type City, type CityTable } from './cityTable';

type FoundCity = City & { spelling?: string };

const MOST_RESULTS = 20;
const MOST_WORDS = 10;
/** Airport codes and initials, such as NYC, find a city but are not its name. */
const LONGEST_CODE = 3;
/** Short forms that people type after a city, beside the two-letter codes. */
const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'uae',
  GB: 'uk britain بريطانيا',
  SA: 'ksa',
  TR: 'turkey',
  US: 'usa america امريكا',
};

/** What share of its population a city counts with: a whole name beats the start of one. */
function closeness(keys: string, key: string): number {
  if (keys.includes(`|${key}|`)) return 1;
  if (keys.includes(`|${key}`)) return 0.05;
  if (keys.includes(`/${key}/`)) return 0.03;
  return keys.includes(`/${key}`) ? 0.0005 : 0;
}

/** Tells whether each of `words` starts a word of an area's region or country. */
function areaFilter({ areas, countries }: CityTable, words: string[]) {
  return (area: number) => {
    if (words.length === 0) return true;
    const { country: code, region, regionCode } = areas[area]!;
    const { en, ar } = countries[code]!;
    const names = [region?.en, region?.ar, regionCode, en, ar, code, COUNTRY_ALIASES[code]];
    const text = ` ${folded(names.join(' '))}`;
    return words.every(word => text.includes(` ${word}`));
  };
}

function bestMatches(table: CityTable, key: string, isInArea: (area: number) => boolean) {
  let best: { id: number; weight: number; isNamedSo: boolean }[] = [];
  let weightToBeat = 0;
  table.keys.forEach((keys, id) => {
    if (!keys.includes(key)) return;
    const row = table.rows[id]!;
    const share = closeness(keys, key);
    const weight = share * (row[COLUMN.population] + 1);
    const isNamedSo = share === 1;
    if ((weight <= weightToBeat && !isNamedSo) || !isInArea(row[COLUMN.area])) return;
    // However small it is, a place of exactly this name stays in the list.
    best = [...best, { id, weight, isNamedSo }]
      .sort((a, b) => b.weight - a.weight)
      .filter((match, rank) => rank < MOST_RESULTS || match.isNamedSo);
    weightToBeat = best[MOST_RESULTS - 1]?.weight ?? 0;
  });
  return best.map(({ id }) => id);
}

const capitalised = (name: string) => name.replace(/(^| )\S/g, start => start.toUpperCase());

/** The city under the spelling that it was searched by. An Arabic one is kept as its name. */
function asSearched(table: CityTable, id: number, words: string[], isBest: boolean): FoundCity {
  const city = cityAt(table, id);
  const key = words.join('');
  const { en, ar } = city.place.cityName;
  if (scriptOf(key) === 'ar') {
    const begun = city.spellings.filter(name => nameKey(name).includes(key));
    const spelling = begun.find(name => nameKey(name) === key) ?? begun[0] ?? ar;
    return { ...city, spelling, place: { ...city.place, cityName: { en, ar: spelling } } };
  }
  const isOtherName =
    isBest &&
    key.length > LONGEST_CODE &&
    table.keys[id]!.includes(`/${key}/`) &&
    !nameKey(en).includes(key);
  return { ...city, spelling: isOtherName ? `${capitalised(words.join(' '))} (${en})` : en };
}

/** Cities by name, largest first. A region or a country may follow the name. */
export function searchCities(table: CityTable, query: string): FoundCity[] {
  const words = folded(query).split(' ').filter(Boolean);
  if (words.length > MOST_WORDS) return [];
  for (let length = words.length; length > 0; length--) {
    const name = words.slice(0, length);
    const ids = bestMatches(table, name.join(''), areaFilter(table, words.slice(length)));
    if (ids.length > 0) return ids.map((id, rank) => asSearched(table, id, name, rank === 0));
  }
  return [];
}

/** The largest towns of a time zone, which may go by an older name such as Asia/Calcutta. */
export function largestInZone(table: CityTable, zoneName: string, count: number): FoundCity[] {
  const namesake = () => searchCities(table, zoneName.split('/')[1] ?? '')[0]?.place.timezone;
  const isListed = table.areas.some(area => area.timezone === zoneName);
  const zone = isListed || zoneName.startsWith('Etc/') ? zoneName : namesake();
  const towns: City[] = [];
  for (let id = 0; id < table.rows.length && towns.length < count; id++) {
    const row = table.rows[id]!;
    if (row[COLUMN.isTown] && table.areas[row[COLUMN.area]]!.timezone === zone)
      towns.push(cityAt(table, id));
  }
  return towns;
}
