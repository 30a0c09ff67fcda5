import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size once it is known. A browser measures a covered screen as empty, which is ignored. */
export function useBox() {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }
  return { width, height, onLayout };
}
