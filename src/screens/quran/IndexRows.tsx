import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/atoms/AppText';
import { IconButton } from '../../components/atoms/IconButton';
import { ListRow } from '../../components/molecules/ListRow';
import { JUZ, PAGES, surahOf, type VerseRef } from '../../features/quran';
import type { Bookmark as StoredBookmark } from '../../features/reader/bookmark';
import { lastReadingMode, resumePath } from '../../features/reader/position';
import { useLocale } from '../../hooks/useLocale';
import { useMomentFormat } from '../../hooks/useMomentFormat';
import { useVersePath } from '../../hooks/useVersePath';
import { openPath } from '../../store/navigator';
import { useSettings } from '../../store/settingsStore';
import { starPath } from '../../theme/shapes';
import { useSurface, useTheme } from '../../theme/useTheme';
import { surahFacts } from './surahFacts';
import { useSetBookmark } from './useBookmarks';

const STAR_SIZE = 48;
const STAR = starPath(STAR_SIZE / 2, STAR_SIZE / 2, STAR_SIZE / 2 - 1);

const readFrom = (verse: VerseRef) =>
  openPath(resumePath(lastReadingMode(useSettings.getState()), verse));

function NumberStar({ number }: { number: number }) {
  const { format } = useLocale();
  const { ornament } = useTheme();
  const { background } = useSurface(useSurface().inset);
  return (
    <View style={styles.star}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={STAR_SIZE} height={STAR_SIZE}>
          <Path d={STAR} fill={background} stroke={ornament} strokeLinejoin="round" />
        </Svg>
      </View>
      <AppText variant="cell" ink="heading">
        {format.digits(number)}
      </AppText>
    </View>
  );
}

export const SurahEntry = memo(function SurahEntry({ surah }: { surah: number }) {
  const locale = useLocale();
  const { isCramped } = useTheme();
  const start = { surah, ayah: 1 };
  const arabicName = !locale.isRtl && !isCramped && (
    <AppText variant="scripture" ink="accent" language="ar">
      {surahOf(surah).name.ar}
    </AppText>
  );
  return (
    <ListRow
      tone="card"
      leading={<NumberStar number={surah} />}
      title={locale.format.surah(surah)}
      hint={surahFacts(surah, locale)}
      value={locale.isRtl ? locale.t('common.page', { page: PAGES.of(start) }) : undefined}
      trailing={arabicName}
      onPress={() => readFrom(start)}
    />
  );
});

export function JuzEntry({ juz }: { juz: number }) {
  const { t, format } = useLocale();
  const start = JUZ.range(juz).from;
  return (
    <ListRow
      tone="card"
      leading={<NumberStar number={juz} />}
      title={t('common.juz', { juz })}
      hint={format.verse(start)}
      value={t('common.page', { page: PAGES.of(start) })}
      trailing={null}
      onPress={() => readFrom(start)}
    />
  );
}

export function BookmarkEntry({ bookmark }: { bookmark: StoredBookmark }) {
  const { t, format } = useLocale();
  const pathOf = useVersePath();
  const setBookmark = useSetBookmark();
  const verse = format.verse(bookmark);
  const day = useMomentFormat().day(bookmark.createdAt);

  return (
    <ListRow
      tone="card"
      icon={Bookmark}
      title={verse}
      hint={format.facts(t('common.page', { page: PAGES.of(bookmark) }), day)}
      onPress={() => openPath(pathOf(bookmark))}
      actions={
        <IconButton
          icon={Trash}
          ink="muted"
          label={t('reader.bookmarks.remove', { verse })}
          onPress={() => setBookmark(bookmark, false)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  star: { width: STAR_SIZE, height: STAR_SIZE, alignItems: 'center', justifyContent: 'center' },
});
