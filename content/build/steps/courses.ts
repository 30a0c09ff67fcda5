import { COURSES_FOLDER, readCourses } from '../courses/authoredCourses';
import { compileCourses } from '../courses/compileCourses';
import { expectAtLeast } from '../expectations';
import { hafsText } from '../quranSources';
import type { ContentStep } from '../step';
import { readAuthored, TEXTS_FOLDER } from '../texts/authored';

export const step: ContentStep = {
  inputs: [COURSES_FOLDER, TEXTS_FOLDER],
  build(out) {
    const courses = compileCourses(readCourses(), readAuthored(), hafsText());
    const lessons = courses.flatMap(course => course.lessons);
    for (const course of courses) expectAtLeast(`Lessons of ${course.id}`, course.lessons, 5);
    for (const { id, claims } of lessons) expectAtLeast(`Claims of ${id}`, claims, 5);

    out.pack('courses', courses);
    const claims = lessons.flatMap(lesson => lesson.claims);
    return `${courses.length} courses, ${lessons.length} lessons, ${claims.length} sourced claims`;
  },
};
