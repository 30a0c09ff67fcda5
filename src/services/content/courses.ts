import type { Course } from '../../features/learn';
import { packReader } from './contentSource';

export const loadCourses = packReader<Course[]>('courses');
