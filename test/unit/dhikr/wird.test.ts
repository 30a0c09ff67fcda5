import fc from 'fast-check';
import { seedDhikr } from '../../../dev/seeds/dhikr';
import { addDays, bundledZone, dayAt } from '../../../src/features/time';
import { TASBIH_PROGRAMS, WIRD_DAYS } from '../../../src/services/database/tables';
import {
  deleteOwnProgram,
  readOwnPrograms,
  restoreOwnProgram,
} from '../../../src/services/records/tasbihRecords';
import {
  addToWird,
  markActivity,
  moveWirdItem,
  readWird,
  removeFromWird,
} from '../../../src/services/records/wirdRecords';
import { testServices } from '../../support/testServices';

const MORNING = { type: 'adhkar', refId: 'morning' };
const MULK = { type: 'surah', refId: '67' };
const BEADS = { type: 'tasbih', refId: 'subhanallah-33' };

function openWird() {
  const { database } = testServices();
  return {
    database,
    add: (day, ...items) => database.write(records => addToWird(records, day, items)),
    remove: (day, item) => database.write(records => removeFromWird(records, day, item)),
    tick: (day, item, isDone = true) =>
      database.write(records => markActivity(records, day, item, isDone)),
    on: day => database.read(records => readWird(records, day)),
  };
}

async function keptOn(...days) {
  const wird = openWird();
  await wird.add(days[0], MORNING);
  for (const day of days) await wird.tick(day, MORNING);
  return wird;
}

test('a streak still shows the next morning, and a missed day resets it', async () => {
  const wird = await keptOn('2026-12-31', '2027-01-01');
  expect(await wird.on('2027-01-02')).toMatchObject({ streak: 2, items: [{ isDone: false }] });
  expect(await wird.on('2027-01-03')).toMatchObject({ streak: 0, best: 2 });
  await wird.tick('2027-01-03', MORNING);
  expect(await wird.on('2027-01-03')).toMatchObject({ streak: 1, best: 2 });
});

test('an empty wird never counts, but what was done today arrives ticked', async () => {
  const wird = openWird();
  expect(await wird.tick('2027-01-07', MORNING)).toBe(true);
  expect(await wird.tick('2027-01-07', MORNING)).toBe(false);
  expect(await wird.on('2027-01-07')).toMatchObject({ streak: 0, best: 0 });
  await wird.add('2027-01-07', MORNING, MORNING);
  expect(await wird.on('2027-01-07')).toMatchObject({ streak: 1, items: [{ isDone: true }] });
});

test('a day that comes again over the date line is not undone by a new item', async () => {
  const wird = await keptOn('2027-01-06', '2027-01-07', '2027-01-08');
  await wird.add('2027-01-07', MULK);
  expect(await wird.on('2027-01-07')).toMatchObject({ streak: 3, best: 3 });
});

test('items move one place, stop at the ends, and return to their place on undo', async () => {
  const wird = openWird();
  const day = '2027-01-07';
  const order = async () => (await wird.on(day)).items.map(item => item.type);
  await wird.add(day, MORNING, MULK, BEADS);
  const { id } = (await wird.on(day)).items[0];
  await wird.database.write(records => moveWirdItem(records, id, -1));
  await wird.database.write(records => moveWirdItem(records, 'gone', 1));
  await wird.database.write(records => moveWirdItem(records, id, 1));
  expect(await order()).toEqual(['surah', 'adhkar', 'tasbih']);

  const middle = (await wird.on(day)).items[1];
  await wird.remove(day, middle);
  await wird.add(day, middle);
  expect(await order()).toEqual(['surah', 'adhkar', 'tasbih']);
});

