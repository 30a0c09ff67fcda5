import * as v from 'valibot';
import { idSchema, momentSchema } from '../values';
import type { Course, Lesson } from './courses';

export const lessonProgressSchema = v.object({ lessonId: idSchema, doneAt: momentSchema });

/** The ids of the finished lessons, latest first. It may hold ids that no course has. */
export type Finished = readonly string[];

export const finishedIn = (course: Course, finished: Finished): number =>
  course.lessons.filter(({ id }) => finished.includes(id)).length;

export const nextLessonIn = (course: Course, finished: Finished): Lesson | undefined =>
  course.lessons.find(({ id }) => !finished.includes(id));

/** The next lesson of the course studied last that has one, or else of the first such course. */
export function whereToContinue(
  courses: Course[],
  finished: Finished,
): { course: Course; lesson: Lesson } | null {
  const studied = finished.flatMap(id =>
    courses.filter(course => course.lessons.some(lesson => lesson.id === id)),
  );
  for (const course of [...studied, ...courses]) {
    const lesson = nextLessonIn(course, finished);
    if (lesson) return { course, lesson };
  }
  return null;
}
