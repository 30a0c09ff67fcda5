/** Frozen: users' files were made by this text. Change a table in a new migration. */
export const INITIAL = `
CREATE TABLE bookmarks (
  id TEXT PRIMARY KEY NOT NULL,
  surah INTEGER NOT NULL,
  ayah INTEGER NOT NULL,
  page INTEGER NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX bookmarks_by_verse ON bookmarks (surah, ayah);
CREATE INDEX bookmarks_by_time ON bookmarks (createdAt, id);

CREATE TABLE khatmas (
  id TEXT PRIMARY KEY NOT NULL,
  startPage INTEGER NOT NULL,
  startDate TEXT NOT NULL,
  days INTEGER NOT NULL,
  pagesRead INTEGER NOT NULL,
  status TEXT NOT NULL,
  markedOn TEXT,
  pagesBefore INTEGER NOT NULL,
  endedOn TEXT
);
CREATE INDEX khatmas_by_end ON khatmas (endedOn);

CREATE TABLE reflections (
  id TEXT PRIMARY KEY NOT NULL,
  surah INTEGER NOT NULL,
  ayah INTEGER NOT NULL,
  text TEXT NOT NULL,
  themes TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);
CREATE INDEX reflections_by_verse ON reflections (surah, ayah);
CREATE INDEX reflections_by_themes ON reflections (themes, updatedAt);
CREATE INDEX reflections_by_time ON reflections (updatedAt, themes);

CREATE TABLE hifz_portions (
  id TEXT PRIMARY KEY NOT NULL,
  fromSurah INTEGER NOT NULL,
  fromAyah INTEGER NOT NULL,
  toSurah INTEGER NOT NULL,
  toAyah INTEGER NOT NULL,
  intervalDays INTEGER NOT NULL,
  ease REAL NOT NULL,
  dueDate TEXT NOT NULL,
  lastRating INTEGER,
  ratedOn TEXT,
  intervalBefore INTEGER NOT NULL,
  easeBefore REAL NOT NULL
);

CREATE TABLE wird_items (
  id TEXT PRIMARY KEY NOT NULL,
  type TEXT NOT NULL,
  refId TEXT NOT NULL,
  "order" INTEGER NOT NULL
);

CREATE TABLE wird_days (
  date TEXT PRIMARY KEY NOT NULL,
  done TEXT NOT NULL,
  run INTEGER NOT NULL
);
CREATE INDEX wird_days_by_run ON wird_days (run);

CREATE TABLE tasbih_programs (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  steps TEXT NOT NULL,
  createdAt TEXT NOT NULL
);

CREATE TABLE personal_duas (
  id TEXT PRIMARY KEY NOT NULL,
  text TEXT NOT NULL,
  people TEXT NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX personal_duas_by_time ON personal_duas (createdAt);

CREATE TABLE dua_favourites (duaId TEXT PRIMARY KEY NOT NULL);

CREATE TABLE prayer_log (
  date TEXT NOT NULL,
  prayer TEXT NOT NULL,
  status TEXT NOT NULL,
  PRIMARY KEY (date, prayer)
);
CREATE TABLE excused_days (date TEXT NOT NULL PRIMARY KEY);

CREATE TABLE radio_favourites (stationId TEXT PRIMARY KEY NOT NULL, pinnedAt TEXT NOT NULL);
CREATE TABLE talk_positions (
  talkId TEXT PRIMARY KEY NOT NULL,
  position INTEGER NOT NULL,
  duration INTEGER NOT NULL,
  heardAt TEXT NOT NULL
);

CREATE TABLE lesson_progress (lessonId TEXT PRIMARY KEY NOT NULL, doneAt TEXT NOT NULL);

CREATE TABLE restore_journal (id INTEGER PRIMARY KEY, settings TEXT NOT NULL);
`;
