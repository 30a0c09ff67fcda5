import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/about';

export const about: ArabicOf<typeof english.about> = {};
