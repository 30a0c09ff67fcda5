import type { Table } from '../table';

export const LEARN_TABLES: Table[] = [];
