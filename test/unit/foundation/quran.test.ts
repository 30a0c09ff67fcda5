import { isVerse, JUZ, PAGES, QUARTERS, verseAt, verseIndex } from '../../../src/features/quran';
import { range } from '../../../src/utils/numbers';

test.each(Object.entries({ PAGES, JUZ, QUARTERS }))('%s cover each verse once', (_, division) => {
  const covered = range(1, division.count).flatMap(part => {
    const { from, to } = division.range(part);
    return range(verseIndex(from), verseIndex(to));
  });
  expect(covered).toEqual(range(0, 6235));
});

test('the divisions are those of the Madinah print', () => {
  expect(JUZ.range(11).from).toEqual({ surah: 9, ayah: 93 });
  expect(JUZ.of({ surah: 9, ayah: 129 })).toBe(11);
  expect(JUZ.range(23).from).toEqual({ surah: 36, ayah: 28 });
  expect(QUARTERS.range(106).from).toEqual({ surah: 15, ayah: 49 });
  expect(PAGES.of({ surah: 2, ayah: 282 })).toBe(48);
});

test('only verses that exist are verses', () => {
  expect(range(0, 6235).map(verseAt).every(isVerse)).toBe(true);
  const unreal = [
    [2, 287],
    [115, 1],
    [0, 1],
    [1, 0],
    [1.5, 1],
    [NaN, 1],
  ];
  expect(unreal.some(([surah, ayah]) => isVerse({ surah, ayah }))).toBe(false);
});
