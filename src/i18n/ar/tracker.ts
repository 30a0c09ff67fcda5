import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/tracker';

export const tracker: ArabicOf<typeof english.tracker> = {
  title: 'سجل الصلاة',
  outcomes: { on_time: 'في وقتها', late: 'متأخرة', missed: 'فائتة' },
  unset: 'لم تُسجَّل',
  notYet: 'لم يحن وقتها',
  excused: 'بعذر',
  state: '{{name}}: {{state}}',
  howTo: 'المس الصلاة لتسجّلها في وقتها، وكرّر اللمس لتصير متأخرة، ثم فائتة، ثم غير مسجّلة.',
  excuse: { title: 'يوم عذر', hint: 'لا يدخل هذا اليوم في الإحصاء' },
  thisWeek: 'هذا الأسبوع',
  span: '{{first}} – {{last}}',
  previousWeek: 'الأسبوع السابق',
  nextWeek: 'الأسبوع التالي',
  days: 'أيام الأسبوع',
  chooseDay: 'الانتقال إلى يوم',
  counts: 'حصيلة الأسبوع',
  prayed: 'أدّيتها من أصل {{logged}} في السجل',
  empty: 'لم يُسجَّل شيء في هذا الأسبوع. الصلاة التي لم تُسجَّل لا تُحسب فائتة.',
  excusedDays: 'أيام العذر: {{days}}',
};
