import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/worship';

export const worship: ArabicOf<typeof english.worship> = {};
