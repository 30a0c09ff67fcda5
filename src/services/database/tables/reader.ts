import { bookmarkSchema } from '../../../features/reader/bookmark';
import { defineTable, type Table } from '../table';

export const BOOKMARKS = defineTable('bookmarks', ['id'], bookmarkSchema);

export const READER_TABLES: Table[] = [BOOKMARKS];
