import Download from 'lucide-react-native/icons/download';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Segmented } from '../../components/molecules/Choices';
import { Grid } from '../../components/molecules/Grid';
import { Loaded } from '../../components/molecules/Loaded';
import { NoMatches } from '../../components/molecules/NoMatches';
import { SearchField } from '../../components/molecules/SearchField';
import { ListScreen } from '../../components/organisms/ListScreen';
import { reciterOrDefault, TALK_KINDS, type Talk } from '../../features/audio/catalogue';
import { downloadId, type Downloadable } from '../../features/audio/downloads';
import { findSurahs } from '../../features/search/findSurahs';
import { useLocale } from '../../hooks/useLocale';
import { useParams, useSetParams } from '../../hooks/useParams';
import { useRecords } from '../../hooks/useRecords';
import { TALK_POSITIONS } from '../../services/database/tables';
import { talkPositions } from '../../services/records/listeningRecords';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { SPACE } from '../../theme/metrics';
import { RecitedSurahRow, TalkRow } from './library/ItemRows';
import { ReciterHero, UnfinishedTalk } from './library/ShelfHeroes';
import { useLibrary } from './library/useLibrary';
import { useTalkFilters } from './library/useTalkFilters';

const SHELVES = ['quran', ...TALK_KINDS] as const;
const NO_TALKS: Talk[] = [];
const LINK = { paddingHorizontal: SPACE.sm };

export function AudioScreen() {
  const { t } = useLocale();
  const setParams = useSetParams();
  const { shelf: asked } = useParams();
  const shelf = SHELVES.find(name => name === asked) ?? 'quran';
  const [query, setQuery] = useState('');
  const library = useLibrary();
  const talks = library.data?.talks ?? NO_TALKS;
  const positions = useRecords(['talk positions'], [TALK_POSITIONS], talkPositions).data ?? [];
  const { matching, filters } = useTalkFilters(talks, shelf, query);
  const reciterId = useSetting('reciterId');
  const reciter =
    shelf === 'quran' && library.data && reciterOrDefault(library.data.reciters, reciterId);

  const items: Downloadable[] = reciter
    ? findSurahs(query).map(({ number }) => ({ reciter, surah: number }))
    : matching.map(talk => ({ talk }));

  return (
    <ListScreen
      title={t('audio.title')}
      items={items}
      keyOf={downloadId}
      renderItem={item =>
        'talk' in item ? (
          <TalkRow {...item} left={positions.find(({ talkId }) => talkId === item.talk.id)} />
        ) : (
          <RecitedSurahRow {...item} />
        )
      }
      empty={<Loaded query={library}>{() => <NoMatches />}</Loaded>}
    >
      <Grid>
        <Grid phone={2}>
          <Button
            kind="soft"
            icon={Radio}
            title={t('audio.radio')}
            style={LINK}
            onPress={() => openPath('/radio')}
          />
          <Button
            kind="soft"
            icon={Download}
            title={t('audio.downloads')}
            style={LINK}
            onPress={() => openPath('/audio/downloads')}
          />
        </Grid>
        <Segmented
          label={t('audio.shelves.label')}
          options={SHELVES.map(value => ({ value, label: t(`audio.shelves.${value}`) }))}
          value={shelf}
          onChange={chosen => setParams({ shelf: chosen })}
        />
      </Grid>
      <SearchField
        label={t(shelf === 'quran' ? 'reader.findSurah' : 'audio.findTalk')}
        value={query}
        onChangeText={setQuery}
      />
      {!query &&
        (reciter ? (
          <ReciterHero reciter={reciter} />
        ) : (
          <UnfinishedTalk talks={matching} positions={positions} />
        ))}
      {filters}
    </ListScreen>
  );
}
