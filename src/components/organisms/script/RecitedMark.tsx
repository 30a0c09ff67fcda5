import type { SetLine } from '../../../features/mushaf';
import { verseIndex } from '../../../features/quran';
import { useRecited } from '../../../store/audio/recitationStore';
import { ScrollToWords } from './PageScroller';
import { ScriptMarks } from './ScriptMarks';

/** Underlines the word being recited, or marks its verse where the word is not known. */
export function RecitedMark({ lines }: { lines: SetLine[] }) {
  const recited = useRecited(state => {
    const index = state.verse && verseIndex(state.verse);
    return lines.some(line => line.tokens.some(token => token.verse === index)) ? state : null;
  });
  if (!recited?.verse) return null;
  const verse = verseIndex(recited.verse);
  const { word, wordReached } = recited;
  return (
    <>
      <ScriptMarks
        lines={lines}
        kind={word ? 'underline' : 'wash'}
        testID={word ? 'recited-word' : 'recited-verse'}
        covers={token => token.verse === verse && (!word || token.word === word)}
      />
      <ScrollToWords
        lines={lines}
        covers={token => token.verse === verse && token.word === wordReached}
      />
    </>
  );
}
