import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo } from 'react';
import { largestInZone, searchCities } from '../../../features/place/citySearch';
import type { CityTable } from '../../../features/place/cityTable';
import { readCoordinates } from '../../../features/place/coordinates';
import type { Place } from '../../../features/place/settings';
import { useClock } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { useSpoken } from '../../../hooks/useSpoken';
import { coordinatesLabel } from '../../../i18n/labels/placeName';
import { EmptyState } from '../../molecules/EmptyState';
import { ListRow } from '../../molecules/ListRow';
import { Section } from '../../molecules/Section';

type Props = {
  table: CityTable;
  query: string;
  onChoose: (place: Place) => unknown;
  onCoordinates: () => void;
};

const SUGGESTIONS = 4;

export function CityResults({ table, query: typed, onChoose, onCoordinates }: Props) {
  const locale = useLocale();
  const { t, language } = locale;
  const zone = useClock((_, phone) => phone.name);
  const query = useDeferredValue(typed.trim());
  const cities = useMemo(
    () => (query ? searchCities(table, query) : largestInZone(table, zone, SUGGESTIONS)),
    [table, query, zone],
  );

  const { point } = readCoordinates(query);
  const [first] = cities;
  useSpoken(!!query && !point && (first?.place.cityName[language] ?? t('place.notFound.title')));
  if (point) {
    return (
      <ListRow
        tone="card"
        icon={Crosshair}
        title={coordinatesLabel(point, locale)}
        onPress={onCoordinates}
      />
    );
  }
  if (cities.length === 0) {
    return (
      !!query && (
        <EmptyState
          icon={SearchX}
          title={t('place.notFound.title')}
          message={t('place.notFound.message')}
        />
      )
    );
  }
  return (
    <Section title={query ? undefined : t('place.suggestions')}>
      {cities.map(({ id, place, region, country, spelling }) => (
        <ListRow
          key={id}
          testID="city"
          tone="card"
          icon={MapPin}
          title={spelling ?? place.cityName[language]}
          hint={
            region?.[language]
              ? t('place.area', { region: region[language], country: country[language] })
              : country[language]
          }
          onPress={() => onChoose(place)}
        />
      ))}
    </Section>
  );
}
