import type { ShortcutName } from '../features/shortcuts';
import type { Unsubscribe } from '../utils/signal';

export interface Shortcuts {
  offer(items: { name: ShortcutName; title: string }[]): void;
  /** Also told of the shortcut that started the app. */
  onChosen(listener: (name: ShortcutName) => void): Unsubscribe;
}
