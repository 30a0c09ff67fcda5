import { View } from 'react-native';
import { framesOf, wordsIn, type Script, type SetLine } from '../../../features/mushaf';
import { verseAt, verseKey, type VerseRef } from '../../../features/quran';
import { useLocale } from '../../../hooks/useLocale';
import { spokenText, withVerseNumber } from './spokenText';
import { WordTouch, type WordHandlers } from './WordTouch';

type Props = WordHandlers & {
  script: Script;
  lines: SetLine[];
  /** The lines without any hidden words. */
  shown: SetLine[];
};

/** A page's verses for screen readers and the keyboard: one stop each, on its longest line. */
export function PageVerses({ script, lines, shown, ...handlers }: Props) {
  const { t } = useLocale();
  const { onWordPress, onWordLongPress } = handlers;
  const indices = new Set(lines.flatMap(line => line.tokens.map(token => token.verse)));
  indices.delete(-1);
  const activate = (verse: VerseRef) => (onWordLongPress ?? onWordPress)?.(verse, 0);
  const actions = [{ name: 'activate', label: onWordLongPress && t('reader.actions.hint') }];

  return [...indices].map(index => {
    const verse = verseAt(index);
    const frame = framesOf(lines, token => token.verse === index).reduce((widest, next) =>
      next.width > widest.width + 1 ? next : widest,
    );
    const spoken = {
      ...spokenText(withVerseNumber(wordsIn(script, shown, index), verse.ayah)),
      testID: `verse-${verseKey(verse)}`,
    };
    if (!onWordPress)
      return <View key={index} {...spoken} style={{ position: 'absolute', ...frame }} />;
    return (
      <WordTouch
        key={index}
        {...{ ...spoken, ...handlers, lines, frame }}
        role="button"
        accessibilityActions={actions}
        onAccessibilityAction={() => activate(verse)}
        onAccessibilityTap={() => activate(verse)}
        onActivate={() => activate(verse)}
      />
    );
  });
}
