import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/audio';

export const audio: ArabicOf<typeof english.audio> = {};
