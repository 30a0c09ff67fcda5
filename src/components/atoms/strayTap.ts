import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { ms: 350, reach: 24 };

let last: { control: unknown; timestamp: number; pageX: number; pageY: number } | undefined;

/**
 * Whether a press is the second half of a double tap, fallen on a control that the first half
 * brought under the finger: the next row's Delete, or a word of the mushaf that has just opened.
 */
export function isStrayTap(event?: GestureResponderEvent): boolean {
  // A key or a screen reader presses at no point, and a browser's Enter comes as a bare DOM event.
  if (!event?.nativeEvent?.pageX) return false;
  const { currentTarget: control, nativeEvent } = event;
  const { timestamp = event.timeStamp, pageX, pageY } = nativeEvent;
  const first = last;
  last = { control, timestamp, pageX, pageY };
  if (!first || first.control === control) return false;

  // A browser counts its clicks itself.
  if ('detail' in nativeEvent && nativeEvent.detail) return nativeEvent.detail === 2;
  const distance = Math.hypot(pageX - first.pageX, pageY - first.pageY);
  return timestamp - first.timestamp < DOUBLE_TAP.ms && distance < DOUBLE_TAP.reach;
}
