import { lessonProgressSchema } from '../../../features/learn';
import { defineTable, type Table } from '../table';

export const LESSON_PROGRESS = defineTable('lesson_progress', ['lessonId'], lessonProgressSchema);

export const LEARN_TABLES: Table[] = [LESSON_PROGRESS];
