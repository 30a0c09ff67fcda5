import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import type { CityTable } from '../../../features/place/cityTable';
import { readCoordinates } from '../../../features/place/coordinates';
import { placeAt } from '../../../features/place/placeAt';
import { ELEVATION, type Place } from '../../../features/place/settings';
import { useLocale } from '../../../hooks/useLocale';
import { coordinatesLabel } from '../../../i18n/labels/placeName';
import { useSetting } from '../../../store/settingsStore';
import { Button } from '../../atoms/Button';
import { TextField } from '../../atoms/TextField';
import { ListRow } from '../../molecules/ListRow';
import { NumberField } from '../../molecules/NumberField';
import { RowGroup } from '../../molecules/Section';
import { ZoneRow } from './ZoneRow';

type Shared = { table: CityTable; onChoose: (place: Place) => unknown };

/** Shows how the coordinates were understood, and lets the guesses about them be corrected. */
function PlaceReview({ table, found, onChoose }: Shared & { found: Place }) {
  const locale = useLocale();
  const { t, language } = locale;
  const [timezone, setTimezone] = useState(found.timezone);
  const [elevation, setElevation] = useState<number | null>(found.elevation);
  return (
    <>
      <RowGroup>
        <ListRow
          testID="place-found"
          icon={MapPin}
          title={found.cityName?.[language] ?? t('place.noTownNear')}
          hint={coordinatesLabel(found, locale)}
        />
        <ZoneRow table={table} value={timezone} onChange={setTimezone} />
      </RowGroup>
      <NumberField
        {...ELEVATION}
        step={10}
        label={t('place.elevation')}
        hint={t('place.elevationHint')}
        value={elevation}
        onChange={setElevation}
      />
      <Button
        title={t('place.use')}
        disabled={elevation === null}
        onPress={() => elevation !== null && onChoose({ ...found, timezone, elevation })}
      />
    </>
  );
}

type Props = Shared & { text: string; onChangeText: (text: string) => void };

export function CoordinatesForm({ table, text, onChangeText, onChoose }: Props) {
  const { t } = useLocale();
  const present = useSetting('place');
  const [submitted, setSubmitted] = useState<string>();
  const { point, problem } = useMemo(() => readCoordinates(text), [text]);
  const found = useMemo(() => {
    const isPresent = point?.lat === present?.lat && point?.lng === present?.lng;
    return point && (isPresent ? present : placeAt(table, point));
  }, [table, point, present]);
  const mayBeUnfinished =
    submitted !== text && (problem === 'unreadable' || problem === 'incomplete');

  return (
    <>
      <TextField
        label={t('place.coordinates')}
        hint={t('place.coordinatesHint')}
        error={problem && !mayBeUnfinished ? t(`place.coordinateProblems.${problem}`) : null}
        placeholder="21.4225, 39.8262"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={() => setSubmitted(text)}
      />
      {found ? (
        <PlaceReview
          key={`${found.lat} ${found.lng}`}
          table={table}
          found={found}
          onChoose={onChoose}
        />
      ) : (
        <Button title={t('place.use')} onPress={() => setSubmitted(text)} />
      )}
    </>
  );
}
