import { useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';
import { useDialogs } from '../../../store/dialogStore';

/** The next page lies to the left. */
const STEPS: Record<string, number> = {
  ArrowLeft: 1,
  ArrowRight: -1,
  PageDown: 1,
  PageUp: -1,
  Home: -Infinity,
  End: Infinity,
};

type KeyEvent = { key: string; altKey: boolean; metaKey: boolean; preventDefault: () => void };

/** Props for the view around the pages, so that keys turn them in a browser. */
export function usePageKeys(turnBy: (step: number) => void) {
  const ref = useRef<View>(null);
  const isCovered = useDialogs(({ openSheets }) => openSheets > 0);
  useEffect(() => ref.current?.focus(), []);

  function onKeyDown(event: KeyEvent) {
    const step = STEPS[event.key];
    if (!step || isCovered || event.altKey || event.metaKey) return;
    event.preventDefault();
    // A verse that has the focus is about to leave with its page.
    ref.current?.focus();
    turnBy(step);
  }
  return Platform.OS === 'web' ? ({ ref, tabIndex: -1, onKeyDown } as const) : {};
}
