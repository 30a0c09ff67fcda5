import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Segmented } from '../../components/molecules/Choices';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Grid } from '../../components/molecules/Grid';
import { Loaded } from '../../components/molecules/Loaded';
import { ListScreen } from '../../components/organisms/ListScreen';
import { JUZ, SURAHS } from '../../features/quran';
import type { Bookmark } from '../../features/reader/bookmark';
import { useGrowingLimit } from '../../hooks/useGrowingLimit';
import { useLocale } from '../../hooks/useLocale';
import { useRecords } from '../../hooks/useRecords';
import { BOOKMARKS } from '../../services/database/tables';
import { readLatestBookmarks } from '../../services/records/bookmarkRecords';
import { range } from '../../utils/numbers';
import { BookmarkEntry, JuzEntry, SurahEntry } from './IndexRows';
import { ResumeHero } from './ResumeHero';
import { SearchLink } from './SearchLink';
import { StudyTiles } from './StudyTiles';

const LISTS = ['surahs', 'juz', 'bookmarks'] as const;
const NUMBERS = { surahs: range(1, SURAHS.length), juz: range(1, JUZ.count) };

export function QuranIndexScreen() {
  const { t } = useLocale();
  const [list, setList] = useState<(typeof LISTS)[number]>('surahs');
  const { limit, growPast } = useGrowingLimit();
  const bookmarks = useRecords(
    ['bookmarks', limit],
    [BOOKMARKS],
    records => readLatestBookmarks(records, limit),
    { keepPrevious: true },
  );

  function entry(item: number | Bookmark) {
    if (typeof item !== 'number') return <BookmarkEntry bookmark={item} />;
    return list === 'juz' ? <JuzEntry juz={item} /> : <SurahEntry surah={item} />;
  }

  return (
    <ListScreen<number | Bookmark>
      isTabRoot
      title={t('reader.title')}
      accent={t('reader.titleAccent')}
      items={list === 'bookmarks' ? (bookmarks.data ?? []) : NUMBERS[list]}
      keyOf={item => (typeof item === 'number' ? list + item : item.id)}
      renderItem={entry}
      onEndReached={() => list === 'bookmarks' && growPast(bookmarks.data?.length ?? 0)}
      empty={
        <Loaded query={bookmarks}>
          {() => (
            <EmptyState
              icon={BookmarkIcon}
              title={t('reader.bookmarks.emptyTitle')}
              message={t('reader.bookmarks.emptyMessage')}
            />
          )}
        </Loaded>
      }
    >
      <SearchLink />
      <Grid gap="lg">
        <ResumeHero />
        <StudyTiles />
      </Grid>
      <Segmented
        label={t('reader.index.label')}
        options={LISTS.map(value => ({ value, label: t(`reader.index.${value}`) }))}
        value={list}
        onChange={setList}
      />
      {list === 'juz' && (
        <AppText variant="small" ink="muted">
          {t('reader.juzNote')}
        </AppText>
      )}
    </ListScreen>
  );
}
