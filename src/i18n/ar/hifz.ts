import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/hifz';

export const hifz: ArabicOf<typeof english.hifz> = {};
