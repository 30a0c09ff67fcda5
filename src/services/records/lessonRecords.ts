import type { Finished } from '../../features/learn';
import type { Instant } from '../../features/time';
import { momentOf } from '../../features/values';
import type { RecordReader, RecordWriter } from '../database/records';
import { LESSON_PROGRESS } from '../database/tables';

export const finishedLessons = async (records: RecordReader): Promise<Finished> =>
  (await records.all(LESSON_PROGRESS, 'ORDER BY doneAt DESC')).map(done => done.lessonId);

export const finishLesson = (records: RecordWriter, lessonId: string, now: Instant) =>
  records.put(LESSON_PROGRESS, { lessonId, doneAt: momentOf(now) });

export const reopenLesson = (records: RecordWriter, lessonId: string) =>
  records.remove(LESSON_PROGRESS, 'WHERE lessonId = ?', [lessonId]);
