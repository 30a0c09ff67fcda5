export const READER_SQL = `
CREATE TABLE bookmarks (
  id TEXT PRIMARY KEY NOT NULL,
  surah INTEGER NOT NULL,
  ayah INTEGER NOT NULL,
  page INTEGER NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX bookmarks_by_verse ON bookmarks (surah, ayah);
CREATE INDEX bookmarks_by_time ON bookmarks (createdAt, id);
`;
