import { Platform } from 'react-native';

/** For every scroller: a tap works with the keyboard open, and keys can scroll it in a browser. */
export const SCROLLER = {
  keyboardShouldPersistTaps: 'handled',
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} as const;
