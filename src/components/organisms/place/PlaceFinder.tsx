import { useState } from 'react';
import type { Place } from '../../../features/place/settings';
import { useCities } from '../../../hooks/useCities';
import { useLocale } from '../../../hooks/useLocale';
import { useSetting } from '../../../store/settingsStore';
import { Column } from '../../atoms/Flex';
import { Segmented } from '../../molecules/Choices';
import { Loaded } from '../../molecules/Loaded';
import { SearchField } from '../../molecules/SearchField';
import { CityResults } from './CityResults';
import { CoordinatesForm } from './CoordinatesForm';

const WAYS = ['city', 'coordinates'] as const;

/** The two ways to give a place by hand. */
export function PlaceFinder({ onChoose }: { onChoose: (place: Place) => unknown }) {
  const { t } = useLocale();
  const present = useSetting('place');
  const cities = useCities();
  const [way, setWay] = useState<(typeof WAYS)[number]>('city');
  const [query, setQuery] = useState('');
  const [coordinates, setCoordinates] = useState(present ? `${present.lat}, ${present.lng}` : '');

  function readQueryAsCoordinates() {
    setCoordinates(query);
    setWay('coordinates');
  }
  return (
    <Column gap="lg">
      <Segmented
        label={t('place.findBy')}
        options={WAYS.map(value => ({ value, label: t(`place.ways.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      {way === 'city' && (
        <SearchField label={t('place.search')} value={query} onChangeText={setQuery} />
      )}
      <Loaded query={cities}>
        {table =>
          way === 'city' ? (
            <CityResults
              table={table}
              query={query}
              onChoose={onChoose}
              onCoordinates={readQueryAsCoordinates}
            />
          ) : (
            <CoordinatesForm
              table={table}
              text={coordinates}
              onChangeText={setCoordinates}
              onChoose={onChoose}
            />
          )
        }
      </Loaded>
    </Column>
  );
}
