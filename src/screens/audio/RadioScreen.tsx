import Star from 'lucide-react-native/icons/star';
import { useMemo, useState } from 'react';
import { IconButton } from '../../components/atoms/IconButton';
import { Loaded } from '../../components/molecules/Loaded';
import { NoMatches } from '../../components/molecules/NoMatches';
import { SearchField } from '../../components/molecules/SearchField';
import { ListScreen } from '../../components/organisms/ListScreen';
import { pinnedFirst, stationsInOrder, type Station } from '../../features/audio/catalogue';
import { catalogueSearch } from '../../features/audio/catalogueSearch';
import { joinReads } from '../../hooks/joinReads';
import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { useRecords, useWrite } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { loadStations } from '../../services/content/audioCatalogues';
import { RADIO_FAVOURITES } from '../../services/database/tables';
import { pinnedStations, togglePin } from '../../services/records/listeningRecords';
import { playStation } from '../../store/audio/radio';
import { PlayableRow } from './PlayableRow';

function StationRow({ station, isPinned }: { station: Station; isPinned: boolean }) {
  const { t, language } = useLocale();
  const { clock } = useServices();
  const write = useWrite();
  const name = station.name[language];
  return (
    <PlayableRow
      testID="station"
      title={name}
      hint={t(`audio.stationKinds.${station.kind}`)}
      isHeld={playing => playing.kind === 'radio' && playing.station.id === station.id}
      onPlay={() => playStation(station)}
      actions={
        <IconButton
          icon={Star}
          role="checkbox"
          aria-checked={isPinned}
          filled={isPinned}
          ink={isPinned ? 'accent' : 'muted'}
          label={t('audio.pin', { name })}
          onPress={() => write(records => togglePin(records, station.id, clock.now()))}
        />
      }
    />
  );
}

export function RadioScreen() {
  const { t, language } = useLocale();
  const [query, setQuery] = useState('');
  const stations = useContent(['stations'], loadStations);
  const pins = useRecords(['pinned stations'], [RADIO_FAVOURITES], pinnedStations);
  const search = useMemo(
    () => catalogueSearch(stationsInOrder(stations.data ?? [], language), ({ name }) => [name]),
    [stations.data, language],
  );

  return (
    <ListScreen
      title={t('audio.radio')}
      items={pins.data ? pinnedFirst(search(query), pins.data) : []}
      keyOf={({ id }) => id}
      renderItem={station => (
        <StationRow station={station} isPinned={!!pins.data?.includes(station.id)} />
      )}
      empty={
        <Loaded query={joinReads([stations, pins], stations.data && pins.data)}>
          {() => <NoMatches />}
        </Loaded>
      }
    >
      <SearchField label={t('audio.findStation')} value={query} onChangeText={setQuery} />
    </ListScreen>
  );
}
