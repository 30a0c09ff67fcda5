import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/calendar';

export const calendar: ArabicOf<typeof english.calendar> = {};
