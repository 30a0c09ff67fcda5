import { useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MushafPage } from '../../components/organisms/script/MushafPage';
import { ScrollToWords } from '../../components/organisms/script/PageScroller';
import { ScriptMarks } from '../../components/organisms/script/ScriptMarks';
import { isStillHidden, shownAfterVerse, type WordPlace } from '../../features/hifz/pages';
import { PAGE_PROPORTION } from '../../features/mushaf';
import { verseIndex, type VerseRef } from '../../features/quran';
import { useBox } from '../../hooks/useBox';

type Props = {
  page: number;
  words: WordPlace[];
  shown: number;
  onShow: (count: number) => void;
  /** The height to leave for the rest of the screen. */
  around: number;
};

const LEAST_WIDTH = 340;

/** A page on which all but the first `shown` of `words` are blanks. */
export function HiddenPage({ page, words, shown, onShow, around }: Props) {
  const { width, onLayout } = useBox();
  const window = useWindowDimensions();
  const fitting = Math.max(LEAST_WIDTH, (window.height - around) / PAGE_PROPORTION);
  const room = { width: '100%', maxWidth: fitting, alignSelf: 'center' } as const;
  const [[from, to], setUncovered] = useState<[number, number]>([0, 0]);
  if (shown !== to) setUncovered([Math.min(to, shown), shown]);
  /** What was last uncovered, or else the first blank. */
  const isNewest = (place: WordPlace) =>
    isStillHidden(words, from, place) && !isStillHidden(words, to || 1, place);
  const isHidden = useCallback(
    (verse: VerseRef, word: number) =>
      isStillHidden(words, shown, { verse: verseIndex(verse), word }),
    [words, shown],
  );
  return (
    <View style={[room, { aspectRatio: 1 / PAGE_PROPORTION }]} onLayout={onLayout}>
      {width > 0 && (
        <MushafPage
          page={page}
          width={width}
          height={width * PAGE_PROPORTION}
          isHidden={isHidden}
          underlay={lines => (
            <>
              <ScriptMarks
                lines={lines}
                testID="blank"
                covers={token => isStillHidden(words, shown, token)}
              />
              <ScrollToWords key={page} lines={lines} covers={isNewest} />
            </>
          )}
          onWordPress={(_, word) => onShow(word === 0 ? shownAfterVerse(words, shown) : shown + 1)}
        />
      )}
    </View>
  );
}
