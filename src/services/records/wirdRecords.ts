import { v4 as uuid } from 'uuid';
import { addDays, type Day } from '../../features/time';
import {
  bridgedYesterday,
  currentStreak,
  doneOn,
  runOn,
  settleDay,
} from '../../features/wird/streak';
import { activityKey, isAmong, type Activity } from '../../features/wird/wird';
import { shifted } from '../../utils/lists';
import { range } from '../../utils/numbers';
import type { RecordReader, RecordWriter } from '../database/records';
import { WIRD_DAYS, WIRD_ITEMS } from '../database/tables';

const readItems = (records: RecordReader) => records.all(WIRD_ITEMS, 'ORDER BY "order"');

const readDaysFrom = (records: RecordReader, first: Day) =>
  records.all(WIRD_DAYS, 'WHERE date >= ? ORDER BY date', [first]);

export async function readWird(records: RecordReader, today: Day) {
  const week = range(-6, 0).map(back => addDays(today, back));
  const list = await readItems(records);
  const days = await readDaysFrom(records, week[0]!);
  const [bestDay] = await records.all(WIRD_DAYS, 'ORDER BY run DESC LIMIT 1');
  const done = doneOn(days, today);
  return {
    items: list.map(item => ({ ...item, isDone: done.includes(activityKey(item)) })),
    done,
    week: week.map(date => ({ date, isComplete: runOn(days, date) > 0 })),
    streak: currentStreak(days, today),
    best: bestDay?.run ?? 0,
  };
}

export type Wird = Awaited<ReturnType<typeof readWird>>;

/** Judges today anew, and says whether `change` altered its ticks. */
async function settle(records: RecordWriter, today: Day, change = (done: string[]) => done) {
  const days = await readDaysFrom(records, addDays(today, -1));
  const before = doneOn(days, today);
  const done = change(before);
  await records.put(WIRD_DAYS, settleDay(days, today, await readItems(records), done));
  return done.length !== before.length;
}

/** Ticks or unticks an activity for today. Gives false if it was so already. */
export function markActivity(
  records: RecordWriter,
  today: Day,
  activity: Activity,
  isDone: boolean,
) {
  const key = activityKey(activity);
  return settle(records, today, done =>
    done.filter(other => other !== key).concat(isDone ? key : []),
  );
}

/** Adds those that the wird lacks: at its end, or where they were if they bring an `order`. */
export async function addToWird(records: RecordWriter, today: Day, activities: Activity[]) {
  const items = await readItems(records);
  for (const activity of activities) {
    const order = (items.at(-1)?.order ?? -1) + 1;
    if (!isAmong(items, activity)) items.push({ id: uuid(), order, ...activity });
  }
  await records.put(WIRD_ITEMS, items);
  await settle(records, today);
}

/** Gives the items that it removed. */
export async function removeFromWird(records: RecordWriter, today: Day, { type, refId }: Activity) {
  const clause = 'WHERE type = ? AND refId = ?';
  const removed = await records.all(WIRD_ITEMS, clause, [type, refId]);
  await records.remove(WIRD_ITEMS, clause, [type, refId]);
  await settle(records, today);
  return removed;
}

export async function bridgeLostDay(records: RecordWriter, today: Day) {
  const days = await readDaysFrom(records, addDays(today, -2));
  await records.put(WIRD_DAYS, bridgedYesterday(days, today));
  await settle(records, today);
}

export async function moveWirdItem(records: RecordWriter, id: string, by: -1 | 1) {
  const items = await readItems(records);
  const from = items.findIndex(item => item.id === id);
  await records.put(
    WIRD_ITEMS,
    shifted(items, from, by).map((item, order) => ({ ...item, order })),
  );
}
