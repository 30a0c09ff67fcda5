import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import type { VerseRef } from '../../features/quran';
import { ASIDES, placeOf, versePath, type ReadingMode } from '../../features/reader/position';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useParams } from '../../hooks/useParams';
import { useRecited } from '../../store/audio/recitationStore';
import { replacePath } from '../../store/navigator';
import { readAside } from '../../store/readAside';
import { reportFailedSave, saveQuietly } from '../../store/settingsStore';
import { afterFrame } from '../../utils/async';

export type Following = {
  /** Without a word, any part of the verse counts. */
  isInView: (verse: VerseRef, word?: number) => boolean;
  bringIntoView: (verse: VerseRef, word: number) => void;
};

/** `verse` is where the reader is. */
type Reading = Following & { mode: ReadingMode; verse: VerseRef };

/**
 * Keeps the reading position and follows the recitation, in either mode. It follows only while what
 * was just recited is in view: whoever moves away is left there, and is followed again on return.
 */
export function useReading({ mode, verse, isInView, bringIntoView }: Reading) {
  const params = useParams();
  const aside = ASIDES.find(value => value === params.aside);
  const isInFront = useIsInFront();
  const routeKey = useRoute().key;
  const { surah, ayah } = verse;

  // On a full disk every page would fail anew, and a message at each would stop the reading.
  const hasFailed = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (aside) return readAside.emit({ routeKey, verse: { surah, ayah } });
      const readingPosition = { mode, ...placeOf({ surah, ayah }) };
      afterFrame(async () => {
        const isSaved = await saveQuietly({ readingPosition });
        if (!isSaved && !hasFailed.current) reportFailedSave();
        hasFailed.current = !isSaved;
      });
    }, [aside, routeKey, mode, surah, ayah]),
  );

  // Under another screen this stands still, so the reader catches up when it is uncovered.
  const followed = useRef<[VerseRef | null, number?]>([useRecited.getState().verse]);
  const follow = useEffectEvent(() => {
    const { verse: recited, wordReached } = useRecited.getState();
    const [last, lastWord] = followed.current;
    followed.current = last ? [recited, wordReached] : [recited];
    if (!last || !recited) return;
    // Within a verse only the words count, so that its translation and tafsir can be read meanwhile.
    const movesOn =
      recited === last ? isInView(last, lastWord) && !isInView(last, wordReached) : isInView(last);
    if (movesOn) bringIntoView(recited, wordReached);
  });
  useEffect(() => {
    if (!isInFront) return;
    if (followed.current[0] !== useRecited.getState().verse) follow();
    return useRecited.subscribe(() => follow());
  }, [isInFront]);

  return {
    switchMode() {
      const recited = useRecited.getState().verse;
      const kept = recited && isInView(recited) ? recited : verse;
      replacePath(versePath(mode === 'mushaf' ? 'verse' : 'mushaf', kept, aside));
    },
  };
}
