import type { Table } from '../table';

export const DHIKR_TABLES: Table[] = [];
