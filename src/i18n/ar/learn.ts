import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/learn';

export const learn: ArabicOf<typeof english.learn> = {};
