import type { Table } from '../table';

export const TRACKER_TABLES: Table[] = [];
