/** Passages that people know by a name. `search.passages` has the title of each. */
export const PASSAGES = {
  kursi: {
    verse: { surah: 2, ayah: 255 },
    names: 'Ayat al-Kursi|Ayatul Kursi|Al-Kursi|Throne Verse|Verse of the Throne|الكرسي',
  },
  debt: { verse: { surah: 2, ayah: 282 }, names: 'Ayat ad-Dayn|Verse of Debt|آية الدين|المداينة' },
  baqarahEnd: {
    verse: { surah: 2, ayah: 285 },
    names: 'Amanar Rasul|Last two verses of Baqarah|خواتيم البقرة|أواخر البقرة',
  },
  light: {
    verse: { surah: 24, ayah: 35 },
    names: 'Ayat an-Nur|Light Verse|Verse of Light|آية النور',
  },
  hashrEnd: {
    verse: { surah: 59, ayah: 22 },
    names: 'Last verses of Hashr|خواتيم الحشر|أواخر الحشر',
  },
};

export type PassageName = keyof typeof PASSAGES;

export const OTHER_SURAH_NAMES: Record<number, string> = {
  1: 'Al-Hamd|Umm al-Kitab|الحمد|أم الكتاب|أم القرآن|السبع المثاني',
  3: 'Ali Imran|عمران',
  9: 'Bara’ah|براءة',
  17: 'Bani Isra’il|بني إسرائيل',
  36: 'ياسين',
  40: 'Al-Mu’min|المؤمن',
  41: 'Ha Mim Sajdah|حم السجدة',
  67: 'Tabarak|تبارك',
  76: 'Ad-Dahr|الدهر',
  78: 'Amma|عم',
  94: 'Al-Inshirah|Alam Nashrah|الانشراح',
  99: 'Az-Zilzal|الزلزال',
  111: 'Al-Lahab|Tabbat|اللهب|تبت',
  112: 'At-Tawhid|التوحيد',
  113: 'Al-Mu’awwidhatayn|المعوذتان|المعوذتين',
  114: 'Al-Mu’awwidhatayn|المعوذتان|المعوذتين',
};

export const JUZ_NAMES: Record<number, string> = {
  28: 'Qad Sami’a|قد سمع',
  29: 'Tabarak|تبارك',
  30: 'Amma|عم',
};
