import type { Table } from '../table';

export const READER_TABLES: Table[] = [];
