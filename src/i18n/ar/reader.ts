import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/reader';

export const reader: ArabicOf<typeof english.reader> = {};
