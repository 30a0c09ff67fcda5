import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/common';

export const common: ArabicOf<typeof english.common> = {
  appName: 'مؤنس',
  add: 'إضافة',
  back: 'رجوع',
  cancel: 'إلغاء',
  clear: 'مسح',
  close: 'إغلاق',
  copy: 'نسخ',
  copied: 'نُسخ النص',
  copyFailed: 'تعذّر نسخ النص',
  delete: 'حذف',
  done: 'تم',
  edit: 'تعديل',
  loading: 'جارٍ التحميل',
  next: 'التالي',
  previous: 'السابق',
  offline: 'غير متصل',
  ok: 'حسنًا',
  retry: 'أعد المحاولة',
  save: 'حفظ',
  share: 'مشاركة',
  undo: 'تراجع',
  increase: 'زيادة: {{label}}',
  decrease: 'إنقاص: {{label}}',
  outOfRange: 'أدخل عددًا صحيحًا من {{min}} إلى {{max}}.',
  percent: '{{value}}٪',
  verse: '{{name}}: {{ayah}}',
  page: 'صفحة {{page}}',
  juz: 'الجزء {{juz}}',
  prayers: {
    fajr: 'الفجر',
    sunrise: 'الشروق',
    dhuhr: 'الظهر',
    asr: 'العصر',
    maghrib: 'المغرب',
    isha: 'العشاء',
  },
  tabs: {
    today: 'اليوم',
    quran: 'القرآن',
    worship: 'العبادات',
    qibla: 'القبلة',
    settings: 'الإعدادات',
  },
  noMatches: { title: 'لا نتائج', message: 'جرّب كلمات أقل أو كتابة أخرى.' },
  loadFailed: { title: 'تعذّر الفتح', message: 'لم يُفقد شيء. حاول مرة أخرى.' },
  saveFailed: {
    title: 'لم يُحفظ التغيير',
    message:
      'تعذّرت كتابة هذا التغيير، وما حفظته من قبل سليم. وفّر مساحة على الجهاز ثم أعد المحاولة.',
  },
  badLink: {
    title: 'هذا الرابط لا يفتح شيئًا',
    message: 'ليس في مؤنس صفحة بهذا العنوان. راجع الرابط أو ابدأ من صفحة اليوم.',
    action: 'إلى صفحة اليوم',
  },
  placeNeeded: {
    title: 'حدّد مكانك',
    message: 'مواقيت الصلاة واتجاه القبلة يختلفان باختلاف المكان.',
    action: 'اختيار المكان',
  },
  storageFailed: {
    title: 'تعذّر فتح بياناتك',
    message: 'لم يُمحَ شيء. تأكد من وجود مساحة كافية على الجهاز ثم أعد المحاولة.',
  },
  storageBusy: {
    title: 'مؤنس مفتوح في تبويب آخر',
    message: 'أغلق التبويب الآخر ثم أعد تحميل هذا، فالاقتصار على تبويب واحد يحفظ بياناتك.',
  },
  storageNewer: {
    title: 'حدّث مؤنس لفتح بياناتك',
    message: 'حُفظت بياناتك بإصدار أحدث، وقد تُركت كما هي.',
  },
  crashed: { title: 'حدث خطأ', message: 'تعذّر عرض هذه الصفحة، وبياناتك سليمة.' },
  settingsDamaged: {
    title: 'تعذّرت قراءة بعض الإعدادات',
    message:
      'استُعملت قيمها الافتراضية. راجع المكان وطريقة الحساب والتنبيهات في الإعدادات. سجلاتك لم تُمَس.',
  },
};
