import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/dates';

const months = 'يناير|فبراير|مارس|أبريل|مايو|يونيو|يوليو|أغسطس|سبتمبر|أكتوبر|نوفمبر|ديسمبر';
const hijriMonths =
  'محرم|صفر|ربيع الأول|ربيع الآخر|جمادى الأولى|جمادى الآخرة|رجب|شعبان|رمضان|شوال|ذو القعدة|ذو الحجة';

export const dates: ArabicOf<typeof english.dates> = {
  weekdays: 'الأحد|الاثنين|الثلاثاء|الأربعاء|الخميس|الجمعة|السبت',
  shortWeekdays: 'أحد|اثنين|ثلاثاء|أربعاء|خميس|جمعة|سبت',
  months,
  shortMonths: months,
  hijriMonths,
  hijriMonthsAfterDay: hijriMonths.replaceAll('ذو', 'ذي'),
  am: 'ص',
  pm: 'م',
  short: '{{day}} {{month}}',
  medium: '{{day}} {{month}} {{year}}',
  weekday: '{{weekday}} {{day}} {{month}}',
  full: '{{weekday}} {{day}} {{month}} {{year}}',
  monthYear: '{{month}} {{year}}',
  hijri: '{{day}} {{month}} {{year}} هـ',
  utcOffset: 'غرينتش{{offset}}',
  today: 'اليوم',
  tomorrow: 'غدًا',
  previousMonth: 'الشهر السابق',
  nextMonth: 'الشهر التالي',
  hour: 'الساعة',
  minute: 'الدقيقة',
  halfOfDay: 'صباحًا أو مساءً',
  days_zero: '{{count}} يوم',
  days_one: 'يوم واحد',
  days_two: 'يومان',
  days_few: '{{count}} أيام',
  days_many: '{{count}} يومًا',
  days_other: '{{count}} يوم',
  minutes_zero: '{{count}} دقيقة',
  minutes_one: 'دقيقة واحدة',
  minutes_two: 'دقيقتان',
  minutes_few: '{{count}} دقائق',
  minutes_many: '{{count}} دقيقة',
  minutes_other: '{{count}} دقيقة',
  // These follow بعد, so their duals are genitive.
  wait: {
    hours_zero: '{{count}} ساعة',
    hours_one: 'ساعة',
    hours_two: 'ساعتين',
    hours_few: '{{count}} ساعات',
    hours_many: '{{count}} ساعة',
    hours_other: '{{count}} ساعة',
    minutes_zero: '{{count}} دقيقة',
    minutes_one: 'دقيقة',
    minutes_two: 'دقيقتين',
    minutes_few: '{{count}} دقائق',
    minutes_many: '{{count}} دقيقة',
    minutes_other: '{{count}} دقيقة',
    both: '{{hours}} و{{minutes}}',
  },
};
