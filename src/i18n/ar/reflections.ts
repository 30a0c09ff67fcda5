import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/reflections';

export const reflections: ArabicOf<typeof english.reflections> = {};
