import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/sources';

export const sources: ArabicOf<typeof english.sources> = {
  books: {
    bukhari: 'صحيح البخاري',
    muslim: 'صحيح مسلم',
    abudawud: 'سنن أبي داود',
    tirmidhi: 'جامع الترمذي',
    nasai: 'سنن النسائي',
    ibnmajah: 'سنن ابن ماجه',
    ahmad: 'مسند أحمد',
    hakim: 'مستدرك الحاكم',
    'nasai-yawm': 'عمل اليوم والليلة للنسائي',
  },
  grades: {
    sahih: 'صحيح',
    'hasan-sahih': 'حسن صحيح',
    hasan: 'حسن',
    'sahih-isnad': 'صحيح الإسناد',
    'hasan-isnad': 'حسن الإسناد',
    daif: 'ضعيف',
  },
  hadith: '{{book}} {{number}}',
  page: '{{book}}، ج{{volume}} ص{{number}}',
  graded: '{{hadith}}، قال الألباني: {{grade}}',
  verses: '{{first}}–{{last}}',
  partOf: 'من {{verses}}',
  separator: '؛ ',
};
