import fc from 'fast-check';
import { seedLearn } from '../../../dev/seeds/learn';
import { finishedIn, lessonPath, whereToContinue } from '../../../src/features/learn';
import { loadCourses } from '../../../src/services/content/courses';
import {
  finishedLessons,
  finishLesson,
  reopenLesson,
} from '../../../src/services/records/lessonRecords';
import { testServices } from '../../support/testServices';

let courses, ids;
beforeAll(async () => {
  courses = await loadCourses(testServices().content);
  ids = courses.flatMap(course => course.lessons.map(lesson => lesson.id));
});

test.each([
  ['nothing', [], '/learn/pillars-of-islam/1'],
  ['the latest of two courses', ['before-you-pray', 'testimony'], '/learn/prayer/2'],
  ['a lesson out of turn', ['ghusl'], '/learn/purification/1'],
  ['a lesson that no course has', ['withdrawn', 'before-you-pray'], '/learn/prayer/2'],
])('after %s, Continue opens the first unfinished lesson', (_, finished, path) => {
  const { course, lesson } = whereToContinue(courses, finished);
  expect(lessonPath(course, lesson)).toBe(path);
});

test('after a whole course, Continue returns to one that was begun before a new one', () => {
  const whole = courses[0].lessons.map(lesson => lesson.id);
  expect(whereToContinue(courses, whole).course.id).toBe('pillars-of-faith');
  expect(whereToContinue(courses, [...whole, 'month-of-ramadan']).course.id).toBe('fasting');
});

test('from any progress, following Continue takes each remaining lesson once', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(ids), begun => {
      const finished = [...begun];
      while (finished.length < ids.length)
        finished.unshift(whereToContinue(courses, finished).lesson.id);
      expect(new Set(finished)).toEqual(new Set(ids));
      expect(whereToContinue(courses, finished)).toBeNull();
    }),
  );
});

test('progress follows its lesson when a course is reordered', () => {
  const reordered = { ...courses[0], lessons: [...courses[0].lessons].reverse() };
  expect(finishedIn(reordered, ['pillar-of-hajj', 'withdrawn'])).toBe(1);
  expect(whereToContinue([reordered], ['pillar-of-hajj']).lesson.id).toBe('pillar-of-fasting');
});

test('a lesson is stored once, latest first, and can be reopened', async () => {
  const { database } = testServices();
  await database.write(async records => {
    await finishLesson(records, 'ghusl', 1000);
    await finishLesson(records, 'testimony', 2000);
    await finishLesson(records, 'testimony', 3000);
  });
  expect(await database.read(finishedLessons)).toEqual(['testimony', 'ghusl']);
  await database.write(records => reopenLesson(records, 'testimony'));
  expect(await database.read(finishedLessons)).toEqual(['ghusl']);
});

test('the sample progress names real lessons', async () => {
  const { database } = testServices();
  await database.write(records => seedLearn(records, { today: '2027-01-07', days: 7 }));
  const finished = await database.read(finishedLessons);
  expect(courses.map(course => finishedIn(course, finished))).toEqual([5, 0, 0, 2, 0, 0]);
});
