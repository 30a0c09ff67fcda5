import fc from 'fast-check';
import * as v from 'valibot';
import { builtContent } from '../../../content/build/generated';
import { largestInZone, searchCities } from '../../../src/features/place/citySearch';
import { cityAt } from '../../../src/features/place/cityTable';
import { placeAt } from '../../../src/features/place/placeAt';
import { PLACE_SETTINGS } from '../../../src/features/place/settings';
import { searchZones } from '../../../src/features/place/zoneSearch';
import { loadCities } from '../../../src/services/content/cities';

let table;
beforeAll(async () => {
  table = await loadCities(builtContent());
});
const first = query => searchCities(table, query)[0];
const canBeStored = place => v.is(PLACE_SETTINGS.place.schema, place);

test.each([
  ['Makkah', 'Makkah', 'SA'],
  ['مكه', 'Makkah', 'SA'],
  ['medina', 'Madinah', 'SA'],
  ['tromso', 'Tromsø', 'NO'],
  ['القاهرة', 'Cairo', 'EG'],
  ['اسكندريه', 'Alexandria', 'EG'],
  ['بور سعيد', 'Port Said', 'EG'],
  ['طَنْطَا', 'Tanta', 'EG'],
  ['کراچی', 'Karachi', 'PK'],
  ['  İSTANBUL ', 'Istanbul', 'TR'],
  ['lond', 'London', 'GB'],
  ['London, Ontario', 'London', 'CA'],
  ['birmingham uk', 'Birmingham', 'GB'],
  ['paris tx', 'Paris', 'US'],
  ['طرابلس لبنان', 'Tripoli', 'LB'],
])('%j finds %s in %s', (query, en, country) => {
  expect(first(query).place).toMatchObject({ cityName: { en }, country });
});

test('a result has its region, country, zone and height, under the spelling searched by', () => {
  expect(first('إفران')).toMatchObject({
    spelling: 'إفران',
    region: { en: 'Fes-Meknes', ar: 'فاس مكناس' },
    country: { en: 'Morocco', ar: 'المغرب' },
    place: { timezone: 'Africa/Casablanca', elevation: 1648 },
  });
  expect(first('bombay').spelling).toBe('Bombay (Mumbai)');
  expect(first('london').place.cityName.ar).toBe('لندن');
  expect(first('hannover').place.cityName.ar).toBe('Hannover');
  expect(first('هانوفر').place.cityName.ar).toBe('هانوفر');
  expect(first('coyhaique').place.timezone).toBe('America/Coyhaique');
});

test('what names no city finds none', () => {
  for (const query of ['', ' |/ ', '.*', 'qqqzzz', 'london qqq', 'a '.repeat(50_000)]) {
    expect(searchCities(table, query)).toEqual([]);
  }
});

test('every city can be stored, and any is found by its name', () => {
  expect(table.rows.filter((_, id) => !canBeStored(cityAt(table, id).place))).toEqual([]);
  fc.assert(
    fc.property(fc.nat(table.rows.length - 1), id =>
      searchCities(table, cityAt(table, id).place.cityName.en).some(city => city.id === id),
    ),
  );
});

test('any point on Earth gives a place that can be stored', () => {
  const degrees = max => fc.integer({ min: -max * 10, max: max * 10 }).map(n => n / 10);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => canBeStored(placeAt(table, { lat, lng }))),
  );
});

test('a point keeps its coordinates, and takes the name of a town but not of a district', () => {
  expect(placeAt(table, { lat: -6.91, lng: 107.61 })).toMatchObject({
    lat: -6.91,
    cityName: { en: 'Bandung' },
    elevation: 714,
    timezone: 'Asia/Jakarta',
    origin: 'manual',
  });
  expect(placeAt(table, first('Kreuzberg').place).cityName.en).toBe('Berlin');
  expect(placeAt(table, { lat: 20, lng: 50 })).toMatchObject({
    cityName: null,
    timezone: 'Asia/Riyadh',
  });
});

test.each([
  ['Istanbul', 'إسطنبول'],
  ['Toronto', ''],
  ['Springfield, Illinois', 'Illinois'],
])('in Arabic, the region of %s is %j', (query, region) => {
  expect(first(query).region.ar).toBe(region);
});

test('every zone that a city uses has an Arabic name, and is found by it', () => {
  expect(table.arabicZones['Europe/London']).toBe('توقيت لندن');
  const names = table.areas.map(area => table.arabicZones[area.timezone]);
  expect(names.filter(name => /[a-z]/i.test(name))).toEqual([]);
  expect(searchZones(table, 'قطر')).toContain('Asia/Qatar');
});

test('the phone’s zone decides at a border, and nowhere else', () => {
  const shore = { lat: 29.548, lng: 34.975 };
  expect(placeAt(table, shore, 'Asia/Amman')).toMatchObject({
    cityName: { en: 'Aqaba' },
    country: 'JO',
    origin: 'gps',
  });
  expect(placeAt(table, shore, 'Asia/Jerusalem').timezone).toBe('Asia/Jerusalem');
  expect(placeAt(table, first('Kabul').place, 'Europe/London').timezone).toBe('Asia/Kabul');
});

test('zones suggest cities, and cities find zones', () => {
  const largest = zone => largestInZone(table, zone, 1)[0]?.place.cityName.en;
  expect(['Asia/Makassar', 'Asia/Calcutta', 'UTC'].map(largest)).toEqual([
    'Makassar',
    'Mumbai',
    undefined,
  ]);
  expect(searchZones(table, 'جدة')[0]).toBe('Asia/Riyadh');
  expect(searchZones(table, 'America/New_York')).toEqual(['America/New_York']);
});
