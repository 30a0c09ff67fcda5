import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/sources';

export const sources: ArabicOf<typeof english.sources> = {};
