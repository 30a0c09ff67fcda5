import type { ArabicOf } from '../arabicOf';
import type * as english from '../en/worship';

export const worship: ArabicOf<typeof english.worship> = {
  title: 'عبادات',
  accent: 'يومك',
  remember: 'الذكر والدعاء',
  days: 'الصلوات والمواسم',
  more: 'استمع وتعلّم وشارك',
  calendar: 'التقويم',
  tools: {
    azkar: { title: 'الأذكار', hint: 'من الاستيقاظ إلى النوم' },
    tasbih: { title: 'المسبحة', hint: 'سبّح وتابع العدد' },
    duas: { title: 'الأدعية', hint: 'من الكتاب والسنة' },
    mine: { title: 'أدعيتي', hint: 'لك ولمن تحب' },
    names: { title: 'الأسماء الحسنى', hint: 'مع معانيها' },
    salawat: { title: 'الصلاة على النبي', hint: 'تذكير على مدار اليوم' },
    tracker: { title: 'سجل الصلاة', hint: 'سجّل صلواتك الخمس' },
    ramadan: { title: 'رمضان', hint: 'مواقيت السحور والإفطار' },
    audio: { title: 'الاستماع', hint: 'محاضرات وابتهالات' },
    radio: { title: 'الإذاعات', hint: 'بث مباشر للقرآن الكريم' },
    learn: { title: 'تعلّم', hint: 'دورات قصيرة موثّقة' },
    cards: { title: 'البطاقات', hint: 'آية أو تهنئة ترسلها' },
  },
};
