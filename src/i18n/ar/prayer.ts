import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/prayer';

export const prayer: ArabicOf<typeof english.prayer> = {};
