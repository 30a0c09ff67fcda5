import { surahOf, type VerseRef } from '../features/quran/surahs';
import type { Settings } from '../features/settings';
import { arabicDigits } from '../utils/digits';
import { dateFormats } from './dateFormats';
import { createTranslator } from './translator';

type LocaleSettings = Pick<Settings, 'language' | 'digits' | 'hourCycle'>;

function createLocale({ language, digits: digitStyle, hourCycle }: LocaleSettings) {
  const isRtl = language === 'ar';
  const inArabicDigits = digitStyle === 'arabic' || (digitStyle === 'language' && isRtl);
  /** Writes the digits of a number or a text in the user's kind. */
  const digits = (value: string | number) =>
    inArabicDigits ? arabicDigits(String(value)) : String(value);
  const t = createTranslator(language, digits);
  const surah = (number: number) => surahOf(number).name[language];

  const format = {
    ...dateFormats(t, digits, hourCycle),
    digits,
    /** A rounded number with thousands signs. */
    grouped: (value: number) =>
      digits(String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, inArabicDigits ? '٬' : ',')),
    percent: (fraction: number): string =>
      t('common.percent', { value: Math.round(fraction * 100) }),
    /** Those of the facts that are given, on one line. */
    facts: (...facts: (string | false | null | undefined)[]): string =>
      facts.filter(Boolean).join(t('common.separator')),
    surah,
    verse: (verse: VerseRef): string => t('common.verse', { ...verse, name: surah(verse.surah) }),
  };
  /** Weeks start on Saturday in Arabic, and on Monday in English. */
  const firstWeekday = isRtl ? 6 : 1;
  return { t, language, isRtl, format, firstWeekday };
}

export type Locale = ReturnType<typeof createLocale>;

const locales = new Map<string, Locale>();

/** Strings and formats for these settings. The same settings give the same object. */
export function localeFor(settings: LocaleSettings): Locale {
  const key = `${settings.language} ${settings.digits} ${settings.hourCycle}`;
  if (!locales.has(key)) locales.set(key, createLocale(settings));
  return locales.get(key)!;
}
