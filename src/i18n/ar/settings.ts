import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/settings';

export const settings: ArabicOf<typeof english.settings> = {
  language: 'اللغة',
  languages: { en: 'English', ar: 'العربية' },
  theme: 'المظهر',
  themes: { light: 'فاتح', dark: 'داكن', system: 'حسب النظام' },
  display: 'العرض',
  textSize: 'حجم النص',
  digits: 'الأرقام',
  digitStyles: { language: 'حسب اللغة', western: 'غربية 123', arabic: 'مشرقية ١٢٣' },
  clock: 'نظام الساعة',
  hours: '{{value}} ساعة',
  prayer: 'الصلاة والتقويم',
  place: 'المكان',
  notifications: 'الإشعارات',
  reading: 'القراءة',
  readingHint: 'التشكيل بالأحمر والورق والترجمة والتفسير',
  data: 'بياناتك',
};
