import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/reflections';

export const reflections: ArabicOf<typeof english.reflections> = {
  autosave: {
    untouched: 'يُحفظ ما تكتبه تلقائيًا',
    saving: 'جارٍ الحفظ…',
    saved: 'تم الحفظ',
    refused: 'لم يُحفظ بعد',
    failed: 'ما كتبته ما زال هنا. وفّر مساحة على الجهاز ثم أعد المحاولة.',
    leaveTitle: 'أتخرج دون حفظ؟',
    leaveMessage: 'آخر تعديلاتك لم تُحفظ، وستضيع إن خرجت الآن.',
    leave: 'الخروج دون حفظ',
  },
};
