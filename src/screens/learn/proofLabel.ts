import type { Proof } from '../../features/learn';
import { sourceLabel } from '../../i18n/labels/sourceLabel';
import type { Locale } from '../../i18n/locale';

/** Short enough for a button: the grade waits for the sheet. */
export const proofLabel = (locale: Locale, { source }: Proof) =>
  sourceLabel(locale, { ...source, grade: undefined });
