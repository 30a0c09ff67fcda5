import type { VerseRef } from '../features/quran';
import { versePath } from '../features/reader/position';
import { useSettings } from '../store/settingsStore';

/** Gives the path that opens a verse, marked, in the mode that the user last read in. */
export function useVersePath() {
  const mode = useSettings(settings => settings.readingPosition?.mode ?? 'mushaf');
  return (verse: VerseRef) => versePath(mode, verse);
}
