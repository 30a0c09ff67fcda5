import type { Table } from '../table';

export const AUDIO_TABLES: Table[] = [];
