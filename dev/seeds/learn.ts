import { addDays } from '../../src/features/time';
import { LESSON_PROGRESS } from '../../src/services/database/tables';
import type { Seeder } from './seeder';

const FINISHED = [
  'testimony',
  'pillar-of-prayer',
  'pillar-of-zakat',
  'pillar-of-fasting',
  'pillar-of-hajj',
  'before-you-pray',
  'standing-and-reciting',
];

export const seedLearn: Seeder = (records, { today, days }) =>
  records.put(
    LESSON_PROGRESS,
    FINISHED.slice(0, days).map((lessonId, at) => ({
      lessonId,
      doneAt: `${addDays(today, at - days)}T20:00:00.000Z`,
    })),
  );
