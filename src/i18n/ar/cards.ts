import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/cards';

export const cards: ArabicOf<typeof english.cards> = {};
