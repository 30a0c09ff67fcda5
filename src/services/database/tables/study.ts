import type { Table } from '../table';

export const STUDY_TABLES: Table[] = [];
