import type { VerseRef } from '../features/quran';
import { lastReadingMode, versePath } from '../features/reader/position';
import { useSettings } from '../store/settingsStore';

/** Gives the path that opens a verse, marked, in the mode that the user last read in. */
export function useVersePath() {
  const mode = useSettings(lastReadingMode);
  return (verse: VerseRef) => versePath(mode, verse);
}
