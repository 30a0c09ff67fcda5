import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/onboarding';

export const onboarding: ArabicOf<typeof english.onboarding> = {
  progress: 'الخطوة {{step}} من {{steps}}',
  continue: 'متابعة',
  welcome: {
    title: 'السلام',
    accent: 'عليكم',
    message: 'مؤنس رفيقك في يومك: مواقيت الصلاة، والقرآن الكريم، والأذكار.',
    promise: 'يعمل دون إنترنت، بلا إعلانات ولا حساب.',
  },
  restore: { title: 'مرحبًا', accent: 'بعودتك', message: 'انقل إعداداتك وسجلاتك من جهاز آخر.' },
  place: {
    title: 'أين',
    accent: 'تصلّي؟',
    message: 'بمكانك تُعرف مواقيت الصلاة واتجاه القبلة.',
    manual: 'اختيار مدينة',
    skip: 'ليس الآن',
    privacy: 'يبقى موقعك على هذا الجهاز.',
  },
  search: { title: 'ابحث عن', accent: 'مدينتك' },
  times: {
    title: 'مواقيت',
    accent: 'صلاتك',
    message: 'هذه هي الطريقة المعتادة في بلدك. غيّرها إن كان مسجدك يتبع غيرها.',
    withoutPlace: 'تظهر المواقيت بعد أن تحدّد مكانك، ويمكنك تغيير هذا كله لاحقًا.',
    today: 'اليوم في {{name}}',
    finish: 'ابدأ',
  },
};
