import Globe from 'lucide-react-native/icons/globe';
import { useDeferredValue, useMemo, useState } from 'react';
import type { CityTable } from '../../../features/place/cityTable';
import { searchZones } from '../../../features/place/zoneSearch';
import { bundledZone, isZoneName } from '../../../features/time';
import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import { useSheet } from '../../../hooks/useSheet';
import { zoneLabel } from '../../../i18n/labels/placeName';
import { ChoiceList } from '../../molecules/ChoiceList';
import { ListRow } from '../../molecules/ListRow';
import { NoMatches } from '../../molecules/NoMatches';
import { SearchField } from '../../molecules/SearchField';
import { Sheet } from '../Sheet';

type Props = { table: CityTable; value: string; onChange: (zone: string) => void };

function ZoneChoices({ table, value, onChange }: Props) {
  const { t, format, language } = useLocale();
  const { clock } = useServices();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const zones = useMemo(
    () =>
      query
        ? searchZones(table, query)
        : [...new Set([value, clock.zone().name])].filter(isZoneName),
    [table, query, value, clock],
  );
  const options = zones.map(zone => ({
    value: zone,
    label: zoneLabel(table, zone, language),
    hint: format.utcOffset(bundledZone(zone).offsetAt(clock.now())),
  }));
  return (
    <>
      <SearchField label={t('place.zoneSearch')} value={typed} onChangeText={setTyped} />
      {zones.length > 0 ? (
        <ChoiceList label={t('place.zone')} options={options} value={value} onChange={onChange} />
      ) : (
        <NoMatches />
      )}
    </>
  );
}

export function ZoneRow({ onChange, ...choices }: Props) {
  const { t, language } = useLocale();
  const sheet = useSheet();

  return (
    <>
      <ListRow
        icon={Globe}
        title={t('place.zone')}
        hint={zoneLabel(choices.table, choices.value, language)}
        onPress={sheet.show}
      />
      <Sheet title={t('place.zone')} {...sheet.props}>
        <ZoneChoices {...choices} onChange={sheet.closing(onChange)} />
      </Sheet>
    </>
  );
}
