export const search = {
  title: 'Search the Quran',
  placeholder: 'A word, a surah or a verse',
  approximate: ', by the nearest spelling',
  matching: 'Match',
  asPhrase: 'As a phrase',
  anyOrder: 'In any order',
  tooLong: 'Search for {{most}} characters or fewer.',
  miss: {
    verse: '{{name}} has verses {{first}} to {{last}}.',
    surah: 'Surahs run from {{first}} to {{last}}.',
    page: 'Pages run from {{first}} to {{last}}.',
    juz: 'Juz run from {{first}} to {{last}}.',
    hizb: 'Hizbs run from {{first}} to {{last}}.',
  },
  passages: {
    kursi: 'Ayat al-Kursi',
    debt: 'The Verse of Debt',
    baqarahEnd: 'The closing verses of Al-Baqarah',
    light: 'The Verse of Light',
    hashrEnd: 'The closing verses of Al-Hashr',
  },
  kinds: { words: 'In Arabic or English', names: 'By name', numbers: 'By number' },
  examples: {
    words: 'patience|with hardship|الصلاة',
    names: 'Yaseen|Al-Kahf|Ayat al-Kursi',
    numbers: '2:255|Page 50|Juz 30',
  },
};
