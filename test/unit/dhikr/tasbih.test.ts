import fc from 'fast-check';
import { finishedDraft, withNewStep } from '../../../src/features/dhikr/programDraft';
import { beadAt, tapsOn, withTally } from '../../../src/features/dhikr/tasbih';
import { range } from '../../../src/utils/numbers';

const programOf = (...counts) => ({
  id: 'p',
  name: 'P',
  steps: counts.map(count => ({ phrase: 'x', count })),
});

test.each([
  [0, 0, 0, 0, null],
  [32, 0, 32, 0, null],
  [33, 1, 0, 0, 'step'],
  [99, 3, 0, 0, 'step'],
  [100, 3, 1, 1, 'round'],
  [101, 0, 1, 1, null],
])('after prayer, tap %i is at step %i, count %i', (taps, stepIndex, count, rounds, reached) => {
  expect(beadAt(programOf(33, 33, 33, 1), taps)).toEqual({ stepIndex, count, rounds, reached });
});

test('in any round of any program, each step ends after exactly its count', () => {
  const counts = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });
  fc.assert(
    fc.property(counts, fc.nat(1000), (steps, round) => {
      const expected = steps
        .flatMap(count => [...Array(count - 1).fill(null), 'step'])
        .with(-1, 'round');
      const taps = range(1, expected.length).map(tap => round * expected.length + tap);
      expect(taps.map(tap => beadAt(programOf(...steps), tap).reached)).toEqual(expected);
    }),
  );
});

test('each program keeps its count, and a new day keeps only an unfinished round', () => {
  const day = '2027-01-07';
  const other = { programId: 'other', taps: 5, day };
  const tallies = withTally([other], { programId: 'p', taps: 70, day });
  expect(tapsOn(day, tallies, programOf(33))).toBe(70);
  expect(tapsOn('2027-01-08', tallies, programOf(33))).toBe(4);
  expect(tapsOn('2027-01-08', tallies, programOf(70))).toBe(0);
  expect(tapsOn('2027-02-01', tallies, programOf(10_000))).toBe(70);
  expect(withTally(tallies, { programId: 'p', taps: 0, day })).toEqual([other]);
});

test('a draft is stored whole and trimmed, or not at all', () => {
  const step = { key: 0, phrase: ' الحمد لله ', count: 10_000 };
  expect(finishedDraft({ name: ' Mine ', steps: [step] })).toEqual({
    name: 'Mine',
    steps: [{ phrase: 'الحمد لله', count: 10_000 }],
  });
  expect(finishedDraft({ name: ' ', steps: [step] })).toBeNull();
  expect(finishedDraft({ name: 'x'.repeat(81), steps: [step] })).toBeNull();
  expect(finishedDraft({ name: 'Mine', steps: withNewStep([step]) })).toBeNull();
  expect(finishedDraft({ name: 'Mine', steps: [{ ...step, count: null }] })).toBeNull();
});
