import { SURAHS, verseKey } from '../../../src/features/quran';
import { findPlaces, firstVerseOf } from '../../../src/features/search/places';

const offered = query =>
  findPlaces(query).places.map(place =>
    place.kind === 'verse' ? verseKey(place.verse) : `${place.kind} ${place.number}`,
  );

test.each([
  ['2:255', '2:255|٢:٢٥٥|۲:۲۵۵|2 255|2.255|2 : 255|2:255-257|Q2:255|surah 2 verse 255'],
  ['2:255', 'baqara 255|Al-Baqarah 2:255|البقرة: ٢٥٥|سورة البقرة آية 255|الآية 255 من سورة البقرة'],
  [
    '2:255',
    'آية الكرسي|ايه الكرسى|آیت الکرسی|Ayat al-Kursi|ayatul kursi|Ayat ul Kursi|the throne verse',
  ],
  ['2:2', 'baqara 2|2:2'],
  ['24:35', 'آية النور|verse of light'],
  ['page 50', 'page 50|Page50|p. 50|صفحة ٥٠'],
  ['juz 30', 'juz 30|para 30|الجزء ٣٠|جزء عم|Juz Amma'],
  ['hizb 60', 'hizb 60|الحزب ٦٠'],
  ['surah 1', 'fatiha|alfatihah|Fateha|surat al-fatiha|الفاتحه'],
  ['surah 2', 'baqara|bakara|Al Baqarah|the cow|surah 2|سورة البقرة|baq'],
  ['surah 3', 'imran|Aal-e-Imran|ال عمران'],
  ['surah 9', 'tauba|At-Tawbah|براءة'],
  ['surah 12', 'yousuf|Joseph'],
  ['surah 18', 'الكهف|كهف|Kahf|الکہف'],
  ['surah 36', 'Yaseen|ya sin|YASIN|يس|ياسين'],
  ['surah 55', 'surah rehman|arrahman'],
  ['surah 108', 'kausar|kawthar'],
  ['surah 114', 'nas|annas'],
])('%s is offered for %s', (place, queries) => {
  for (const query of queries.split('|')) expect([query, offered(query)]).toEqual([query, [place]]);
});

test('every surah is found by each of its names', () => {
  for (const { number, name, meaning } of SURAHS) {
    for (const query of [name.en, name.ar, meaning, `سورة ${name.ar}`]) {
      expect([query, ...offered(query)]).toContain(`surah ${number}`);
    }
  }
});

test('what could mean several places offers each', () => {
  expect(offered('18')).toEqual(['surah 18', 'juz 18', 'page 18']);
  expect(offered('300')).toEqual(['page 300']);
  expect(offered('ص 50')).toEqual(['page 50', '38:50']);
});

test.each(['الله', 'mercy', 'الصلاة', '7 heavens', '', '?!', 'surah'])(
  '"%s" names no place',
  query => {
    expect(findPlaces(query)).toEqual({ places: [] });
  },
);

test.each([
  ['2:287', { kind: 'verse', surah: 2, last: 286 }],
  ['2:0', { kind: 'verse', surah: 2, last: 286 }],
  ['115:1', { kind: 'surah', last: 114 }],
  ['page 605', { kind: 'page', last: 604 }],
  ['juz 0', { kind: 'juz', last: 30 }],
])('%s is out of range', (query, miss) => {
  expect(findPlaces(query)).toEqual({ places: [], miss });
});

test('a juz and its first hizb start at the same verse', () => {
  expect(firstVerseOf({ kind: 'juz', number: 11 })).toEqual({ surah: 9, ayah: 93 });
  expect(firstVerseOf({ kind: 'hizb', number: 21 })).toEqual({ surah: 9, ayah: 93 });
});
