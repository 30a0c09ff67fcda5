import type { Table } from '../table';

export const PRAYER_TABLES: Table[] = [];
