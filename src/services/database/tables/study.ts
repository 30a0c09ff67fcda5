import { portionSchema } from '../../../features/hifz/portion';
import { khatmaSchema } from '../../../features/khatma/khatma';
import { reflectionSchema } from '../../../features/reflections/reflection';
import { defineTable, type Table } from '../table';

export const KHATMAS = defineTable('khatmas', ['id'], khatmaSchema);
export const REFLECTIONS = defineTable('reflections', ['id'], reflectionSchema);
export const HIFZ_PORTIONS = defineTable('hifz_portions', ['id'], portionSchema);

export const STUDY_TABLES: Table[] = [KHATMAS, REFLECTIONS, HIFZ_PORTIONS];
