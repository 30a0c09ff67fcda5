import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FLOW_PITCH,
  flowVerse,
  wordsIn,
  type Flow,
  type Script,
  type SetLine,
} from '../../../features/mushaf';
import { verseIndex, type VerseRef } from '../../../features/quran';
import { useBox } from '../../../hooks/useBox';
import { useScript } from '../../../hooks/useScript';
import { useTheme } from '../../../theme/useTheme';
import { Directed } from '../../atoms/Directed';
import { Loaded } from '../../molecules/Loaded';
import { ScriptInk } from './ScriptInk';
import { ScriptMarks } from './ScriptMarks';
import { spokenText, withVerseNumber } from './spokenText';
import { WordTouch, type WordHandlers } from './WordTouch';

type Props = WordHandlers &
  Pick<Flow, 'align' | 'medallion'> & {
    verse: VerseRef;
    /** The em in points. It grows with the user's text size unless `fixedSize` is set. */
    size?: number;
    fixedSize?: boolean;
    /** Part of the verse, counted from 1 as `wordsOf` does. */
    words?: { from: number; to: number };
    marked?: readonly number[];
    /** Spares a layout pass where the width is known. Otherwise it fills its parent's. */
    width?: number;
    /** Draws further marks under the glyphs. */
    underlay?: (lines: SetLine[]) => React.ReactNode;
  };

function FlowedVerse(props: Props & { script: Script; width: number; size: number }) {
  const { script, verse, width, size, align, medallion, marked, onWordPress, onWordLongPress } =
    props;
  const { from, to } = props.words ?? {};
  const index = verseIndex(verse);
  const lines = useMemo(
    () => flowVerse(script, index, { width, size, align, medallion, from, to }),
    [script, index, width, size, align, medallion, from, to],
  );
  const height = lines.length * (lines[0]?.height ?? 0);
  const words = wordsIn(script, lines, index);
  const text = medallion === false ? words : withVerseNumber(words, verse.ayah);

  return (
    <View style={{ height }}>
      <View {...spokenText(text)} testID="quran-text" style={StyleSheet.absoluteFill} />
      {marked && <ScriptMarks lines={lines} covers={({ word }) => marked.includes(word)} />}
      {props.underlay?.(lines)}
      <ScriptInk {...{ script, lines, width, height }} />
      {onWordPress && <WordTouch {...{ lines, onWordPress, onWordLongPress }} />}
    </View>
  );
}

/** One verse in the mushaf's script, broken into lines for the room that it has. */
export function QuranText({ size: chosen = 26, fixedSize, width: known, ...props }: Props) {
  const query = useScript();
  const { textScale } = useTheme();
  const box = useBox();
  const width = known ?? box.width;
  const size = fixedSize ? chosen : chosen * textScale;

  return (
    <Directed
      language="en"
      onLayout={known ? undefined : box.onLayout}
      style={{ width: known ?? '100%', minHeight: Math.round(size * FLOW_PITCH) }}
    >
      <Loaded query={query}>
        {script => width > 0 && <FlowedVerse {...props} {...{ script, width, size }} />}
      </Loaded>
    </Directed>
  );
}
