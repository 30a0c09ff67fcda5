import * as v from 'valibot';
import { seedReader } from '../../../dev/seeds/reader';
import { verseIndex, verseOfKey } from '../../../src/features/quran';
import {
  placeOf,
  readingPositionSchema,
  resumePath,
  versePath,
} from '../../../src/features/reader/position';
import { quarterOnPage, spreadsOf } from '../../../src/features/reader/spreads';
import { TAFSIRS, tafsirToShow } from '../../../src/features/reader/tafsir';
import { rowHeights } from '../../../src/utils/rowHeights';
import { bundledTafsirs, loadTafsir } from '../../../src/services/content/tafsir';
import {
  putBookmark,
  readBookmarkedVerses,
  readLatestBookmarks,
  takeBookmark,
} from '../../../src/services/records/bookmarkRecords';
import { range } from '../../../src/utils/numbers';
import { testServices } from '../../support/testServices';

const DEBT = { surah: 2, ayah: 282 };

describe('places', () => {
  test('a link names a verse in either kind of digit, or nothing', () => {
    expect(['2:282', '٢:٢٨٢'].map(verseOfKey)).toEqual([DEBT, DEBT]);
    const bad = [undefined, '', '2', '2:287', '115:1', '0:1', '2:-1', '2:1.5', '2:2:2', 'a:b'];
    expect(bad.filter(verseOfKey)).toEqual([]);
  });

  test('a verse opens in either mode, and the top of a page needs no mark', () => {
    expect(versePath('mushaf', DEBT)).toBe('/quran/page/48?verse=2:282');
    expect(versePath('verse', DEBT, '1')).toBe('/quran/verse/2/282?aside=1');
    expect(resumePath('mushaf', DEBT)).toBe('/quran/page/48');
    expect(resumePath('mushaf', { surah: 2, ayah: 255 })).toBe('/quran/page/42?verse=2:255');
  });

  test('a stored position must be a real verse', () => {
    expect(v.is(readingPositionSchema, { mode: 'verse', ...placeOf(DEBT) })).toBe(true);
    expect(v.is(readingPositionSchema, { mode: 'verse', surah: 1, ayah: 8, page: 1 })).toBe(false);
  });

  test('facing pages pair an odd page with the next', () => {
    const facing = spreadsOf(2);
    expect([1, 50, 604].map(page => facing.pages(facing.of(page)))).toEqual([
      [1, 2],
      [49, 50],
      [603, 604],
    ]);
  });

  test('each of the 240 quarters is noted on one page', () => {
    expect(range(1, 604).filter(quarterOnPage)).toHaveLength(240);
    expect([3, 5, 22].map(quarterOnPage)).toEqual([
      null,
      { hizb: 1, part: 'quarter' },
      { hizb: 3, part: 'hizb' },
    ]);
  });
});

describe('tafsir', () => {
  const { content } = testServices();
  const comment = async (edition, key) =>
    (await loadTafsir(content, edition))(verseIndex(verseOfKey(key)));
  const FAULTS = [
    ['muyassar', '14:2', '14:3', 'jalalayn'],
    ['jalalayn', '11:59', '11:60', 'muyassar'],
    ['mukhtasar', '2:3', '2:4', 'muyassar'],
  ].filter(([edition]) => bundledTafsirs(content).includes(edition));

  test.each(FAULTS)('%s gives way at %s, and not at %s', async (edition, faulty, sound, other) => {
    expect(await comment(edition, faulty)).toEqual({
      edition: other,
      text: (await comment(other, faulty)).text,
    });
    expect((await comment(edition, sound)).edition).toBe(edition);
  });

  test.each(bundledTafsirs(content))('%s has a clean comment on every verse', async edition => {
    const commentOn = await loadTafsir(content, edition);
    expect(range(0, 6235).filter(verse => /^\s*$|[<>¬&]/.test(commentOn(verse).text))).toEqual([]);
  });

  test('it follows the language until one is chosen, and does without a missing download', () => {
    expect(tafsirToShow(TAFSIRS, null, 'en')).toBe('mukhtasar');
    expect(tafsirToShow(TAFSIRS, null, 'ar')).toBe('muyassar');
    expect(tafsirToShow(TAFSIRS, 'jalalayn', 'en')).toBe('jalalayn');
    expect(tafsirToShow(['muyassar', 'jalalayn'], 'mukhtasar', 'en')).toBe('muyassar');
  });
});

describe('bookmarks', () => {
  const bookmark = (id, verse = DEBT) => ({
    id,
    page: 48,
    ...verse,
    createdAt: '2027-01-07T10:00:00.000Z',
  });

  test('a double tap makes one, and a verse that does not exist makes none', async () => {
    const { database } = testServices();
    await Promise.all(
      ['a', 'b'].map(id => database.write(records => putBookmark(records, bookmark(id)))),
    );
    await expect(
      database.write(records => putBookmark(records, bookmark('c', { surah: 1, ayah: 8 }))),
    ).rejects.toThrow();
    expect(await database.read(records => readBookmarkedVerses(records, 1, 2))).toEqual(['2:282']);
    expect(await database.read(records => readBookmarkedVerses(records, 3, 114))).toEqual([]);
  });

  test('an undone removal keeps its date and its place in the list', async () => {
    const { database } = testServices();
    const latest = () => database.read(records => readLatestBookmarks(records, 5));
    await database.write(records => seedReader(records, { today: '2027-01-07', days: 3653 }));
    const before = await latest();
    expect(before.map(({ id }) => id)).toEqual(range(0, 4).map(at => `sample-${at}`));

    const taken = await database.write(records => takeBookmark(records, before[2]));
    expect(await latest()).not.toContainEqual(before[2]);
    await database.write(records => putBookmark(records, taken));
    expect(await latest()).toEqual(before);
  });
});

test('a verse that flows anew keeps the same part of itself at the top', () => {
  const heights = rowHeights([100, 500, 100]);
  expect(heights.slideAt(350, 1, 2000)).toBe(0);
  heights.measure(1, 2000);
  expect([50, 101, 1600].map(y => heights.slideAt(y, 1, 1200))).toEqual([0, 0, -600]);
});
