import type { CityTable } from '../../features/place/cityTable';
import type { Place } from '../../features/place/settings';
import type { Language } from '../../features/values';
import type { Locale } from '../locale';

/** With hemispheres as words or letters, since a minus sign changes sides in Arabic. */
export function coordinatesLabel({ lat, lng }: Pick<Place, 'lat' | 'lng'>, locale: Locale): string {
  const { t, format } = locale;
  return t('place.coordinatesLabel', {
    latitude: format.digits(Math.abs(lat).toFixed(2)),
    longitude: format.digits(Math.abs(lng).toFixed(2)),
    latSide: t(lat < 0 ? 'place.sides.south' : 'place.sides.north'),
    lngSide: t(lng < 0 ? 'place.sides.west' : 'place.sides.east'),
  });
}

/** The city's name in the app's language, or the coordinates where no city is near. */
export const placeName = (place: Place, locale: Locale): string =>
  place.cityName?.[locale.language] ?? coordinatesLabel(place, locale);

export const zoneTitle = (name: string) => name.replaceAll('_', ' ');

export const zoneLabel = (table: CityTable, zone: string, language: Language) =>
  (language === 'ar' && table.arabicZones[zone]) || zoneTitle(zone);
