import { createInstance, type FormatterModule, type TFunction } from 'i18next';
import type { Language } from '../features/values';
import { ARABIC } from './ar';
import { ENGLISH } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH };
  }
}

/** A language's strings. Numbers that are put into them take the user's digits; text does not. */
export function createTranslator(language: Language, number: (value: number) => string): TFunction {
  const numbers: FormatterModule = {
    type: 'formatter',
    init() {},
    add() {},
    addCached() {},
    format: value => (typeof value === 'number' ? number(value) : value),
  };
  const instance = createInstance().use(numbers);
  void instance.init({
    lng: language,
    resources: { [language]: { translation: language === 'ar' ? ARABIC : ENGLISH } },
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return instance.t;
}
