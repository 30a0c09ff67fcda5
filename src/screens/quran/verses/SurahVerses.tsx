import { useCallback, useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { FLOW_PITCH, flowVerse, type Script } from '../../../features/mushaf';
import {
  opensWithBasmala,
  surahOf,
  verseIndex,
  verseKey,
  type VerseRef,
} from '../../../features/quran';
import { useShowsTranslation } from '../../../hooks/useMeaning';
import { useSetting } from '../../../store/settingsStore';
import { SPACE, WIDTH } from '../../../theme/metrics';
import { ThemeContext, useTheme } from '../../../theme/useTheme';
import { range } from '../../../utils/numbers';
import { useBookmarkedVerses } from '../useBookmarks';
import type { Following } from '../useReading';
import { useReflectedVerses } from '../useReflectedVerses';
import { AnchoredList, type AnchoredListHandle } from './AnchoredList';
import { Basmala, BASMALA_HEIGHT } from './Basmala';
import { NextSurah } from './NextSurah';
import { ROW_INSET, VerseRow } from './VerseRow';

type Props = VerseRef & {
  ref: React.Ref<Following>;
  script: Script;
  /** The verse that stands at the top at first. */
  topAyah: number;
  width: number;
  height: number;
  onHold: (verse: VerseRef) => void;
  onOpen: (verse: VerseRef) => void;
  onReach: (ayah: number) => void;
};

const SCRIPT_SIZE = { phone: 27, wide: 30 };
const MOST_TEXT_SCALE = 2;

/** The script's share of a row where the translation stands beside it. */
const SCRIPT_SHARE = 0.56;

/** The room that a word takes with its translation, in square ems. */
const WORD_AREA = 7;

/** A surah verse by verse, with `ayah` marked. */
export function SurahVerses({
  ref,
  script,
  surah,
  ayah,
  topAyah,
  width: room,
  height,
  onHold,
  onOpen,
  onReach,
}: Props) {
  const around = useTheme();
  const textScale = Math.min(MOST_TEXT_SCALE, (around.textScale * useSetting('verseSize')) / 100);
  const theme = useMemo(() => ({ ...around, textScale }), [around, textScale]);
  const bookmarked = useBookmarkedVerses(surah);
  const reflected = useReflectedVerses();
  const list = useRef<AnchoredListHandle>(null);

  const isSideBySide = useShowsTranslation() && around.isWide;
  const column = Math.min(room, WIDTH.content) - 2 * (around.isWide ? SPACE.xl : SPACE.sm);
  const width = (column - 2 * ROW_INSET.side) * (isSideBySide ? SCRIPT_SHARE : 1);
  const size = SCRIPT_SIZE[around.isWide ? 'wide' : 'phone'] * textScale;
  const lineHeight = Math.min(size * FLOW_PITCH, height - SPACE.sm);
  const { verses } = surahOf(surah);

  const guesses = useMemo(
    () =>
      range(1, verses).map(at => {
        const words = script.verses[verseIndex({ surah, ayah: at })]!.length;
        return Math.round(2 * ROW_INSET.top + (words * WORD_AREA * size ** 2) / column);
      }),
    [script, surah, verses, size, column],
  );

  /** How far below its row's script a word's line starts, and what stands above that script. */
  function lineOf(verse: VerseRef, word: number) {
    const lines = flowVerse(script, verseIndex(verse), { width, size });
    const top = lines.find(({ tokens }) => tokens.some(token => token.word === word))?.top ?? 0;
    const hasBasmala = verse.ayah === 1 && opensWithBasmala(surah);
    return { top, lead: ROW_INSET.top + (hasBasmala ? BASMALA_HEIGHT : 0) };
  }

  useImperativeHandle(ref, () => ({
    isInView(verse, word) {
      if (verse.surah !== surah || !list.current) return false;
      if (!word) return list.current.isInView(verse.ayah - 1);
      const { top, lead } = lineOf(verse, word);
      return list.current.shows(verse.ayah - 1, { top: lead + top, height: lineHeight });
    },
    bringIntoView(verse, word) {
      if (verse.surah !== surah) return onOpen(verse);
      const { top, lead } = lineOf(verse, word);
      const lacking = Math.max(0, lead + lineHeight + SPACE.xs - height);
      list.current?.reveal(verse.ayah - 1, { top: top + lacking, height: lead + 2 * lineHeight });
    },
  }));

  const renderRow = useCallback(
    (row: number) => {
      const verse = { surah, ayah: row + 1 };
      return (
        <View style={{ width: column, alignSelf: 'center', paddingTop: 2 }}>
          {row === 0 && opensWithBasmala(surah) && <Basmala width={column} />}
          <VerseRow
            {...{ ...verse, width, size, isSideBySide, onHold }}
            isMarked={verse.ayah === ayah}
            isBookmarked={bookmarked.includes(verseKey(verse))}
            hasReflections={reflected.has(verseKey(verse))}
          />
          {verse.ayah === verses && <NextSurah after={surah} onOpen={onOpen} />}
        </View>
      );
    },
    [surah, ayah, verses, column, width, size, isSideBySide, bookmarked, reflected, onHold, onOpen],
  );
  const onTopRow = useCallback((row: number) => onReach(row + 1), [onReach]);

  return (
    <ThemeContext value={theme}>
      <AnchoredList
        ref={list}
        initialRow={topAyah - 1}
        {...{ guesses, height, renderRow, onTopRow }}
      />
    </ThemeContext>
  );
}
