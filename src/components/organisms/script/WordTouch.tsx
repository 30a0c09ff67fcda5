import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';
import { tokenAt, type Frame, type SetLine } from '../../../features/mushaf';
import { verseAt, type VerseRef } from '../../../features/quran';
import { isStrayTap } from '../../atoms/strayTap';

/** `word` counts from 1, and is 0 for a medallion or a quarter sign. */
type WordHandler = (verse: VerseRef, word: number) => void;

export type WordHandlers = { onWordPress?: WordHandler; onWordLongPress?: WordHandler };

type Props = WordHandlers &
  PressableProps & {
    lines: SetLine[];
    /** The part of the lines' box that it covers. All of it by default. */
    frame?: Frame;
    /** A press by key or screen reader, which points at no word. Without it, they pass it by. */
    onActivate?: () => void;
  };

const MOST_DRIFT = 12;

const FOR_POINTERS_ONLY = { accessible: false, 'aria-hidden': true, tabIndex: -1 } as const;

/** An unseen layer over set lines that tells which word was pressed. */
export function WordTouch({
  lines,
  frame,
  onWordPress,
  onWordLongPress,
  onActivate,
  ...rest
}: Props) {
  const down = useRef<{ x: number; y: number; pageX: number }>(null);

  function start({ nativeEvent: { locationX, locationY, pageX } }: GestureResponderEvent) {
    const point = { x: locationX + (frame?.left ?? 0), y: locationY + (frame?.top ?? 0), pageX };
    down.current = Number.isFinite(point.x) ? point : null;
  }
  const finish = (handler?: WordHandler) => (event: GestureResponderEvent) => {
    const point = down.current;
    down.current = null;
    if (!point) return onActivate?.();
    const token = tokenAt(lines, point.x, point.y);
    const isDrag = Math.abs(event.nativeEvent.pageX - point.pageX) > MOST_DRIFT;
    if (token && !isDrag) handler?.(verseAt(token.verse), token.word);
  };

  return (
    <Pressable
      {...(!onActivate && FOR_POINTERS_ONLY)}
      {...rest}
      onPressIn={start}
      onPress={event => finish(isStrayTap(event) ? undefined : onWordPress)(event)}
      onLongPress={onWordLongPress && finish(onWordLongPress)}
      style={frame ? { position: 'absolute', ...frame } : StyleSheet.absoluteFill}
    />
  );
}
