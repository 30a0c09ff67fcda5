import { createContext, useContext } from 'react';
import type { Locale } from '../i18n/locale';

export const LocaleContext = createContext<Locale | null>(null);

/** `t`, `format`, `language` and `isRtl`, following the settings live. */
export const useLocale = (): Locale => useContext(LocaleContext)!;
