import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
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
  const listens = useDialogs(({ openSheets }) => Platform.OS === 'web' && openSheets === 0);

  useFocusEffect(
    useCallback(() => {
      if (listens) ref.current?.focus();
    }, [listens]),
  );

  function onKeyDown(event: KeyEvent) {
    const step = STEPS[event.key];
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    // A verse that has the focus is about to leave with its page.
    ref.current?.focus();
    turnBy(step);
  }
  return listens ? ({ ref, tabIndex: -1, onKeyDown } as const) : {};
}
