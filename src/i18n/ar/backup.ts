import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/backup';

export const backup: ArabicOf<typeof english.backup> = {};
