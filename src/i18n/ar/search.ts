import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/search';

export const search: ArabicOf<typeof english.search> = {
  title: 'البحث في القرآن',
  placeholder: 'كلمة أو سورة أو رقم آية',
  approximate: '، بأقرب رسم لما كتبت',
  matching: 'المطابقة',
  asPhrase: 'العبارة كما هي',
  anyOrder: 'بأي ترتيب',
  tooLong: 'لا يزيد نص البحث على {{most}} حرف.',
  miss: {
    verse: 'آيات سورة {{name}} من {{first}} إلى {{last}}.',
    surah: 'أرقام السور من {{first}} إلى {{last}}.',
    page: 'صفحات المصحف من {{first}} إلى {{last}}.',
    juz: 'الأجزاء من {{first}} إلى {{last}}.',
    hizb: 'الأحزاب من {{first}} إلى {{last}}.',
  },
  madinahDivision: 'على تقسيم مصحف المدينة',
  passages: {
    kursi: 'آية الكرسي',
    debt: 'آية الدَّين',
    baqarahEnd: 'خواتيم سورة البقرة',
    light: 'آية النور',
    hashrEnd: 'خواتيم سورة الحشر',
  },
  kinds: { words: 'بالعربية أو الإنجليزية', names: 'بالاسم', numbers: 'بالرقم' },
  examples: {
    words: 'الصلاة|مع الصابرين|mercy',
    names: 'الكهف|سورة الملك|آية الكرسي',
    numbers: 'البقرة 255|صفحة 50|الجزء 30',
  },
};
