import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/alerts';

export const alerts: ArabicOf<typeof english.alerts> = {};
