import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/qibla';

export const qibla: ArabicOf<typeof english.qibla> = {};
