export const STUDY_SQL = `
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
`;
