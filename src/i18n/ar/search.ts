import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/search';

export const search: ArabicOf<typeof english.search> = {};