test('a deleted program takes its item out, leaves past days alone, and can come back', async () => {
  const { database, on } = openWird();
  const today = '2027-01-07';
  const past = () => database.read(records => records.all(WIRD_DAYS, 'WHERE date < ?', [today]));
  await database.write(records => seedDhikr(records, { today, days: 3653 }));
  const before = await past();
  const wird = await on(today);
  const deleted = await database.write(records => deleteOwnProgram(records, today, 'sample-0'));

  expect(await database.read(records => records.all(TASBIH_PROGRAMS))).toEqual([]);
  expect((await on(today)).items.map(item => item.type)).toEqual([
    'adhkar',
    'dua',
    'adhkar',
    'surah',
  ]);
  expect(await past()).toEqual(before);

  await database.write(records => restoreOwnProgram(records, today, deleted));
  expect(await database.read(readOwnPrograms)).toMatchObject([{ id: 'sample-0' }]);
  expect(await on(today)).toEqual(wird);
});

describe('under gaps, edits, midnight, daylight saving and travel', () => {
  const ZONES = ['Europe/London', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];
  const calendars = Object.fromEntries(
    ZONES.map(timeZone => [timeZone, new Intl.DateTimeFormat('sv', { timeZone })]),
  );
  /** Shortly before London's clocks change, and Santiago's, which change at midnight. */
  const STARTS = ['2025-03-28', '2025-10-24', '2025-04-04', '2025-09-05'];

  const activity = fc.constantFrom(MORNING, MULK, BEADS);
  const minutes = fc.oneof(
    fc.constantFrom(1, 60, 1380, 1440, 1500),
    fc.integer({ min: -600, max: 3000 }),
  );
  const move = fc.oneof(
    { weight: 5, arbitrary: fc.record({ wait: minutes }) },
    { weight: 6, arbitrary: fc.constant({ finish: true }) },
    { weight: 2, arbitrary: fc.record({ add: activity }) },
    fc.record({ remove: activity }),
    fc.record({ tick: activity }),
    fc.record({ untick: activity }),
    fc.record({ fly: fc.constantFrom(...ZONES) }),
  );

  test('the streak is what counting the finished days one by one gives', async () => {
    let longest = 0;
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...STARTS),
        fc.constantFrom(...ZONES),
        fc.array(move, { minLength: 25, maxLength: 50 }),
        async (start, zone, moves) => {
          const wird = openWird();
          const list = new Set();
          const ticks = new Map();
          const finished = new Set();
          const runTo = day => (finished.has(day) ? 1 + runTo(addDays(day, -1)) : 0);
          const runFrom = day => (finished.has(day) ? 1 + runFrom(addDays(day, 1)) : 0);
          let now = Date.parse(`${start}T23:59:00Z`);

          for (const { wait = 0, fly, add, remove, tick, untick, finish } of moves) {
            now += wait * 60_000;
            zone = fly ?? zone;
            const today = dayAt(now, bundledZone(zone));
            expect(today).toBe(calendars[zone].format(now));

            const ticked = finish ? [...list] : tick ? [tick] : [];
            if (add) await wird.add(today, add);
            if (remove) await wird.remove(today, remove);
            if (untick) await wird.tick(today, untick, false);
            for (const item of ticked) await wird.tick(today, item);

            if (add || remove || untick || ticked.length > 0) {
              const done = new Set([...(ticks.get(today) ?? []), ...ticked]);
              const isTakenBack = done.delete(untick);
              const hasEnded = [...ticks.keys()].some(day => day > today);
              ticks.set(today, done);
              if (add) list.add(add);
              list.delete(remove);
              if (list.size > 0 && [...list].every(item => done.has(item))) finished.add(today);
              else if (!hasEnded || isTakenBack) finished.delete(today);
            }

            const best = Math.max(0, ...[...finished].map(runTo));
            const streak = runTo(addDays(today, -1)) + runFrom(today);
            expect(await wird.on(today)).toMatchObject({ streak, best });
            longest = Math.max(longest, best);
          }
        },
      ),
      { numRuns: 60 },
    );
    expect(longest).toBeGreaterThanOrEqual(4);
  });
});
