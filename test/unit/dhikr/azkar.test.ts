import { setForClock, setForPeriod } from '../../../src/features/dhikr/azkarHour';
import {
  afterSaying,
  afterUnsaying,
  isFinished,
  NEW_SESSION,
  sessionAt,
} from '../../../src/features/dhikr/azkarSession';
import { bundledZone } from '../../../src/features/time';
import { loadAzkarSets } from '../../../src/services/content/texts';
import { range } from '../../../src/utils/numbers';
import { testServices } from '../../support/testServices';

const SET = {
  items: [
    { id: 'a', count: 1 },
    { id: 'b', count: 3 },
    { id: 'c', count: 1 },
  ],
};
const said = (times, from = NEW_SESSION, set = SET) =>
  range(1, times).reduce(session => afterSaying(set, session), from);

test('a session moves on by itself, and comes back for what was skipped', () => {
  expect([1, 3, 4].map(times => said(times).shownId)).toEqual(['b', 'b', 'c']);
  const skipping = said(4, { shownId: 'b', counts: {} });
  expect(skipping.shownId).toBe('a');
  expect(isFinished(SET, skipping)).toBe(false);
  expect(isFinished(SET, said(1, skipping))).toBe(true);
});

test('undo goes back into the text that was just finished', () => {
  expect(afterUnsaying(SET, said(4))).toEqual(said(3));
  expect(afterUnsaying(SET, NEW_SESSION)).toBeNull();
});

test('every bundled set ends on its last repetition and not before', async () => {
  const sets = await loadAzkarSets(testServices().content);
  expect(sets).toHaveLength(6);
  for (const set of sets) {
    const nearly = said(
      set.items.reduce((sum, { count }) => sum + count, -1),
      NEW_SESSION,
      set,
    );
    expect([nearly, afterSaying(set, nearly)].map(session => isFinished(set, session))).toEqual([
      false,
      true,
    ]);
  }
});

test.each([
  ['resumes later that day', 2, '07T06:00', '07T23:00', true],
  ['starts afresh the next day', 2, '07T23:00', '08T06:00', false],
  ['goes on through midnight', 2, '07T23:58', '08T00:03', true],
  ['stays finished for the sitting', 5, '07T12:20', '07T12:30', true],
  ['is new again by the next prayer', 5, '07T12:20', '07T14:00', false],
  ['starts afresh on a clock set back', 2, '07T06:00', '05T06:00', false],
])('a session %s', (_, times, touched, now, isKept) => {
  const stored = { ...said(times), touchedAt: `2027-01-${touched}:00.000Z` };
  const shown = sessionAt(SET, stored, Date.parse(`2027-01-${now}Z`), bundledZone('Europe/London'));
  expect(shown).toBe(isKept ? stored : NEW_SESSION);
});

test.each([
  ['fajr', 10, 'dhuhr', 360, false, 'after-prayer'],
  ['fajr', 10, 'dhuhr', 360, true, 'morning'],
  ['sunrise', 5, 'dhuhr', 240, false, 'morning'],
  ['dhuhr', 90, 'asr', 20, false, 'after-prayer'],
  ['asr', 30, 'maghrib', 100, false, 'evening'],
  ['isha', 400, 'fajr', 61, false, 'sleep'],
  ['isha', 400, 'fajr', 60, false, 'waking'],
])('%s was %i minutes ago and %s is in %i', (last, ago, next, ahead, isSaid, set) => {
  const period = {
    last: { name: last, at: -ago * 60_000 },
    next: { name: next, at: ahead * 60_000 },
  };
  expect(setForPeriod(period, 0, isSaid)).toBe(set);
});

test('without a place the clock chooses', () => {
  expect([0, 7, 13, 17, 22].map(hour => setForClock(hour * 60))).toEqual([
    'sleep',
    'morning',
    'after-prayer',
    'evening',
    'sleep',
  ]);
});
