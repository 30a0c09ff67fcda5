import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import type { VerseRef } from '../../features/quran';
import { placeOf, versePath, type ReadingMode } from '../../features/reader/position';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useParams } from '../../hooks/useParams';
import { useRecited } from '../../store/audio/recitationStore';
import { replacePath } from '../../store/navigator';
import { readAside } from '../../store/readAside';
import { reportFailedSave, saveQuietly } from '../../store/settingsStore';
import { afterFrame } from '../../utils/async';

export type Following = {
  isInView: (verse: VerseRef) => boolean;
  bringIntoView: (verse: VerseRef, word: number | null) => void;
};

/** `verse` is where the reader is. */
type Reading = Following & { mode: ReadingMode; verse: VerseRef };

/**
 * Keeps the reading position and follows the recitation, in either mode. It follows only while what
 * was just recited is in view: whoever moves away is left there, and is followed again on return.
 */
export function useReading({ mode, verse, isInView, bringIntoView }: Reading) {
  const isAside = useParams().aside === '1';
  const isInFront = useIsInFront();
  const routeKey = useRoute().key;
  const { surah, ayah } = verse;

  // On a full disk every page would fail anew, and a message at each would stop the reading.
  const hasFailed = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (isAside) return readAside.emit({ routeKey, verse: { surah, ayah } });
      const readingPosition = { mode, ...placeOf({ surah, ayah }) };
      afterFrame(async () => {
        const isSaved = await saveQuietly({ readingPosition });
        if (!isSaved && !hasFailed.current) reportFailedSave();
        hasFailed.current = !isSaved;
      });
    }, [isAside, routeKey, mode, surah, ayah]),
  );

  // Under another screen this stands still, so the reader catches up when it is uncovered.
  const lastRecited = useRef(useRecited.getState().verse);
  const follow = useEffectEvent(() => {
    if (!isInFront) return;
    const recited = useRecited.getState();
    const last = lastRecited.current;
    lastRecited.current = recited.verse;
    if (last && recited.verse && isInView(last)) bringIntoView(recited.verse, recited.word);
  });
  useEffect(() => useRecited.subscribe(() => follow()), []);

  return {
    switchMode() {
      const recited = useRecited.getState().verse;
      const kept = recited && isInView(recited) ? recited : verse;
      replacePath(versePath(mode === 'mushaf' ? 'verse' : 'mushaf', kept, isAside));
    },
  };
}
