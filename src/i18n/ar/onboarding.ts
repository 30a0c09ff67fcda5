import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/onboarding';

export const onboarding: ArabicOf<typeof english.onboarding> = {};
