import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/dhikr';

export const dhikr: ArabicOf<typeof english.dhikr> = {};
