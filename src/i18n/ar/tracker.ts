import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/tracker';

export const tracker: ArabicOf<typeof english.tracker> = {};
