import type { VerseRef } from '../features/quran';
import { createSignal } from '../utils/signal';

/** Where a reader that leaves Continue alone has got to, for the screen that opened it. */
export const readAside = createSignal<{ routeKey: string; verse: VerseRef }>();
