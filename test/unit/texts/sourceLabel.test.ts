import { localeFor } from '../../../src/i18n/locale';
import { sourceLabel } from '../../../src/i18n/labels/sourceLabel';

const locale = language => localeFor({ language, digits: 'language', hourCycle: 12 });

test.each([
  [[{ book: 'bukhari', number: 6306 }], 'Sahih al-Bukhari 6306', 'صحيح البخاري ٦٣٠٦'],
  [
    [{ book: 'abudawud', number: 5082, grade: 'hasan' }],
    'Sunan Abi Dawud 5082, graded hasan by al-Albani',
    'سنن أبي داود ٥٠٨٢، قال الألباني: حسن',
  ],
  [
    [{ book: 'hakim', volume: 1, number: 562, grade: 'sahih' }],
    'Al-Hakim’s Mustadrak, vol. 1, p. 562, graded sahih by al-Albani',
    'مستدرك الحاكم، ج١ ص٥٦٢، قال الألباني: صحيح',
  ],
  [[{ surah: 2, ayah: 285, toAyah: 286 }], 'Surah Al-Baqarah 2:285–286', 'سورة البقرة: ٢٨٥–٢٨٦'],
  [
    [
      { surah: 2, ayah: 201, fromWord: 4 },
      { book: 'bukhari', number: 6389 },
    ],
    'From Surah Al-Baqarah 2:201; Sahih al-Bukhari 6389',
    'من سورة البقرة: ٢٠١؛ صحيح البخاري ٦٣٨٩',
  ],
])('%j is named in both languages', (citations, english, arabic) => {
  expect(sourceLabel(locale('en'), ...citations)).toBe(english);
  expect(sourceLabel(locale('ar'), ...citations)).toBe(arabic);
});
