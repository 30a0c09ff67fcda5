import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/khatma';

export const khatma: ArabicOf<typeof english.khatma> = {};
