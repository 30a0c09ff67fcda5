import type { Course, Finished } from '../../features/learn';
import { joinReads } from '../../hooks/joinReads';
import { useContent } from '../../hooks/useContent';
import { useRecords } from '../../hooks/useRecords';
import { loadCourses } from '../../services/content/courses';
import { LESSON_PROGRESS } from '../../services/database/tables';
import { finishedLessons } from '../../services/records/lessonRecords';

export type Studies = { courses: Course[]; finished: Finished };

/** The courses and how far the user has come in them, as one read. */
export function useStudies() {
  const courses = useContent(['courses'], loadCourses);
  const finished = useRecords(['finished-lessons'], [LESSON_PROGRESS], finishedLessons);
  return joinReads<Studies>(
    [courses, finished],
    courses.data && finished.data && { courses: courses.data, finished: finished.data },
  );
}
