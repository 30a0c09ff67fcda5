import Bookmark from 'lucide-react-native/icons/bookmark';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directed } from '../../../components/atoms/Directed';
import { Column, Row } from '../../../components/atoms/Flex';
import { IconButton } from '../../../components/atoms/IconButton';
import { Tag } from '../../../components/atoms/Tag';
import { RecitedMark } from '../../../components/organisms/script/RecitedMark';
import { QuranText } from '../../../components/organisms/script/QuranText';
import { hasSajdah, verseKey, type VerseRef } from '../../../features/quran';
import { useLocale } from '../../../hooks/useLocale';
import { useShowsTranslation } from '../../../hooks/useMeaning';
import { openPath } from '../../../store/navigator';
import { playFromVerse } from '../../../store/audio/recitationStore';
import { useSetting } from '../../../store/settingsStore';
import { RADIUS, SPACE, TARGET } from '../../../theme/metrics';
import { ToneContext, useTheme } from '../../../theme/useTheme';
import { useSetBookmark } from '../useBookmarks';
import { VerseTafsir, VerseTranslation } from '../../../components/organisms/quran/VerseMeaning';

/** The script's width and em, and whether the translation stands beside it. */
type RowLayout = { width: number; size: number; isSideBySide: boolean };

type Props = VerseRef &
  RowLayout & {
    isMarked: boolean;
    isBookmarked: boolean;
    hasReflections: boolean;
    onHold: (verse: VerseRef) => void;
  };

const EDGE = 2;

/** From a row's side, and from its top, to its script. */
export const ROW_INSET = { side: SPACE.md + EDGE, top: SPACE.md + EDGE + TARGET + SPACE.sm };

export const VerseRow = memo(function VerseRow({
  surah,
  ayah,
  isMarked,
  isBookmarked,
  hasReflections,
  isSideBySide,
  onHold,
  ...script
}: Props) {
  const { t, format } = useLocale();
  const { surfaces, ornament } = useTheme();
  const showsTranslation = useShowsTranslation();
  const showsTafsir = useSetting('tafsirShown');
  const setBookmark = useSetBookmark();
  const verse = { surah, ayah };
  const named = { verse: format.verse(verse) };

  return (
    <View
      testID={`verse-${verseKey(verse)}`}
      {...{ 'aria-current': isMarked || undefined }}
      style={[
        styles.row,
        isMarked && { backgroundColor: surfaces.card.background, borderColor: ornament },
      ]}
    >
      <ToneContext value={isMarked ? 'card' : 'page'}>
        <Row gap="none">
          <Row grow wrap gap="sm">
            <Tag tone="emerald" text={format.digits(ayah)} />
            {hasSajdah(verse) && <Tag tone="gold" text={t('reader.sajdah')} />}
          </Row>
          {hasReflections && (
            <IconButton
              icon={NotebookPen}
              ink="accent"
              label={t('reader.actions.reflectionsOn', named)}
              onPress={() => openPath(`/reflections?verse=${verseKey(verse)}`)}
            />
          )}
          <IconButton
            icon={Play}
            ink="muted"
            label={t('reader.actions.playVerse', named)}
            onPress={() => playFromVerse(verse)}
          />
          <IconButton
            icon={Bookmark}
            ink={isBookmarked ? 'accent' : 'muted'}
            filled={isBookmarked}
            label={t(`reader.bookmarks.${isBookmarked ? 'remove' : 'add'}`, named)}
            onPress={() => setBookmark(verse, !isBookmarked)}
          />
          <IconButton
            icon={EllipsisVertical}
            ink="muted"
            label={t('reader.actions.more', named)}
            onPress={() => onHold(verse)}
          />
        </Row>
        <Directed language="ar" style={isSideBySide ? styles.beside : styles.above}>
          <QuranText
            {...script}
            fixedSize
            verse={verse}
            onWordPress={playFromVerse}
            onWordLongPress={onHold}
            underlay={lines => <RecitedMark lines={lines} />}
          />
          {showsTranslation && (
            <Column grow={isSideBySide} style={isSideBySide && styles.level}>
              <VerseTranslation verse={verse} />
            </Column>
          )}
        </Directed>
        {showsTafsir && <VerseTafsir verse={verse} />}
      </ToneContext>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    padding: SPACE.md,
    paddingBottom: SPACE.lg,
    gap: SPACE.sm,
    borderRadius: RADIUS.tile,
    borderWidth: EDGE,
    borderColor: 'transparent',
  },
  above: { gap: SPACE.sm },
  beside: { flexDirection: 'row', gap: SPACE.xxl },
  level: { paddingTop: SPACE.lg },
});
