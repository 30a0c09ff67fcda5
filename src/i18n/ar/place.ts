import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/place';

export const place: ArabicOf<typeof english.place> = {
  title: 'مكانك',
  present: 'المكان المعتمد',
  coordinatesLabel: '{{latitude}}° {{latSide}}، {{longitude}}° {{lngSide}}',
  sides: { north: 'شمالًا', south: 'جنوبًا', east: 'شرقًا', west: 'غربًا' },
  aboveSea: '{{metres}} م فوق سطح البحر',
  belowSea: '{{metres}} م تحت سطح البحر',
  locate: 'استخدم موقعي',
  locating: 'جارٍ تحديد موقعك…',
  problems: {
    denied: 'لم يُؤذن لمؤنس باستخدام موقعك. ابحث عن مدينتك أو أدخل الإحداثيات.',
    unavailable: 'تعذّر تحديد موقعك. تأكد من تشغيل خدمة الموقع، أو ابحث عن مدينتك.',
  },
  findBy: 'طريقة تحديد المكان',
  ways: { city: 'مدينة', coordinates: 'إحداثيات' },
  search: 'ابحث عن مدينة',
  suggestions: 'في منطقتك الزمنية',
  area: '{{country}}، {{region}}',
  notFound: {
    title: 'لم نجد هذه المدينة',
    message: 'جرّب تهجئة أخرى أو أقرب بلدة إليك، وإن كنت في قرية فأدخل إحداثياتها.',
  },
  coordinates: 'خط العرض وخط الطول',
  coordinatesHint: 'اكتبهما، أو الصقهما أو الصق رابطًا من الخرائط.',
  coordinateProblems: {
    unreadable: 'هذه ليست إحداثيات. أدخل خط العرض ثم خط الطول بالأرقام.',
    incomplete: 'هذا عدد واحد. أدخل خط العرض، ثم مسافة، ثم خط الطول.',
    ambiguous: 'لا يتضح أين ينتهي خط العرض. استخدم النقطة للكسور، أو أضف الجهة بعد كل منهما.',
    latitude: 'لا يتجاوز خط العرض تسعين درجة شمالًا أو جنوبًا. فهل عُكس العددان؟',
    longitude: 'لا يتجاوز خط الطول مئة وثمانين درجة شرقًا أو غربًا.',
    link: 'ليس في هذا الرابط إحداثيات. افتحه في تطبيق الخرائط وانسخها من الدبوس.',
  },
  noTownNear: 'لا توجد بلدة قريبة',
  zone: 'المنطقة الزمنية',
  zoneSearch: 'ابحث بالمدينة أو المنطقة',
  elevation: 'الارتفاع بالأمتار',
  elevationHint: 'تراعيه بعض الجهات في وقتي الشروق والمغرب.',
  use: 'اعتماد هذا المكان',
  moved: 'مكانك الآن: {{name}}',
  movedWithMethod: 'مكانك الآن: {{name}}. طريقة الحساب: {{method}}',
  travel: {
    title: 'هل سافرت؟',
    message: 'تغيّرت المنطقة الزمنية لجهازك، وما زالت المواقيت والتنبيهات والقبلة بحسب {{name}}.',
    choose: 'تحديث مكاني',
  },
};
